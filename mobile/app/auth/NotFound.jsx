import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/ui';
import { openPath } from '../../stores/destination';

export function NotFound() {
  const { t } = useTranslation();

  return (
    <Screen title={t('Page not found')}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('Nothing at this address')}
        message={t(
          'The link may be mistyped, or meant for another kind of account.',
        )}
        action={{
          label: t('Go to the start'),
          onPress: () => openPath('/', { replace: true }),
        }}
      />
    </Screen>
  );
}
