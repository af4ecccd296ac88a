import { useShallow } from 'zustand/react/shallow';

import { useOutbox } from '../../stores/outbox';

const isIn = (item, lane) =>
  !lane || item.lane === lane || item.lane.startsWith(`${lane}:`);

const useItems = (lane, statuses) =>
  useOutbox(
    useShallow(({ items }) =>
      items.filter(
        (item) => statuses.includes(item.status) && isIn(item, lane),
      ),
    ),
  );

/**
 * The changes that the cache doesn't show yet, oldest first, for one lane
 * (`job:<id>`), a family of lanes (`job`) or all of them.
 */
export const usePending = (lane) => useItems(lane, ['waiting', 'sent']);

export const useRefused = (lane) => useItems(lane, ['refused']);
