import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** Shows a query's data, even an older copy, or else why there is none yet. */
export function QueryState({ query, skeleton, compact, children }) {
  if (query.data !== undefined) {
    return typeof children === 'function' ? children(query.data) : children;
  }

  if (query.isError) {
    return (
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        compact={compact}
      />
    );
  }

  return skeleton ?? <Skeleton rows={compact ? 2 : 4} />;
}
