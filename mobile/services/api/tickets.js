import { api, company } from './client';

export const ticketsApi = {
  support: () => api.get(company('/support')),
  list: (query) => api.get(company('/tickets'), query),
  get: (id) => api.get(company(`/tickets/${id}`)),
  open: (ticket) => api.post(company('/tickets'), ticket),
  reply: ({ id, body }) =>
    api.post(company(`/tickets/${id}/replies`), { body }),
  close: (id) => api.post(company(`/tickets/${id}/close`)),
};
