import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';

import { queryClient } from './queryClient';

const KEPT_FOR_MS = 7 * 24 * 60 * 60_000;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'curbloop.queries',
  throttleTime: 250,
  retry: removeOldestQuery,
});

// A query whose last refetch failed is kept too: that is what offline means.
const shouldDehydrateQuery = ({ meta, state }) =>
  Boolean(meta?.persist) && Date.now() - state.dataUpdatedAt < KEPT_FOR_MS;

let stopSaving;

/** Restores this user's queries that opted in, and keeps saving them. */
export async function openSavedQueries(userId) {
  const options = {
    queryClient,
    persister,
    buster: userId,
    maxAge: KEPT_FOR_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery,
      shouldDehydrateMutation: () => false,
    },
  };

  // An unreadable copy is discarded, and the server fills the cache again.
  await persistQueryClientRestore(options).catch(() => {});
  queryClient.invalidateQueries({
    predicate: (query) => Boolean(query.meta?.persist),
    refetchType: 'none',
  });
  stopSaving = persistQueryClientSubscribe(options);
}

/** Forgets all but what public pages have loaded, which is no one's own. */
export async function clearSavedQueries() {
  // Saving goes on through the removal, so a write still due holds nothing.
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== 'public',
  });
  stopSaving?.();
  await persister.removeClient();
}
