import { api, company } from './client';

const at = (id, rest) => company(`/stop-reports/${id}${rest}`);

export const stopReportsApi = {
  list: (query) => api.get(company('/stop-reports'), { limit: 200, ...query }),

  /** The action is `claim`, `release`, or an answer to the report. */
  act: ({ id, action, ...input }) =>
    ['claim', 'release'].includes(action)
      ? api.post(at(id, `/${action}`))
      : api.post(at(id, '/actions'), { action, ...input }),
};

export const reportRequest = (body) => ({
  lane: `report:${body.jobId ?? body.routeId}`,
  url: company('/stop-reports'),
  body,
  refetch: ['stop-reports'],
});
