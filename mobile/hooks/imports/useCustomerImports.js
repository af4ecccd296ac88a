import { msg } from '@curbloop/domain/language';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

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

export const useImportedCustomers = (id, filters) =>
  usePagedQuery(
    ['customer-imports', id, filters],
    (page) => customerImportsApi.customers(id, { ...filters, ...page }),
    { placeholderData: keepPreviousData },
  );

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

export function useInviteImported() {
  const { t } = useTranslation();

  return useAction(customerImportsApi.invite, {
    refetch: ['customer-imports'],
    done: ({ invited }) =>
      t('Sending to {{count}} customers', {
        count: invited,
        defaultValue_one: 'Sending to {{count}} customer',
      }),
  });
}

export const useUndoImport = () =>
  useAction(customerImportsApi.undo, {
    refetch: ['customer-imports', 'customers', 'dashboard'],
    done: msg('Import undone'),
  });
