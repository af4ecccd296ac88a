import { api, company } from './client';

export const skipReasonsApi = {
  list: () => api.get(company('/skip-reasons')),
  save: (items) => api.put(company('/skip-reasons'), { items }),
};
