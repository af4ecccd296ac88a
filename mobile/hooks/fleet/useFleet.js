import { trucksOf } from '@curbloop/domain/fieldwork/fleet';
import { withPosition } from '@curbloop/domain/fieldwork/shifts';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { shiftsApi } from '../../services/api/shifts';
import { useNow, useToday } from '../data';
import { useRealtime } from '../realtime';
import { useColoredRoutes, useRouteDay } from '../routes';
import { useMembers } from '../settings';
import { useTheme } from '../ui';

const OPEN_SHIFTS_KEY = ['shifts', 'open'];

function useOpenShifts() {
  const queryClient = useQueryClient();

  useRealtime('position.update', (position) => {
    const move = (shift) =>
      shift.driverId === position.driverId
        ? withPosition(shift, position)
        : shift;

    queryClient.setQueryData(
      OPEN_SHIFTS_KEY,
      (page) => page && { ...page, items: page.items.map(move) },
    );

    // An answer already on its way may be older than this position.
    queryClient.invalidateQueries({
      queryKey: OPEN_SHIFTS_KEY,
      fetchStatus: 'fetching',
    });
  });

  // Positions arrive only while this is mounted, so a kept copy is behind.
  return useQuery({
    queryKey: OPEN_SHIFTS_KEY,
    queryFn: shiftsApi.open,
    staleTime: 0,
  });
}

/** Today's routes, and the trucks that are out or due to be. */
export function useFleet() {
  const { series } = useTheme().colors;
  const now = useNow();
  const queries = [useRouteDay(useToday()), useOpenShifts(), useMembers()];
  const [day, shifts, members] = queries.map(({ data }) => data);

  const routes = useColoredRoutes(day);

  const trucks = useMemo(() => {
    if (!shifts || !members) return [];

    const fleet = { routes, shifts: shifts.items, members: members.items };

    return trucksOf(fleet, now).map((truck, index) => ({
      ...truck,
      color: truck.route?.color ?? series[index % series.length],
    }));
  }, [routes, shifts, members, now, series]);

  return {
    routes,
    trucks,
    depot: day?.depot,
    query: queries.find(({ data }) => !data) ?? queries[0],
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
