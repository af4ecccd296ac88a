import { api, company } from './client';

export const companyApi = {
  update: (changes) => api.patch(company(), changes),
};
