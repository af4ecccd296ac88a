import { api, company } from './client';

export const deliveriesApi = {
  listFailed: (query) => api.get(company('/deliveries/failed'), query),
  retry: (id) => api.post(company(`/deliveries/${id}/retry`)),
  dismiss: (ids) => api.post(company('/deliveries/dismiss'), { ids }),
};
