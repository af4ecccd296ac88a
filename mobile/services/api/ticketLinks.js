import { api } from './client';

const ANYONE = { anonymous: true };

const at = ({ slug, token }) =>
  `/public/${encodeURIComponent(slug)}/tickets/${encodeURIComponent(token)}`;

export const ticketLinksApi = {
  get: (link) => api.get(at(link), undefined, ANYONE),
  answer: (link, answer) => api.post(at(link), answer, ANYONE),
};
