import { api } from './client';

// These prove who someone is, so a 401 is their answer and not an old token.
const ANONYMOUS = { anonymous: true };

const post = (path) => (body) => api.post(`/auth${path}`, body, ANONYMOUS);

export const authApi = {
  createCompany: post('/signup'),
  signIn: post('/login'),
  signOut: post('/logout'),
  sendCode: post('/codes'),
  verifyCode: post('/codes/verify'),
  resetPassword: post('/password-resets'),
  redeemLink: post('/links/redeem'),
  acceptInvite: post('/invites/accept'),
  invite: (token) =>
    api.get(`/auth/invites/${encodeURIComponent(token)}`, {}, ANONYMOUS),
};
