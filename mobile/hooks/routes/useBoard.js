import { idsOf, isFinished } from '@curbloop/domain/routing/stops';
import { useMemo, useState } from 'react';

import { toggled } from '../../utils/toggled';
import { useTheme } from '../ui';
import { useColoredRoutes } from './useColoredRoutes';

const FRESH = {
  openId: undefined,
  focusId: null,
  pickedIds: null,
  sheet: null,
};

/** The day's routes, after the stops that have none. */
function groupsOn(day, routes, colors) {
  const routed = routes.map((route) => ({ ...route, isRoute: true }));
  const stops = day?.unrouted ?? [];

  return stops.length > 0
    ? [{ id: 'unassigned', stops, color: colors.muted }, ...routed]
    : routed;
}

function pickedOf(groups, pickedIds) {
  const ids = new Set(pickedIds);

  return groups
    .flatMap(({ stops }) => stops)
    .filter((stop) => ids.has(stop.id) && !isFinished(stop));
}

/** `{group, stop, number}`, or undefined once the stop has left the day. */
function locate(groups, stopId) {
  const group = groups.find(({ stops }) => idsOf(stops).includes(stopId));
  const index = group && idsOf(group.stops).indexOf(stopId);

  return group && { group, stop: group.stops[index], number: index + 1 };
}

const onDate = (state, date) =>
  state.date === date ? state : { ...FRESH, date };

function createActions(setState, date, showsMap) {
  const update = (changesFor) =>
    setState((state) => ({
      ...onDate(state, date),
      ...changesFor(onDate(state, date)),
    }));
  const change = (changes) => update(() => changes);

  return {
    /** Picks the stop while stops are being picked, or else points it out. */
    press: (id, groupId) =>
      update(({ pickedIds }) => {
        if (pickedIds) return { pickedIds: toggled(pickedIds, id) };

        return showsMap
          ? { focusId: id, openId: groupId }
          : { sheet: { name: 'stop', subject: id } };
      }),

    open: (openId) => change({ openId, focusId: null }),
    blur: () => change({ focusId: null }),
    pick: (stops) => change({ pickedIds: idsOf(stops) }),
    stopPicking: () => change({ pickedIds: null }),
    showSheet: (name, subject) => change({ sheet: { name, subject } }),
    closeSheet: () => change({ sheet: null }),
  };
}

/**
 * What the list and the map share: which group of stops is open, which stop is
 * in focus, which are picked, and which sheet shows. Each date starts afresh.
 * The actions keep their identity, so that a long list can skip its rows.
 */
export function useBoard(date, day, showsMap) {
  const { colors } = useTheme();
  const [state, setState] = useState(FRESH);
  const { openId, focusId, pickedIds, sheet } = onDate(state, date);

  const routes = useColoredRoutes(day);
  const groups = useMemo(
    () => groupsOn(day, routes, colors),
    [day, routes, colors],
  );
  const actions = useMemo(
    () => createActions(setState, date, showsMap),
    [date, showsMap],
  );
  const picked = useMemo(
    () => pickedIds && pickedOf(groups, pickedIds),
    [groups, pickedIds],
  );

  const opened = groups.find(({ id }) => id === openId) ?? groups[0];

  return {
    ...actions,
    groups,
    focusId,
    picked,
    sheet,
    openId: openId === null ? null : opened?.id,
    locate: (stopId) => locate(groups, stopId),
  };
}
