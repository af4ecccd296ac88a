import { api, company } from './client';

export const booksApi = {
  download: ({ report, ...dates }) =>
    api.download(company(`/books/${report}`), dates),
  salesTax: () => api.get(company('/sales-tax')),
  saveSalesTax: (rates) => api.put(company('/sales-tax'), rates),
};
