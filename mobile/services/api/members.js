import { api, company } from './client';

export const membersApi = {
  list: () => api.get(company('/members'), { limit: 200 }),
  update: ({ id, ...changes }) => api.patch(company(`/members/${id}`), changes),
  remove: (id) => api.delete(company(`/members/${id}`)),
};
