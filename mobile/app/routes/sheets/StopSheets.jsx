import { isFinished } from '@curbloop/domain/routing/stops';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PositionSheet } from '../../../components/routes';
import { ActionSheet } from '../../../components/ui';
import { isOutline, useFullStop, useReorder } from '../../../hooks/routes';
import { PinSheet } from '../../places/PinSheet';

/**
 * A stop's menu and the sheets that it leads to. The menu stays mounted, since
 * on iOS it runs the chosen action only once it has closed.
 */
export function StopSheets({ board }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reorder = useReorder();

  const located = board.locate(board.sheet?.subject);
  const { group, number } = located ?? {};
  const stop = useFullStop(located?.stop);
  const shown = stop && board.sheet.name;

  const moveTo = (sequence) => reorder.mutate({ route: group, stop, sequence });

  function actions() {
    const isOpen = !isFinished(stop);
    const canReorder = isOpen && group.isRoute && group.stops.length > 1;

    return [
      {
        label: t('Open the visit'),
        icon: 'clipboard-text-outline',
        onPress: () => navigation.navigate('Visit', { id: stop.id }),
      },
      canReorder &&
        number > 1 && {
          label: t('Move up'),
          icon: 'arrow-up',
          onPress: () => moveTo(number - 1),
        },
      canReorder &&
        number < group.stops.length && {
          label: t('Move down'),
          icon: 'arrow-down',
          onPress: () => moveTo(number + 1),
        },
      canReorder && {
        label: t('Move to a position'),
        icon: 'format-list-numbered',
        onPress: () => board.showSheet('position', stop.id),
      },
      isOpen &&
        board.groups.some(({ isRoute }) => isRoute) && {
          label: group.isRoute ? t('Move off this truck') : t('Put on a truck'),
          icon: 'truck-fast-outline',
          onPress: () => board.showSheet('move', [stop]),
        },
      isOpen && {
        label: t('Move to another day'),
        icon: 'calendar-arrow-right',
        onPress: () => navigation.navigate('Reschedule', { jobId: stop.id }),
      },
      {
        label: t('Place the pin'),
        icon: 'map-marker-outline',
        disabled: isOutline(stop),
        onPress: () => board.showSheet('pin', stop.id),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        visible={shown === 'stop'}
        title={stop?.streetLine}
        subtitle={stop?.name}
        actions={stop ? actions() : []}
        onClose={board.closeSheet}
      />

      {shown === 'position' && (
        <PositionSheet
          stop={stop}
          number={number}
          total={group.stops.length}
          onMove={moveTo}
          onClose={board.closeSheet}
        />
      )}

      {shown === 'pin' && (
        <PinSheet
          customer={{ ...stop, id: stop.customerId }}
          onClose={board.closeSheet}
        />
      )}
    </>
  );
}
