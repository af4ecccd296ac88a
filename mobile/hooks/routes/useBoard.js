import { idsOf, isFinished } from '@curbloop/domain/routing/stops';
import { useMemo, useState } from 'react';

import { toggled } from '../../utils/toggled';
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

  const groups = useMemo(() => groupsOn(day, colors), [day, colors]);
  const actions = useMemo(
    () => createActions(setState, date, showsMap),
    [date, showsMap],
  );
  const picked = useMemo(
    () =>
      pickedIds &&
      groups
        .flatMap(({ stops }) => stops)
        .filter((stop) => pickedIds.includes(stop.id) && !isFinished(stop)),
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
