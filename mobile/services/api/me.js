import { api } from './client';

export const meApi = {
  get: () => api.get('/me'),

  /** Whom a sign-in belongs to, before the app has taken it up. */
  behind: ({ accessToken }) =>
    api.get('/me', {}, { anonymous: true, token: accessToken }),

  update: (changes) => api.patch('/me', changes),
  changePassword: (input) => api.post('/me/password', input),
  devices: () => api.get('/me/devices'),
  signOutDevice: (id) => api.delete(`/me/devices/${id}`),
};
