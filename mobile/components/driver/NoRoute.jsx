import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

/** `onPlan` is for someone in the office, who can give themselves a route. */
export function NoRoute({ onPlan }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="map-marker-path"
      title={t('No route yet')}
      message={
        onPlan
          ? t(
              'Publish a route with you as its driver, and its stops show here.',
            )
          : t(
              'Your stops show here as soon as the office publishes your route.',
            )
      }
      action={onPlan && { label: t('Plan routes'), onPress: onPlan }}
    />
  );
}
