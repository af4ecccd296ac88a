import { countStops, describeLoad } from '@curbloop/domain/routing/words';
import { useTranslation } from 'react-i18next';

import { GroupCard, RouteStatus } from '../../components/routes';
import { useFormat } from '../../hooks/data';
import { canPublish, hasStopsLeft } from '../../hooks/routes';
import { StopList } from './StopList';

function routeActions(route, { day, board, planner, t }) {
  const isOpen = hasStopsLeft(route);
  const opens = (sheet) => () => board.showSheet(sheet, route);

  return [
    isOpen && {
      label:
        route.status === 'in_progress'
          ? t('Optimize what is left')
          : t('Optimize this route'),
      icon: 'auto-fix',
      onPress: () => planner.optimize([route]),
    },
    canPublish(route) && {
      label: t('Publish this route'),
      icon: 'send-outline',
      onPress: () => planner.publish([route]),
    },
    isOpen &&
      day.team.length > 1 && {
        label: t('Hand over to another driver'),
        icon: 'account-switch-outline',
        onPress: opens('handOver'),
      },
    isOpen && {
      label: t('Message its customers'),
      icon: 'message-text-outline',
      onPress: () => board.showSheet('message', { routeId: route.id }),
    },
    route.stops.length > 0 && {
      label: t('Print the route sheet'),
      icon: 'printer-outline',
      onPress: opens('print'),
    },
  ];
}

export function RouteCards({ day, board, planner }) {
  const { t } = useTranslation();
  const format = useFormat();

  const pickAction = (group) =>
    hasStopsLeft(group) && {
      label: t('Move several stops'),
      icon: 'checkbox-multiple-marked-outline',
      onPress() {
        board.open(group.id);
        board.pick([]);
      },
    };

  const describeRoute = (route) => ({
    title: route.truckName,
    aside: route.driverName,
    hint: describeLoad(route, t, format),
    disc: { icon: 'truck', color: route.color },
    status: (
      <RouteStatus
        route={route}
        onFixPins={() => board.showSheet('pins', route)}
      />
    ),
    actions: [
      pickAction(route),
      ...routeActions(route, { day, board, planner, t }),
    ],
  });

  const describeUnassigned = (group) => ({
    title: t('Unassigned'),
    hint: countStops(group.stops.length, t),
    disc: { icon: 'map-marker-multiple-outline', tone: 'warning' },
    actions: [board.groups.length > 1 && pickAction(group)],
  });

  return board.groups.map((group) => {
    const isOpen = group.id === board.openId;

    return (
      <GroupCard
        key={group.id}
        {...(group.isRoute ? describeRoute(group) : describeUnassigned(group))}
        isOpen={isOpen}
        onToggle={() => board.open(isOpen ? null : group.id)}
      >
        {group.stops.length > 0 && <StopList group={group} board={board} />}
      </GroupCard>
    );
  });
}
