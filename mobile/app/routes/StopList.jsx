import { isFinished } from '@curbloop/domain/routing/stops';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DragHandle, SortableStops, StopRow } from '../../components/routes';
import { Button, Checkbox } from '../../components/ui';
import { useFullStops, useReorder } from '../../hooks/routes';

/** Rows that can be dragged are slow to mount, so a long route comes in pages. */
const PAGE = 50;

/** Few enough to leave the other trucks in sight, unless that hides very few. */
function previewLength(stops, groups) {
  const preview = groups.length > 1 ? 6 : 20;

  return stops.length <= preview + 6 ? stops.length : preview;
}

/** A short list begins at the next stop to be made. */
function visibleStops(stops, limit) {
  const next = stops.findIndex((stop) => !isFinished(stop));
  const from = Math.max(0, Math.min(next, stops.length - limit));

  return stops.slice(from, from + limit);
}

const ListedStop = memo(function ListedStop({
  groupId,
  isPicked,
  press,
  showSheet,
  ...row
}) {
  const { stop, number } = row;
  const onPress = () => press(stop.id, groupId);

  const before =
    isPicked === undefined ? (
      number && <DragHandle stop={stop} />
    ) : (
      <Checkbox label={stop.streetLine} value={isPicked} onChange={onPress} />
    );

  return (
    <StopRow
      {...row}
      before={before}
      onPress={onPress}
      onMenu={() => showSheet('stop', stop.id)}
    />
  );
});

export function StopList({ group, board }) {
  const { t } = useTranslation();
  const reorder = useReorder();
  const [pages, setPages] = useState(0);

  const { stops, isRoute } = group;
  const isPicking = board.picked !== null;
  const listed = isPicking ? stops.filter((stop) => !isFinished(stop)) : stops;
  const shown = visibleStops(
    listed,
    pages * PAGE || (isPicking ? PAGE : previewLength(stops, board.groups)),
  );
  const { inFull } = useFullStops(isRoute ? stops : shown);
  const numberOf = ({ id }) => stops.findIndex((stop) => stop.id === id) + 1;

  const renderStop = (stop) => (
    <ListedStop
      key={stop.id}
      stop={inFull(stop)}
      groupId={group.id}
      number={isRoute ? numberOf(stop) : undefined}
      color={group.color}
      isFocused={stop.id === board.focusId}
      isPicked={board.picked?.includes(stop)}
      press={board.press}
      showSheet={board.showSheet}
    />
  );

  return (
    <>
      {isRoute && !isPicking ? (
        <SortableStops
          stops={shown}
          renderStop={renderStop}
          onMove={(stop, onto) =>
            reorder.mutate({ route: group, stop, sequence: numberOf(onto) })
          }
        />
      ) : (
        shown.map(renderStop)
      )}

      {shown.length < listed.length ? (
        <Button
          variant="quiet"
          size="small"
          label={
            stops.length > PAGE
              ? t('Show more')
              : t('Show all {{total}} stops', { total: stops.length })
          }
          onPress={() => setPages(Math.floor(shown.length / PAGE) + 1)}
        />
      ) : (
        pages > 0 &&
        !isPicking && (
          <Button
            variant="quiet"
            size="small"
            label={t('Show fewer')}
            onPress={() => setPages(0)}
          />
        )
      )}
    </>
  );
}
