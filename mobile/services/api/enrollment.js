import { api, company } from './client';

export const enrollmentApi = {
  choices: () => api.get(company('/enrollment')),
  change: (changes) => api.patch(company('/enrollment'), changes),
  funnel: (days) => api.get(company('/enrollment/funnel'), { days }),
  waitlist: () => api.get(company('/customers/waitlist')),

  invite: (postcodes) =>
    api.post(company('/customers/waitlist/invitations'), { postcodes }),
};
