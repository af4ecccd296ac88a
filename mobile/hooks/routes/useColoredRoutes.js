import { useMemo } from 'react';

import { useTheme } from '../ui';

/** A day's routes, each in the colour that it has on every screen. */
export function useColoredRoutes(day) {
  const { series } = useTheme().colors;

  return useMemo(
    () =>
      (day?.routes ?? []).map((route, index) => ({
        ...route,
        color: series[index % series.length],
      })),
    [day, series],
  );
}
