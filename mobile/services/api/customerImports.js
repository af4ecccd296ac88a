import { api, company } from './client';

const path = (rest = '') => company(`/customer-imports${rest}`);

const SLOW = { timeout: 5 * 60_000 };

export const customerImportsApi = {
  list: (page) => api.get(path(), page),
  get: (id) => api.get(path(`/${id}`)),
  customers: (id, query) => api.get(path(`/${id}/customers`), query),
  template: () => api.download(path('/template')),
  update: ({ id, ...changes }) => api.patch(path(`/${id}`), changes, SLOW),
  send: (file, options) => api.upload(path(), file, options),
  invite: (id) => api.post(path(`/${id}/invitations`), {}, SLOW),
  undo: (id) => api.delete(path(`/${id}`), undefined, SLOW),
};
