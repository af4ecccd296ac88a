import { tallyStops, withEdits } from '@curbloop/domain/fieldwork/day';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { OWN_ROUTES_KEY, ownRoutesApi } from '../../services/api/ownRoutes';
import { KEEP_OFFLINE } from '../../services/queryClient';
import { useToday } from '../data';
import { usePending } from '../outbox';

const NONE = [];

/** The routes as the server last gave them. */
export const useSavedRoutes = () =>
  useQuery({
    queryKey: OWN_ROUTES_KEY,
    queryFn: ownRoutesApi.get,
    ...KEEP_OFFLINE,
  });

/** The routes with the outbox's changes laid over them. */
function useOwnRoutes() {
  const query = useSavedRoutes();
  const pending = usePending('job');
  const saved = query.data?.routes ?? NONE;

  const routes = useMemo(() => {
    const edits = pending.map(({ edit }) => edit);

    return saved
      .filter(({ stops }) => stops.length > 0)
      .map((route) => ({ ...route, stops: withEdits(route.stops, edits) }));
  }, [saved, pending]);

  return { query, routes };
}

/** The route of a date. Failing that it is today's, or else the next one. */
export function useOwnRoute(date) {
  const today = useToday();
  const { query, routes } = useOwnRoutes();

  const coming = routes.filter((route) => route.date >= today);
  const route = coming.find((each) => each.date === date) ?? coming[0];
  const stops = route?.stops ?? NONE;

  return {
    query,
    route,
    stops,
    progress: tallyStops(stops),
    dates: coming.map((each) => each.date),
    isLater: route?.date > today,
  };
}

export function useStop(id) {
  const { query, routes } = useOwnRoutes();
  const isIt = (stop) => stop.id === id;
  const route = routes.find(({ stops }) => stops.some(isIt));

  return { query, route, stop: route?.stops.find(isIt) };
}
