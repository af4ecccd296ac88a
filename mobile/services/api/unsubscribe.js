import { api } from './client';

const ANYONE = { anonymous: true };

const at = ({ slug, token }) =>
  `/public/${encodeURIComponent(slug)}/unsubscribe/${encodeURIComponent(token)}`;

export const unsubscribeApi = {
  get: (link) => api.get(at(link), undefined, ANYONE),
  stop: (link) => api.post(at(link), {}, ANYONE),
  undo: (link) => api.delete(at(link), {}, ANYONE),
};
