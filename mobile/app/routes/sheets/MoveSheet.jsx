import { dotted } from '@curbloop/domain/facts';
import { idsOf, MAX_STOPS, without } from '@curbloop/domain/routing/stops';
import { countStops } from '@curbloop/domain/routing/words';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow, Menu, Sheet } from '../../../components/ui';
import { useMoveStops } from '../../../hooks/routes';

export function MoveSheet({ day, board, subject: stops, onClose }) {
  const { t } = useTranslation();
  const move = useMoveStops();

  const newTo = (others) => without(stops, others).length;
  const routes = board.groups.filter(
    (group) => group.isRoute && newTo(group.stops) > 0,
  );

  function finish() {
    board.stopPicking();
    onClose();
  }

  const moveTo = (routeId) =>
    move.mutate({ jobIds: idsOf(stops), routeId }, { onSuccess: finish });

  return (
    <Sheet
      size="small"
      title={t('Move {{count}} stops', {
        count: stops.length,
        address: stops[0].streetLine,
        defaultValue_one: 'Move {{address}}',
      })}
      subtitle={t('Auto-assign leaves a stop on the truck that you choose.')}
      onClose={onClose}
    >
      <Menu plain>
        {routes.map((route) => {
          const hasRoom = route.stops.length + newTo(route.stops) <= MAX_STOPS;

          return (
            <ListRow
              key={route.id}
              leading={<IconDisc icon="truck" color={route.color} square />}
              title={route.truckName}
              hint={dotted(
                route.driverName,
                countStops(route.stops.length, t),
                !hasRoom && t('Not enough room'),
              )}
              disabled={!hasRoom || move.isPending}
              onPress={() => moveTo(route.id)}
            />
          );
        })}

        {newTo(day.unrouted) > 0 && (
          <ListRow
            icon="map-marker-multiple-outline"
            tone="warning"
            title={t('Unassigned')}
            hint={t('On no truck until the next auto-assign')}
            disabled={move.isPending}
            onPress={() => moveTo(null)}
          />
        )}
      </Menu>
    </Sheet>
  );
}
