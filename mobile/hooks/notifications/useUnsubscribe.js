import { useQuery } from '@tanstack/react-query';

import { unsubscribeApi } from '../../services/api/unsubscribe';
import { useAction } from '../data';

export function useUnsubscribe(link) {
  const queryKey = ['public', 'unsubscribe', link.token];

  return {
    query: useQuery({ queryKey, queryFn: () => unsubscribeApi.get(link) }),
    stop: useAction(() => unsubscribeApi.stop(link), { refetch: [queryKey] }),
    undo: useAction(() => unsubscribeApi.undo(link), { refetch: [queryKey] }),
  };
}
