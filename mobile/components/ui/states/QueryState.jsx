import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** Shows a query's data, even an older copy, or else why there is none yet. */
export function QueryState({ query, skeleton, compact, children }) {
  const { t } = useTranslation();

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

  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t("You're offline")}
        message={t('This will load as soon as you have a connection.')}
        compact={compact}
      />
    );
  }

  return skeleton ?? <Skeleton rows={compact ? 2 : 4} />;
}
