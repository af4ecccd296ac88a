import { api, company } from './client';

export const zonesApi = {
  list: (query) => api.get(company('/zones'), query),

  save: ({ id, ...zone }) =>
    id
      ? api.patch(company(`/zones/${id}`), zone)
      : api.post(company('/zones'), zone),
};
