import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../ui';

/** The way to a list's next page, or why that page didn't come. */
export function ShowMore({ query, label }) {
  const { t } = useTranslation();

  if (!query.hasNextPage) return null;

  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Banner
        tone={query.error.isOffline ? 'warning' : 'error'}
        message={query.error.message}
        action={{ label: t('Retry'), onPress: query.fetchNextPage }}
      />
    );
  }

  return (
    <Button
      variant="quiet"
      size="small"
      label={label ?? t('Show more')}
      loading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
