import { api, company } from './client';

export const invitesApi = {
  list: () => api.get(company('/invites'), { limit: 200 }),
  create: (invite) => api.post(company('/invites'), invite),
  resend: (id) => api.post(company(`/invites/${id}/resend`)),
  withdraw: (id) => api.delete(company(`/invites/${id}`)),
};
