import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, title, onRetry, compact }) {
  const { t } = useTranslation();

  const cause = error?.isOffline
    ? { icon: 'cloud-off-outline', tone: 'warning', title: t('No connection') }
    : {
        icon: 'alert-circle-outline',
        tone: 'error',
        title: title ?? t("We couldn't load this"),
      };

  return (
    <EmptyState
      role="alert"
      {...cause}
      message={error?.message}
      action={
        onRetry && { label: t('Retry'), icon: 'refresh', onPress: onRetry }
      }
      compact={compact}
    />
  );
}
