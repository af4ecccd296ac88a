import { invoicePage } from '@curbloop/domain/billing/invoice-page';
import { msg } from '@curbloop/domain/language';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { booksApi } from '../../services/api/books';
import { useAction, useFormat, useMe } from '../data';
import { useDownload, useInlineImage } from '../files';

export const useSalesTax = () =>
  useQuery({ queryKey: ['sales-tax'], queryFn: booksApi.salesTax });

export const useSaveSalesTax = () =>
  useAction(booksApi.saveSalesTax, {
    refetch: ['sales-tax'],
    done: msg('Rates saved'),
  });

export const useExportBooks = () =>
  useDownload(booksApi.download, ({ report, from, to }) => ({
    name: `${[report, from, to].filter(Boolean).join('_')}.csv`,
    type: 'text/csv',
  }));

/** An invoice as a page to print, once the company's logo has been tried for. */
export function useInvoicePage(invoice) {
  const { t } = useTranslation();
  const format = useFormat();
  const { company } = useMe();
  const logo = useInlineImage(company.logoUrl);

  return logo.isLoading
    ? null
    : invoicePage({ invoice, company, logo: logo.data }, { t, format });
}
