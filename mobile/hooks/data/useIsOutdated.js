import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { queryClient, serverFailed } from '../../services/queryClient';

const cache = queryClient.getQueryCache();

const subscribe = (listener) =>
  cache.subscribe(notifyManager.batchCalls(listener));

const showsOldCopy = (query) =>
  serverFailed(query) && query.state.data !== undefined && query.isActive();

/** Whether the server has failed to refresh something that is being shown. */
export const useIsOutdated = () =>
  useSyncExternalStore(subscribe, () => cache.getAll().some(showsOldCopy));
