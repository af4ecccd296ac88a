import { api, company } from './client';

const cards = (path = '') => company(`/gift-cards${path}`);
const batches = (path = '') => company(`/gift-card-batches${path}`);

export const giftCardsApi = {
  list: (query) => api.get(cards(), query),
  summary: () => api.get(cards('/summary')),
  get: (id) => api.get(cards(`/${id}`)),
  issue: (card) => api.post(cards(), card),
  activate: (id) => api.post(cards(`/${id}/activate`)),
  resend: (id, address) => api.post(cards(`/${id}/resend`), address),
  void: (id, reason) => api.post(cards(`/${id}/void`), reason),
  redeem: (redemption) => api.post(cards('/redeem'), redemption),

  listBatches: (query) => api.get(batches(), query),
  getBatch: (id) => api.get(batches(`/${id}`)),
  issueBatch: (batch) => api.post(batches(), batch),
  voidBatch: (id, reason) => api.post(batches(`/${id}/void`), reason),

  lookUp: ({ slug, code }) =>
    api.get(
      `/public/${encodeURIComponent(slug)}/gift-card`,
      { code },
      { anonymous: true },
    ),
};
