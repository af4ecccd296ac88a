import { api, company, request } from './client';

export const LATEST_SHIFT_KEY = ['shifts', 'latest'];

export const shiftsApi = {
  open: () => api.get(company('/shifts')),
  latest: () => api.get(company('/shifts/latest')),

  // A repeated position changes nothing, so it needs no Idempotency-Key.
  sendPosition: (data) =>
    request({ method: 'POST', url: company('/positions'), data }),
};

/** The action is `start`, `end` or `location-off`. */
export const shiftRequest = (action, body) => ({
  lane: 'shift',
  url: company(`/shifts/${action}`),
  body,
  edit: { action, at: body.at },
  refetch: [LATEST_SHIFT_KEY],
});
