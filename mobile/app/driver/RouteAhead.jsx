import { isOpen } from '@curbloop/domain/schedule/jobs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { NextStopCard, StopsList } from '../../components/driver';
import { SplitView } from '../../components/ui';
import { usePlacementPhoto, useStopActions } from '../../hooks/driver';
import { useLayout, useLinks } from '../../hooks/ui';
import { ReportCards } from '../messages/ReportCards';
import { StopPage } from './StopPage';

function NextStop({ stop, onOpen }) {
  const { navigateTo } = useLinks();
  const actions = useStopActions(stop);
  const photoUri = usePlacementPhoto(stop.placementPhoto);

  function start() {
    actions.start();
    onOpen(stop.id);
  }

  return (
    <NextStopCard
      stop={stop}
      photoUri={photoUri}
      onOpen={() => onOpen(stop.id)}
      onNavigate={() => navigateTo(stop.address)}
      onStart={start}
    />
  );
}

/**
 * The stops still to make, under `children`. A phone leads with the next one,
 * and a wide screen has it open beside the list.
 */
export function RouteAhead({ day, stopId, children }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const navigation = useNavigation();

  const { route, stops, query } = day;
  const { nextStop } = day.progress;
  const shown = stops.find(({ id }) => id === stopId) ?? nextStop;

  const listed = useMemo(
    () => stops.filter((stop) => isOpen(stop) && (isWide || stop !== nextStop)),
    [stops, nextStop, isWide],
  );

  const open = useCallback(
    (id) =>
      isWide
        ? navigation.setParams({ stopId: id })
        : navigation.navigate('Stop', { id }),
    [isWide, navigation],
  );

  return (
    <SplitView
      list={
        <StopsList
          label={t('Stops left')}
          stops={listed}
          selectedId={isWide ? shown.id : undefined}
          onOpen={open}
          onRefresh={query.refetch}
          header={
            <>
              {children}
              {!isWide && <NextStop stop={nextStop} onOpen={open} />}
              <ReportCards route={route} />
            </>
          }
        />
      }
      detail={
        <StopPage
          key={shown.id}
          stop={shown}
          stops={stops}
          skipReasons={query.data.skipReasons}
          onMoveOn={() => open(undefined)}
        />
      }
    />
  );
}
