import { fromColumns } from '@curbloop/domain/routing/columns';

import { api, company } from './client';

const PLANNING = { timeout: 90_000 };

/** A large day's stops come as columns. */
function unpack(day) {
  if (!day.isOutline) return day;

  return {
    ...day,
    routes: day.routes.map((route) => ({
      ...route,
      stops: fromColumns(route.stops),
    })),
    unrouted: fromColumns(day.unrouted),
  };
}

export const routesApi = {
  day: (date) => api.get(company('/routes/day'), { date }).then(unpack),
  stops: (jobIds) =>
    api.get(company('/routes/stops'), { jobIds: jobIds.join() }),
  autoAssign: (body) =>
    api.post(company('/routes/auto-assign'), body, PLANNING),
  optimize: (id) => api.post(`/routes/${id}/optimize`, {}, PLANNING),
  publish: (id) => api.post(company(`/routes/${id}/publish`)),
  moveStops: (body) => api.post(company('/routes/move-stops'), body),
  handOver: ({ id, ...body }) =>
    api.post(company(`/routes/${id}/hand-over`), body),
  changeSettings: (body) => api.patch(company('/routes/settings'), body),
};
