import { api, company } from './client';

export const campaignsApi = {
  list: (query) => api.get(company('/campaigns'), query),
  get: (id) => api.get(company(`/campaigns/${id}`)),
  create: (input) => api.post(company('/campaigns'), input),
  update: ({ id, ...changes }) =>
    api.patch(company(`/campaigns/${id}`), changes),
  remove: (id) => api.delete(company(`/campaigns/${id}`)),

  countAudience: (filter) => api.get(company('/campaign-audience'), filter),
  sendTest: (step) => api.post(company('/campaign-tests'), step),
  messages: (id, query) => api.get(company(`/campaigns/${id}/messages`), query),

  previewBatch: (input) =>
    api.post(company('/postcard-batches/preview'), input),
  createBatch: ({ campaignId, ...input }) =>
    api.post(company(`/campaigns/${campaignId}/batches`), input),
  getBatch: (id) => api.get(company(`/postcard-batches/${id}`)),
  removeBatch: (id) => api.delete(company(`/postcard-batches/${id}`)),
};
