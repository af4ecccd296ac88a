import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * A list that the server pages. `fetchPage` gets `{ cursor }`. The result is
 * the infinite query, with every loaded row in `items`. It `isEmpty` once it has
 * answered or failed with no row to show.
 */
export function usePagedQuery(queryKey, fetchPage, options) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });

  const { data } = query;
  const items = useMemo(
    () => data?.pages.flatMap((page) => page.items) ?? [],
    [data],
  );

  return { ...query, items, isEmpty: !query.isPending && items.length === 0 };
}
