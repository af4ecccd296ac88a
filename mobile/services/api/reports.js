import { api, company } from './client';

export const reportsApi = {
  dashboard: () => api.get(company('/dashboard')),
  heldUp: () => api.get(company('/held-up')),
  exportCompany: () => api.download(company('/export')),
};
