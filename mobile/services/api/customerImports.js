import { api, company } from './client';

const path = (rest = '') => company(`/customer-imports${rest}`);

const SLOW = { timeout: 5 * 60_000 };

export const customerImportsApi = {
  list: (page) => api.get(path(), page),
  get: (id) => api.get(path(`/${id}`)),
  template: () => api.download(path('/template')),
  update: ({ id, ...changes }) => api.patch(path(`/${id}`), changes, SLOW),
  send: (file, options) => api.upload(path(), file, options),
  checkUndo: (id) => api.get(path(`/${id}/undo`)),
  undo: (id) => api.delete(path(`/${id}`), undefined, SLOW),
};
