import { useTranslation } from 'react-i18next';

import { Button } from '../ui';

/** The next page of a list that sits inside a scrolling screen. */
export function ShowMore({ query, label }) {
  const { t } = useTranslation();

  return (
    query.hasNextPage && (
      <Button
        variant="quiet"
        size="small"
        label={label ?? t('Show more')}
        loading={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    )
  );
}
