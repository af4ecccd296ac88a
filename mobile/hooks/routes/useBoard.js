import { idsOf, isFinished, without } from '@curbloop/domain/routing/stops';
import { useMemo, useState } from 'react';

import { useTheme } from '../ui';

const FRESH = {
  openId: undefined,
  focusId: null,
  pickedIds: null,
  sheet: null,
};

/** The day's routes in their colours, after the stops that have no route. */
function groupsOn(day, colors) {
  if (!day) return [];

  const routes = day.routes.map((route, index) => ({
    ...route,
    isRoute: true,
    color: colors.series[index % colors.series.length],
  }));
  const unassigned = {
    id: 'unassigned',
    stops: day.unrouted,
    color: colors.muted,
  };

  return day.unrouted.length > 0 ? [unassigned, ...routes] : routes;
}

/**
 * What the list and the map share: which group of stops is open, which stop is
 * in focus, which are picked, and which sheet shows. Each date starts afresh.
 */
export function useBoard(date, day, showsMap) {
  const { colors } = useTheme();
  const [kept, setKept] = useState({ date, ...FRESH });
  const groups = useMemo(() => groupsOn(day, colors), [day, colors]);

  const onThisDate = (state) => (state.date === date ? state : FRESH);
  const change = (changes) =>
    setKept((state) => ({ ...onThisDate(state), ...changes, date }));

  const { openId, focusId, pickedIds, sheet } = onThisDate(kept);
  const opened = groups.find(({ id }) => id === openId) ?? groups[0];

  /** `{group, stop, number}`, or undefined once the stop has left the day. */
  function locate(stopId) {
    const group = groups.find(({ stops }) => idsOf(stops).includes(stopId));
    const index = group && idsOf(group.stops).indexOf(stopId);

    return group && { group, stop: group.stops[index], number: index + 1 };
  }

  const pick = (stops) =>
    change({ pickedIds: idsOf(stops.filter((stop) => !isFinished(stop))) });

  const picked = groups
    .flatMap(({ stops }) => stops)
    .filter((stop) => pickedIds?.includes(stop.id) && !isFinished(stop));

  const togglePick = (stop) =>
    pick(
      pickedIds.includes(stop.id) ? without(picked, [stop]) : [...picked, stop],
    );

  /** Picks the stop while stops are being picked, or else points it out. */
  function press(id) {
    const { group, stop } = locate(id);

    if (pickedIds) togglePick(stop);
    else if (showsMap) change({ focusId: id, openId: group.id });
    else change({ sheet: { name: 'stop', subject: id } });
  }

  return {
    groups,
    locate,
    press,

    openId: openId === null ? null : opened?.id,
    open: (id) => change({ openId: id, focusId: null }),

    focusId,
    blur: () => change({ focusId: null }),

    pickedIds,
    picked,
    pick,
    togglePick,
    stopPicking: () => change({ pickedIds: null }),

    sheet,
    showSheet: (name, subject) => change({ sheet: { name, subject } }),
    closeSheet: () => change({ sheet: null }),
  };
}
