import { useOutbox } from '../../stores/outbox';
import { useOnline } from '../data';

const FAILURES_WORTH_A_NOTICE = 3;

const isRefused = ({ status }) => status === 'refused';

const keepsFailing = ({ status, failures }) =>
  status === 'waiting' && failures >= FAILURES_WORTH_A_NOTICE;

export function useSyncState() {
  const isOffline = !useOnline();
  const isDelayed = useOutbox(({ items }) => items.some(keepsFailing));
  const refusedCount = useOutbox(({ items }) => items.filter(isRefused).length);

  return {
    isOffline,
    isDelayed,
    refusedCount,
    needsNotice: isOffline || isDelayed || refusedCount > 0,
  };
}
