import { partialMatchKey, QueryClient } from '@tanstack/react-query';

// Requests are tried even when the app seems offline, so that a screen says
// that it needs a connection instead of loading for ever.
const networkMode = 'always';

export const serverFailed = ({ state }) => state.error?.status >= 500;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode,
      staleTime: 30_000,
      refetchOnReconnect: true,
      refetchInterval: (query) => serverFailed(query) && 15_000,
      retry: (failures, error) => error.status >= 500 && failures < 2,
    },
    mutations: { networkMode },
  },
});

/** Spread into a query's options to keep its data for offline restarts. */
export const KEEP_OFFLINE = { meta: { persist: true }, gcTime: Infinity };

/** A resource is a name, `'jobs'`, or the start of a key, `['jobs', id]`. */
const under = (resources) => (query) =>
  resources.some((resource) =>
    partialMatchKey(query.queryKey, [resource].flat()),
  );

/**
 * TanStack Query restarts a refetch that is under way, but not a first fetch,
 * whose answer may be older than the change. So those go round again.
 */
async function refetch(filters) {
  const firstFetches = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);

  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({
    predicate: (query) => firstFetches.includes(query),
  });
}

/** Refetches what is on screen now, and the rest when it is next shown. */
export const refetchResources = (resources) =>
  refetch({ predicate: under(resources) });

export const refetchEverything = () => refetch({});

/** Refetches every cached copy, and throws unless all are now up to date. */
export async function catchUp(resources) {
  // A query restored from storage can't fetch until a screen has used it.
  const predicate = (query) =>
    under(resources)(query) &&
    Boolean(query.options.queryFn) &&
    !query.isDisabled();

  queryClient.invalidateQueries({
    predicate: under(resources),
    refetchType: 'none',
  });
  await refetch({ predicate, refetchType: 'all' });

  for (const { state } of queryClient.getQueryCache().findAll({ predicate })) {
    if (state.error && !state.error.isRefusal) throw state.error;
  }
}
