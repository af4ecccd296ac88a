import { useOutbox } from '../../stores/outbox';
import { useIsOutdated, useOnline } from '../data';

const FAILURES_WORTH_A_NOTICE = 3;

const isRefused = ({ status }) => status === 'refused';

const isWaiting = ({ status }) => status === 'waiting';

const keepsFailing = (item) =>
  isWaiting(item) && item.failures >= FAILURES_WORTH_A_NOTICE;

export function useSyncState() {
  const isOffline = !useOnline();
  const isOutdated = useIsOutdated();
  const hasWaiting = useOutbox(({ items }) => items.some(isWaiting));
  const isDelayed = useOutbox(({ items }) => items.some(keepsFailing));
  const refusedCount = useOutbox(({ items }) => items.filter(isRefused).length);

  return {
    isOffline,
    isOutdated,
    hasWaiting,
    isDelayed,
    refusedCount,
    needsNotice: isOffline || isOutdated || isDelayed || refusedCount > 0,
  };
}
