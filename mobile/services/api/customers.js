import { api, company, request } from './client';

const BULK_TIMEOUT_MS = 120_000;

export const customersApi = {
  list: (query) => api.get(company('/customers'), query),
  get: (id) => api.get(company(`/customers/${id}`)),
  create: (customer) => api.post(company('/customers'), customer),
  update: ({ id, ...changes }) =>
    api.patch(company(`/customers/${id}`), changes),
  erase: (id) => api.delete(company(`/customers/${id}`)),
  activity: (id, page) => api.get(company(`/customers/${id}/activity`), page),

  check: (typed) => api.get(company('/customer-checks'), typed),
  counts: () => api.get(company('/customer-counts')),
  tags: () => api.get(company('/customer-tags')),

  changeTags: (changes) =>
    api.post(company('/customer-tags'), changes, { timeout: BULK_TIMEOUT_MS }),

  export: (selection) =>
    request({
      method: 'POST',
      url: company('/customer-exports'),
      data: selection,
      responseType: 'arraybuffer',
      timeout: BULK_TIMEOUT_MS,
    }),
};
