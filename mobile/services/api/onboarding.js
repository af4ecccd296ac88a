import { api, company } from './client';

const checklist = (customerId, rest = '') =>
  company(`/customers/${customerId}/onboarding${rest}`);

export const onboardingApi = {
  list: (query) => api.get(company('/onboarding'), query),
  summary: () => api.get(company('/onboarding/summary')),
  remind: (customerIds) =>
    api.post(company('/onboarding/reminders'), { customerIds }),

  get: (customerId) => api.get(checklist(customerId)),
  followUp: ({ customerId, ...changes }) =>
    api.patch(checklist(customerId), changes),
  waive: ({ customerId, item, reason }) =>
    api.put(checklist(customerId, `/waivers/${item}`), { reason }),
  unwaive: ({ customerId, item }) =>
    api.delete(checklist(customerId, `/waivers/${item}`)),
  welcome: ({ customerId, email }) =>
    api.post(checklist(customerId, '/welcome'), { email }),
  rate: ({ customerId, ...rating }) =>
    api.put(checklist(customerId, '/rating'), rating),

  listImported: (query) => api.get(company('/onboarding/imported'), query),
  countImported: () => api.get(company('/onboarding/imported/summary')),
  tellImported: (choice) =>
    api.post(company('/onboarding/imported/notices'), choice, {
      timeout: 120_000,
    }),

  guide: () => api.get(company('/onboarding/guide')),
  changeGuide: (changes) => api.patch(company('/onboarding/guide'), changes),
};
