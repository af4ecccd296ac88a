import { now } from '../clock';
import { api, company } from './client';

/** Under `routes`, so that whatever changes a route refetches it. */
export const OWN_ROUTES_KEY = ['routes', 'own'];

export const ownRoutesApi = {
  get: () => api.get(company('/own-routes')),
};

/**
 * The action is `start`, `complete`, `skip` or `come-back`. Until the server
 * has it, `edit` is laid over the cached route.
 */
export function stopRequest(jobId, action, body) {
  const at = now().toISOString();

  return {
    lane: `job:${jobId}`,
    url: company(`/jobs/${jobId}/${action}`),
    body: { ...body, [action === 'complete' ? 'completedAt' : 'at']: at },
    edit: { ...body, jobId, action, at },
    refetch: [OWN_ROUTES_KEY],
  };
}
