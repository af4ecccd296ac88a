import { fromColumns } from '@curbloop/domain/routing/columns';

import { api, company } from './client';

const PLANNING = { timeout: 90_000 };

/** A large day's stops come as columns. */
async function fetchPage(date, page) {
  const day = await api.get(company('/routes/day'), { date, page });
  const unpack = (stops) => (day.isOutline ? fromColumns(stops) : stops);

  return {
    ...day,
    routes: day.routes.map((route) => ({
      ...route,
      stops: unpack(route.stops),
    })),
    unrouted: unpack(day.unrouted),
  };
}

async function fetchDay(date) {
  const first = await fetchPage(date, 1);
  const later = Array.from({ length: first.pageCount - 1 }, (_, index) =>
    fetchPage(date, index + 2),
  );
  const pages = [first, ...(await Promise.all(later))];

  return {
    ...first,
    routes: pages.flatMap((page) => page.routes),
    unrouted: pages.flatMap((page) => page.unrouted),
  };
}

export const routesApi = {
  day: fetchDay,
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
