import { api, company } from './client';

const at = (id, rest = '') => company(`/messages/${id}${rest}`);

const inThread = (threadId) => company(`/threads/${threadId}/messages`);

export const messagesApi = {
  list: (threadId, query) => api.get(inThread(threadId), query),
  search: (query) => api.get(company('/messages'), query),
  announcements: () => api.get(company('/announcements')),
  remind: (id) => api.post(at(id, '/remind')),
  retry: (id) => api.post(at(id, '/retry')),
  sendToCustomers: (body) => api.post(company('/customer-messages'), body),
  sendToStops: (body) => api.post(company('/route-messages'), body),
  countStops: (query) => api.get(company('/route-messages/audience'), query),
};

const CHANGES = {
  edit: { method: 'PATCH' },
  delete: { method: 'DELETE' },
  react: { method: 'PUT', path: '/reaction' },
  pin: { method: 'PUT', path: '/pin' },
  acknowledge: { method: 'POST', path: '/acknowledge' },
};

/** The message has an id of its own, so that it arrives once in any form. */
export const sendRequest = (threadId, body) => ({
  lane: `thread:${threadId}`,
  kind: 'send',
  url: inThread(threadId),
  body,
  refetch: [['messages', threadId]],
});

export const changeRequest = (kind, { id, threadId }, body = {}) => ({
  lane: `thread:${threadId}`,
  kind,
  messageId: id,
  method: CHANGES[kind].method,
  url: at(id, CHANGES[kind].path),
  body,
  refetch: [['messages', threadId], ['pins', threadId], 'announcements'],
});
