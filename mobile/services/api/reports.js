import { api, company } from './client';

export const reportsApi = {
  dashboard: () => api.get(company('/dashboard')),
  exportCompany: () => api.download(company('/export')),
};
