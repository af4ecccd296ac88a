/** The phones' gesture and animation libraries would add 190 kB to a page. */
import { isFinished } from '@curbloop/domain/routing/stops';
import { closestCenter, DndContext } from '@dnd-kit/core';
import {
  restrictToParentElement,
  restrictToVerticalAxis,
} from '@dnd-kit/modifiers';
import {
  SortableContext,
  useSortable,
  verticalListSortingStrategy,
} from '@dnd-kit/sortable';
import { createContext, use } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../../hooks/ui';
import { Grip } from './Grip';

export { ScrollArea as SortableArea } from '../ui';

const WITHIN_THE_LIST = [restrictToVerticalAxis, restrictToParentElement];

// Its own would read out ids, in English. Keyboards reorder by a row's menu.
const UNANNOUNCED = {
  announcements: {
    onDragStart() {},
    onDragOver() {},
    onDragEnd() {},
    onDragCancel() {},
  },
};

const StartDrag = createContext(null);

export function DragHandle({ stop }) {
  const styles = useStyles();
  const isFixed = isFinished(stop);

  return (
    <Grip
      isFixed={isFixed}
      onPointerDown={use(StartDrag)}
      style={!isFixed && styles.grip}
    />
  );
}

function SortableRow({ stop, children }) {
  const styles = useStyles();
  const { setNodeRef, listeners, transform, isSorting, isDragging } =
    useSortable({
      id: stop.id,
      disabled: { draggable: isFinished(stop) },
      transition: null,
    });

  return (
    <View
      ref={setNodeRef}
      style={[
        isSorting && (isDragging ? styles.lifted : styles.makingRoom),
        transform && { transform: [{ translateY: transform.y }] },
      ]}
    >
      <StartDrag value={listeners?.onPointerDown}>{children}</StartDrag>
    </View>
  );
}

export function SortableStops({ stops, renderStop, onMove }) {
  const stopOf = ({ id }) => stops.find((stop) => stop.id === id);

  function drop({ active, over }) {
    const [stop, onto] = [active, over ?? active].map(stopOf);

    if (stop && onto && stop !== onto) onMove(stop, onto);
  }

  return (
    <DndContext
      accessibility={UNANNOUNCED}
      collisionDetection={closestCenter}
      modifiers={WITHIN_THE_LIST}
      onDragEnd={drop}
    >
      <SortableContext items={stops} strategy={verticalListSortingStrategy}>
        <View>
          {stops.map((stop) => (
            <SortableRow key={stop.id} stop={stop}>
              {renderStop(stop)}
            </SortableRow>
          ))}
        </View>
      </SortableContext>
    </DndContext>
  );
}

const useStyles = makeStyles(({ radius, shadow }) => ({
  grip: { cursor: 'grab', touchAction: 'none', userSelect: 'none' },
  lifted: { zIndex: 1, borderRadius: radius.sm, ...shadow.raised },
  makingRoom: { transitionProperty: 'transform', transitionDuration: '150ms' },
}));
