import { api, company } from './client';

export const savedRepliesApi = {
  list: () => api.get(company('/saved-replies')),
  save: ({ id, ...reply }) =>
    id
      ? api.put(company(`/saved-replies/${id}`), reply)
      : api.post(company('/saved-replies'), reply),
  remove: (id) => api.delete(company(`/saved-replies/${id}`)),
};
