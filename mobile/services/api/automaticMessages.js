import { api, company } from './client';

const at = (...parts) => company(['/automatic-messages', ...parts].join('/'));

export const automaticMessagesApi = {
  list: () => api.get(at()),
  setEnabled: ({ kind, enabled }) => api.patch(at(kind), { enabled }),
  reword: ({ kind, language, ...wording }) =>
    api.put(at(kind, language), wording),
  restore: ({ kind, language }) => api.delete(at(kind, language)),
};
