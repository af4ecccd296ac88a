import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/data';
import { Banner } from '../ui';

export function PauseBanner({
  subscription: { pauseCause, pausedUntil },
  action,
}) {
  const { t } = useTranslation();
  const format = useFormat();

  if (pauseCause === 'payment') {
    return (
      <Banner
        tone="error"
        message={t(
          'Paused because a payment failed. Visits start again once it is paid.',
        )}
      />
    );
  }

  return (
    <Banner
      tone="warning"
      icon="pause-circle-outline"
      message={
        pausedUntil
          ? t('Paused until {{date}}', {
              date: format.date(pausedUntil, 'medium'),
            })
          : t('Paused with no end date')
      }
      action={action}
    />
  );
}
