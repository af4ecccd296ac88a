import { dotted } from '@curbloop/domain/facts';
import { useTranslation } from 'react-i18next';

import { DayChips, LocationBanner, NoRoute } from '../../components/driver';
import { HeaderButton } from '../../components/navigation';
import { Banner, QueryState, Screen, ScrollArea } from '../../components/ui';
import { useFormat, useMe } from '../../hooks/data';
import { useOwnRoute, useShift } from '../../hooks/driver';
import { useDisclosure, useLayout } from '../../hooks/ui';
import { AnnouncementCards } from '../messages/AnnouncementCards';
import { ReportCards } from '../messages/ReportCards';
import { ReportSheet } from '../messages/ReportSheet';
import { RouteAhead } from './RouteAhead';
import { RouteSummary } from './RouteSummary';
import { TodayHeader } from './TodayHeader';

function useShiftWords(shift) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isNarrow } = useLayout();

  if (!shift) return t('Off shift');

  return isNarrow
    ? t('On shift')
    : t('On shift since {{time}}', { time: format.time(shift.startedAt) });
}

export function Today({ route: { params = {} }, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reportSheet = useDisclosure();
  const isDriver = useMe().role === 'driver';
  const { shift, trouble, shareFromHere } = useShift();
  const shiftWords = useShiftWords(shift);

  const day = useOwnRoute(params.date);
  const { route, query, isLater } = day;
  const hasStopsLeft = day.progress.left > 0;

  const notices = (
    <>
      <LocationBanner trouble={trouble} onShare={shareFromHere} />
      <AnnouncementCards />
      <DayChips
        dates={day.dates}
        value={route?.date}
        onChange={(date) => navigation.setParams({ date, stopId: undefined })}
      />
      {isLater && day.dates[0] === route.date && (
        <Banner
          icon="calendar-arrow-right"
          message={t('You have no route today. This is your next one.')}
        />
      )}
    </>
  );

  // A driver has Finished as a tab, and the office has no one to report to.
  const action = isDriver
    ? {
        icon: 'message-alert-outline',
        label: t('Tell the office'),
        onPress: reportSheet.open,
      }
    : {
        icon: 'check-circle-outline',
        label: t('Finished stops'),
        onPress: () => navigation.navigate('Finished', { date: route.date }),
      };

  return (
    <Screen
      variant={isDriver ? 'home' : 'page'}
      width={hasStopsLeft ? 'wide' : 'readable'}
      scroll={!query.data}
      eyebrow={query.data && dotted(route?.truckName, shiftWords)}
      title={isLater ? format.dateLabel(route.date, 'medium') : t('Today')}
      actions={route && <HeaderButton variant="tinted" {...action} />}
      header={query.data && <TodayHeader day={day} />}
    >
      <QueryState query={query}>
        {hasStopsLeft ? (
          <RouteAhead day={day} stopId={params.stopId}>
            {notices}
          </RouteAhead>
        ) : (
          <ScrollArea onRefresh={query.refetch}>
            {notices}

            {route ? (
              <>
                <RouteSummary day={day} />
                <ReportCards route={route} />
              </>
            ) : (
              <NoRoute
                onPlan={
                  isDriver ? undefined : () => navigation.navigate('Routes')
                }
              />
            )}
          </ScrollArea>
        )}
      </QueryState>

      {route && (
        <ReportSheet
          visible={reportSheet.visible}
          route={route}
          onClose={reportSheet.close}
        />
      )}
    </Screen>
  );
}
