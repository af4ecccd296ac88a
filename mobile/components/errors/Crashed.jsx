import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../ui';

export function Crashed({ onRetry }) {
  const { t } = useTranslation();

  // A phone's launch screen would otherwise cover a failure to start.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Screen title={t('Something went wrong')}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('This screen could not be shown')}
        message={t(
          'Your saved work is safe. Check your connection and try again.',
        )}
        action={{ label: t('Retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
