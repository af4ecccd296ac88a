import { dotted } from '@curbloop/domain/facts';
import { finishedStops } from '@curbloop/domain/fieldwork/day';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DayChips, StopsList } from '../../components/driver';
import { EmptyState, QueryState, Screen } from '../../components/ui';
import { useFormat } from '../../hooks/data';
import { useOwnRoute } from '../../hooks/driver';
import { RouteSummary } from './RouteSummary';

export function Finished({ route: { params = {} }, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();

  const day = useOwnRoute(params.date);
  const { route, stops, query } = day;

  const finished = useMemo(() => finishedStops(stops), [stops]);
  const open = useCallback(
    (id) => navigation.navigate('Stop', { id }),
    [navigation],
  );

  return (
    <Screen
      title={t('Finished')}
      subtitle={route && dotted(format.dateLabel(route.date), route.truckName)}
      scroll={!query.data}
    >
      <QueryState query={query}>
        <StopsList
          label={t('Finished stops')}
          stops={finished}
          onOpen={open}
          onRefresh={query.refetch}
          header={
            <>
              <DayChips
                dates={day.dates}
                value={route?.date}
                onChange={(date) => navigation.setParams({ date })}
              />
              {finished.length > 0 && <RouteSummary day={day} />}
            </>
          }
          empty={
            <EmptyState
              icon="check-circle-outline"
              title={t('Nothing finished yet')}
              message={t('Stops that you complete or skip are listed here.')}
              action={{
                label: t('Back to my route'),
                onPress: () => navigation.navigate('Today'),
              }}
            />
          }
        />
      </QueryState>
    </Screen>
  );
}
