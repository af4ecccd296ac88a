import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen } from '../../components/ui';
import { useStop } from '../../hooks/driver';
import { StopPage } from './StopPage';

export function Stop({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const { query, route, stop } = useStop(params.id);

  if (stop) {
    return (
      <StopPage
        key={stop.id}
        stop={stop}
        stops={route.stops}
        skipReasons={query.data.skipReasons}
        onMoveOn={() => navigation.goBack()}
      />
    );
  }

  return (
    <Screen title={t('Stop')}>
      <QueryState query={query}>
        <EmptyState
          icon="map-marker-remove-outline"
          title={t("This stop isn't on your route")}
          message={t('The office may have moved it to another day or truck.')}
          action={{
            label: t('Back to my route'),
            onPress: () => navigation.navigate('Today'),
          }}
        />
      </QueryState>
    </Screen>
  );
}
