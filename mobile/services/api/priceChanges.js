import { api, company } from './client';

export const priceChangesApi = {
  list: (query) => api.get(company('/price-changes'), query),
  preview: (body) => api.post(company('/price-changes/preview'), body),
  announce: (body) => api.post(company('/price-changes'), body),
  withdraw: (id) => api.delete(company(`/price-changes/${id}`)),
};
