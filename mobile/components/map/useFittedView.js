import { useMemo, useState } from 'react';

import { projector, viewOf } from './projection';
import { isPlaced } from './scene';

const EDGE = 36;
const UNMEASURED = { width: 320, height: 320 };

function fitContent({ stops, trucks, depot, offsets }, { width, height }) {
  const fans = [...offsets.values()].map(({ x, y }) => Math.hypot(x, y));
  const edge = EDGE + Math.max(trucks.length > 0 ? EDGE / 2 : 0, ...fans);
  const within = (length) => Math.max(length - 2 * edge, length / 3);

  return viewOf([...stops, ...trucks, depot].filter(isPlaced), {
    width: within(width),
    height: within(height),
  });
}

function isInView(point, view, { width, height }) {
  const { x, y } = projector(view)(point);

  return Math.abs(x) < (width - EDGE) / 2 && Math.abs(y) < (height - EDGE) / 2;
}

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
