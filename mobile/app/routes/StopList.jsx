import { isFinished } from '@curbloop/domain/routing/stops';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DragHandle, SortableStops, StopRow } from '../../components/routes';
import { Button, Checkbox } from '../../components/ui';
import { useReorder } from '../../hooks/routes';

const PREVIEW = 6;
const PAGE = 150;

/** A short list begins at the next stop to be made. */
function visibleStops(stops, limit) {
  const next = stops.findIndex((stop) => !isFinished(stop));
  const from = Math.max(0, Math.min(next, stops.length - limit));

  return stops.slice(from, from + limit);
}

export function StopList({ group, board, scrollRef }) {
  const { t } = useTranslation();
  const reorder = useReorder();
  const [pages, setPages] = useState(0);

  const { stops, isRoute } = group;
  const isPicking = board.pickedIds !== null;
  const shown = visibleStops(
    stops,
    pages * PAGE || (isPicking ? PAGE : PREVIEW),
  );
  const numberOf = ({ id }) => stops.findIndex((stop) => stop.id === id) + 1;

  function controlFor(stop) {
    if (!isPicking) return isRoute && <DragHandle stop={stop} />;

    return (
      <Checkbox
        label={stop.streetLine}
        value={board.pickedIds.includes(stop.id)}
        disabled={isFinished(stop)}
        onChange={() => board.togglePick(stop)}
      />
    );
  }

  const renderStop = (stop) => (
    <StopRow
      key={stop.id}
      stop={stop}
      number={isRoute ? numberOf(stop) : undefined}
      color={group.color}
      isFocused={stop.id === board.focusId}
      before={controlFor(stop)}
      onPress={() => board.press(stop.id)}
      onMenu={() => board.showSheet('stop', stop.id)}
    />
  );

  return (
    <>
      {isRoute && !isPicking ? (
        <SortableStops
          stops={shown}
          renderStop={renderStop}
          scrollRef={scrollRef}
          onMove={(stop, onto) =>
            reorder.mutate({ route: group, stop, sequence: numberOf(onto) })
          }
        />
      ) : (
        shown.map(renderStop)
      )}

      {shown.length < stops.length ? (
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
