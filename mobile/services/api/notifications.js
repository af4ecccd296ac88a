import { api, company } from './client';

export const notificationsApi = {
  list: (query) => api.get(company('/notifications'), query),
  markRead: (ids) => api.post(company('/notifications/read'), { ids }),
};
