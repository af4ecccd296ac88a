import { api, company } from './client';

// These wait on the processor, which may be slow to answer and then be asked again.
const PATIENTLY = { timeout: 60_000 };

const act =
  (action, options) =>
  ({ id, ...body }) =>
    api.post(company(`/invoices/${id}/${action}`), body, options);

export const invoicesApi = {
  list: (query) => api.get(company('/invoices'), query),
  totals: (query) => api.get(company('/invoices/totals'), query),
  summary: () => api.get(company('/invoices/summary')),
  get: (id) => api.get(company(`/invoices/${id}`)),
  create: (charge) => api.post(company('/invoices'), charge),
  retryFailed: () => api.post(company('/invoices/retry-failed')),
  payAll: (customerId) =>
    api.post(company(`/customers/${customerId}/wallet/pay`), {}, PATIENTLY),
  retry: act('retry', PATIENTLY),
  refund: act('refund', PATIENTLY),
  issue: act('issue'),
  void: act('void'),
  recordPayment: act('payments'),
  reversePayment: ({ paymentId, ...input }) =>
    act(`payments/${paymentId}/reverse`)(input),
};
