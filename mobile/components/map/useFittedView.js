import { hasPin } from '@curbloop/domain/routing/stops';
import { useMemo, useState } from 'react';

import { isWithin, projector, viewOf } from './projection';
import { shownAt } from './scene';

const EDGE = 32;
const TRUCK_EDGE = 54;
const DEPOT_ZOOM_COST = 0.6;
const UNMEASURED = { width: 320, height: 320 };

function fitEverything(
  { stops, trucks, depot, scenery, offsets },
  { width, height },
) {
  const edges = 2 * (trucks.length > 0 ? TRUCK_EDGE : EDGE);
  const box = {
    width: Math.max(width - edges, 1),
    height: Math.max(height - edges, 1),
  };
  const others = [...trucks, ...scenery, depot].filter(hasPin);

  let view = viewOf([...stops, ...others], box);

  // A fan keeps its size at every zoom, so where it reaches depends on the fit.
  for (let round = 0; round < 2 && offsets.size > 0; round += 1) {
    const { zoom } = view;

    view = viewOf(
      [...stops.map((stop) => shownAt(stop, offsets, zoom)), ...others],
      box,
    );
  }

  return view;
}

/** A depot across town would shrink the stops to a blot, so it is left out. */
function fitContent(content, size) {
  const whole = fitEverything(content, size);
  const closer = fitEverything({ ...content, depot: null }, size);

  return content.stops.length > 1 && closer.zoom - whole.zoom > DEPOT_ZOOM_COST
    ? closer
    : whole;
}

const isInView = (point, view, { width, height }) =>
  isWithin(projector(view)(point), {
    width: width - EDGE,
    height: height - EDGE,
  });

/** The view that fits the content, until a person chooses another. */
export function useFittedView(content, measured, fitKey) {
  const { selectedId } = content;
  const size = measured ?? UNMEASURED;
  const fitted = useMemo(() => fitContent(content, size), [content, size]);
  const [chosen, setChosen] = useState(null);
  const [seen, setSeen] = useState({ fitKey, selectedId });

  if (seen.fitKey !== fitKey || seen.selectedId !== selectedId) {
    const selected = [...content.stops, ...content.trucks].find(
      ({ id }) => id === selectedId,
    );

    setSeen({ fitKey, selectedId });

    if (seen.fitKey !== fitKey) {
      setChosen(null);
    } else if (chosen && selected && !isInView(selected, chosen, size)) {
      setChosen({ lat: selected.lat, lng: selected.lng, zoom: chosen.zoom });
    }
  }

  return {
    view: chosen ?? fitted,
    setView: setChosen,
    fit: chosen ? () => setChosen(null) : null,
  };
}
