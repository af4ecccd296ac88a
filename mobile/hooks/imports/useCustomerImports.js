import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';

import { customerImportsApi } from '../../services/api/customerImports';
import { useAction, usePagedQuery } from '../data';
import { useDownload } from '../files';

export const useCustomerImports = () =>
  usePagedQuery(['customer-imports', 'list'], customerImportsApi.list);

export const useCustomerImport = (id) =>
  useQuery({
    queryKey: ['customer-imports', id],
    queryFn: () => customerImportsApi.get(id),
  });

export const useImportTemplate = () =>
  useDownload(customerImportsApi.template, {
    name: 'customers-template.csv',
    type: 'text/csv',
  });

export const useProblemRows = () =>
  useDownload((preview) => preview.problemCsv, {
    name: 'rows-to-fix.csv',
    type: 'text/csv',
  });

export const useChangeGoLive = () =>
  useAction(customerImportsApi.update, {
    refetch: ['customer-imports'],
    done: msg('Go-live date saved'),
  });

export const useUndoCheck = (id) =>
  useQuery({
    queryKey: ['customer-imports', id, 'undo'],
    queryFn: () => customerImportsApi.checkUndo(id),
  });

export const useUndoImport = () =>
  useAction(customerImportsApi.undo, {
    refetch: ['customer-imports', 'customers', 'dashboard'],
    done: msg('Import undone'),
  });
