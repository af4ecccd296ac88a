import { api, company } from './client';

export const portalApi = {
  home: () => api.get(company('/portal')),
  changeBins: (change) => api.put(company('/portal/bins'), change),
  changeConsent: (changes) => api.patch(company('/portal/consent'), changes),
  checkMove: (query) => api.get(company('/portal/move'), query),
  move: (move) => api.post(company('/portal/move'), move),
  deleteAccount: (input) => api.post(company('/portal/delete-account'), input),
};
