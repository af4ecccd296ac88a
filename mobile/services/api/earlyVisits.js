import { api, company } from './client';

const path = (rest = '') => company(`/early-visits${rest}`);

export const earlyVisitsApi = {
  get: () => api.get(path()),
  update: (changes) => api.patch(path(), changes),
  bill: () => api.post(path('/bill')),
  discard: () => api.post(path('/discard')),
};
