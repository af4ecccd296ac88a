import { Button } from '../ui';

/** The next page of a list that sits inside a scrolling screen. */
export function ShowMore({ query, label }) {
  return (
    query.hasNextPage && (
      <Button
        variant="quiet"
        size="small"
        label={label}
        loading={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    )
  );
}
