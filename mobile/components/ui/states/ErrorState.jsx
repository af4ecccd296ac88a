import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, title, onRetry, compact }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      role="alert"
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t("We couldn't load this")}
      message={error?.message}
      action={
        onRetry && { label: t('Retry'), icon: 'refresh', onPress: onRetry }
      }
      compact={compact}
    />
  );
}
