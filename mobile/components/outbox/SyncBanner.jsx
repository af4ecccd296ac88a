import { useTranslation } from 'react-i18next';

import { Banner, Stack } from '../ui';

export function SyncBanner({
  isOffline,
  willSync,
  isOutdated,
  isDelayed,
  refusedCount,
  onReview,
}) {
  const { t } = useTranslation();
  const review = { label: t('Review'), onPress: onReview };

  return (
    <Stack gap="sm">
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={
            willSync
              ? t('Offline – changes will sync')
              : t('Offline – changes need a connection')
          }
        />
      )}

      {isOutdated && !isOffline && !isDelayed && (
        <Banner
          tone="warning"
          icon="cloud-sync-outline"
          message={t('This may be out of date. We keep trying the server.')}
        />
      )}

      {isDelayed && !isOffline && (
        <Banner
          tone="warning"
          icon="cloud-sync-outline"
          message={t('Still sending your changes')}
          action={review}
        />
      )}

      {refusedCount > 0 && (
        <Banner
          tone="error"
          icon="cloud-alert-outline"
          message={t('{{count}} changes were not saved', {
            count: refusedCount,
            defaultValue_one: '{{count}} change was not saved',
          })}
          action={review}
        />
      )}
    </Stack>
  );
}
