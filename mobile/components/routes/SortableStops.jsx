import { isFinished } from '@curbloop/domain/routing/stops';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { haptics } from '../../services/device/haptics';
import { size } from '../../styles';
import { Icon } from '../ui';

export function DragHandle({ stop }) {
  const isFixed = isFinished(stop);

  return (
    <Sortable.Handle mode={isFixed ? 'non-draggable' : 'draggable'}>
      <View
        testID="drag-handle"
        style={[styles.handle, !isFixed && styles.grab]}
      >
        {!isFixed && <Icon name="drag" tone="muted" />}
      </View>
    </Sortable.Handle>
  );
}

/** Rows that each hold a `DragHandle`. A drop calls `onMove(stop, ontoStop)`. */
export function SortableStops({ stops, renderStop, onMove, scrollRef }) {
  function drop({ fromIndex, toIndex }) {
    if (fromIndex !== toIndex) onMove(stops[fromIndex], stops[toIndex]);
  }

  return (
    <Sortable.Grid
      customHandle
      data={stops}
      renderItem={({ item }) => renderStop(item)}
      scrollableRef={scrollRef}
      overDrag="vertical"
      dragActivationDelay={0}
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      onDragStart={haptics.tick}
      onDragEnd={drop}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    width: size.touch,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grab: { cursor: 'pointer' },
});
