import { api, company } from './client';

export const referralsApi = {
  list: (query) => api.get(company('/referrals'), query),
  create: (referral) => api.post(company('/referrals'), referral),
  summary: () => api.get(company('/referrals/summary')),
  saveRewards: (rewards) => api.put(company('/referrals/rewards'), rewards),
  referrers: (query) => api.get(company('/referrers'), query),
  referrer: (id) => api.get(company(`/customers/${id}/referrals`)),
};
