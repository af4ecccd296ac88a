import { isFinished } from '@curbloop/domain/routing/stops';
import { createContext, use } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { haptics } from '../../services/device/haptics';
import { ScrollArea } from '../ui';
import { Grip } from './Grip';

const ScrollRef = createContext(undefined);

/** A `ScrollArea` that follows a row that is dragged to its edge. */
export function SortableArea(props) {
  const scrollRef = useAnimatedRef();

  return (
    <ScrollRef value={scrollRef}>
      <ScrollArea ref={scrollRef} {...props} />
    </ScrollRef>
  );
}

export function DragHandle({ stop }) {
  const isFixed = isFinished(stop);

  return (
    <Sortable.Handle mode={isFixed ? 'non-draggable' : 'draggable'}>
      <Grip isFixed={isFixed} />
    </Sortable.Handle>
  );
}

/** Rows that each hold a `DragHandle`. A drop calls `onMove(stop, ontoStop)`. */
export function SortableStops({ stops, renderStop, onMove }) {
  function drop({ fromIndex, toIndex }) {
    if (fromIndex !== toIndex) onMove(stops[fromIndex], stops[toIndex]);
  }

  return (
    <Sortable.Grid
      customHandle
      data={stops}
      renderItem={({ item }) => renderStop(item)}
      scrollableRef={use(ScrollRef)}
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
