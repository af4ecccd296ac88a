import { idsOf, MAX_STOPS } from '@curbloop/domain/routing/stops';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { routesApi } from '../../services/api/routes';

/** A large day's stops come with only a street line, a pin and a status. */
export const isOutline = (stop) => !stop.customerId;

async function fetchById(ids) {
  const found = {};

  for (let from = 0; from < ids.length; from += MAX_STOPS) {
    const { items } = await routesApi.stops(ids.slice(from, from + MAX_STOPS));

    for (const stop of items) found[stop.id] = stop;
  }

  return found;
}

/**
 * Fetches whatever these stops lack. `inFull(stop)` gives one with all its
 * fields, or as it is until they have come.
 */
export function useFullStops(stops) {
  const ids = idsOf(stops.filter(isOutline)).sort();

  const { data, error, refetch } = useQuery({
    queryKey: ['routes', 'stops', ids],
    queryFn: () => fetchById(ids),
    enabled: ids.length > 0,
    placeholderData: keepPreviousData,
  });

  return {
    inFull: (stop) => (isOutline(stop) && data?.[stop.id]) || stop,
    error,
    refetch,
  };
}

/** The same for one stop, or for none. */
export function useFullStop(stop) {
  const { inFull } = useFullStops(stop ? [stop] : []);

  return stop && inFull(stop);
}
