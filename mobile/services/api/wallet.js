import { api, company } from './client';

const of = (customerId, path) => company(`/customers/${customerId}/${path}`);

export const walletApi = {
  get: (id) => api.get(of(id, 'wallet')),
  changes: (id, query) => api.get(of(id, 'wallet/changes'), query),
  grantCredit: (id, credit) => api.post(of(id, 'credits'), credit),
  startCardSetup: (id, setup) => api.post(of(id, 'card-setups'), setup),
  saveCard: (id, cardSetupId) => api.put(of(id, 'card'), { cardSetupId }),
  removeCard: (id) => api.delete(of(id, 'card')),
};
