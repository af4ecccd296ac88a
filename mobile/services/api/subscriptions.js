import { api, company } from './client';

const customerAction =
  (action) =>
  ({ customerId, ...body }) =>
    api.post(company(`/customers/${customerId}/${action}`), body);

export const subscriptionsApi = {
  list: (query) => api.get(company('/subscriptions'), query),
  options: (customerId) =>
    api.get(company(`/customers/${customerId}/plan-options`)),
  choose: customerAction('subscription'),
  pause: customerAction('pause'),
  resume: customerAction('resume'),
  cancel: customerAction('cancel'),
};
