import { api, company } from './client';

const jobAction =
  (action) =>
  ({ id, ...body }) =>
    api.post(company(`/jobs/${id}/${action}`), body);

const overdueAction = (action) => (body) =>
  api.post(company(`/overdue-jobs/${action}`), body);

export const jobsApi = {
  list: (query) => api.get(company('/jobs'), query),
  get: (id) => api.get(company(`/jobs/${id}`)),
  rescheduleOptions: (id) => api.get(company(`/jobs/${id}/reschedule-options`)),
  add: (body) => api.post(company('/jobs'), body),
  complete: jobAction('complete'),
  skip: jobAction('skip'),
  reschedule: jobAction('reschedule'),
  cancel: jobAction('cancel'),
  reopen: jobAction('reopen'),
  rebook: jobAction('rebook'),
  rebookOverdue: overdueAction('rebook'),
  skipOverdue: overdueAction('skip'),
  cancelOverdue: overdueAction('cancel'),
};
