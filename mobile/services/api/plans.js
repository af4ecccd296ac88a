import { api, company } from './client';

export const plansApi = {
  list: (query) => api.get(company('/plans'), query),

  save: ({ id, ...plan }) =>
    id
      ? api.patch(company(`/plans/${id}`), plan)
      : api.post(company('/plans'), plan),
};
