import { api, company } from './client';

const at = (id, rest = '') => company(`/threads/${id}${rest}`);

export const threadsApi = {
  list: (query) => api.get(company('/threads'), query),
  ofCustomer: async (customerId) =>
    (await threadsApi.list({ customerId })).items[0],
  get: (id) => api.get(at(id)),
  unread: () => api.get(company('/threads/unread')),
  openDirect: (memberId) => api.post(company('/threads/direct'), { memberId }),
  createGroup: (group) => api.post(company('/threads'), group),
  changeGroup: ({ id, ...changes }) => api.patch(at(id), changes),
  leave: (id) => api.post(at(id, '/leave')),
  markRead: (id, seq) => api.post(at(id, '/read'), { seq }),
  mute: ({ id, on }) => api.put(at(id, '/mute'), { on }),
  setNeedsReply: ({ id, on }) => api.put(at(id, '/needs-reply'), { on }),
};
