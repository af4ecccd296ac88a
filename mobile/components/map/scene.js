import { hasPin } from '@curbloop/domain/routing/stops';

import { pointAt, projector } from './projection';
import { tagSides } from './truckTags';

const NUMBER_ROOM = 28;
const DOT_ROOM = 15;
const NUMBERS_COLLIDE = 19;
const THUMB_REACH = 24;

const spotOf = ({ lat, lng }) =>
  `${Math.round(lat * 1e6)} ${Math.round(lng * 1e6)}`;
const apart = (one, other) => Math.hypot(one.x - other.x, one.y - other.y);

/** Offsets, by id, that wind the stops on one point into a spiral, in order. */
export function fanOut(stops, depot) {
  const crowds = new Map(hasPin(depot) ? [[spotOf(depot), 1]] : []);
  const spirals = new Map();
  const offsets = new Map();

  for (const spot of stops.map(spotOf)) {
    crowds.set(spot, (crowds.get(spot) ?? 0) + 1);
  }

  for (const stop of stops) {
    const spot = spotOf(stop);

    if (crowds.get(spot) === 1) continue;

    const room = stop.number || stop.icon ? NUMBER_ROOM : DOT_ROOM;
    const { radius, angle } = spirals.get(spot) ?? { radius: 32, angle: 0 };
    const turn = (room + 2) / radius;

    offsets.set(stop.id, {
      x: radius * Math.sin(angle),
      y: -radius * Math.cos(angle),
    });
    spirals.set(spot, {
      radius: radius + (room * turn) / (2 * Math.PI),
      angle: angle + turn,
    });
  }

  return offsets;
}

/** Where a stop is drawn, once it has been fanned out. */
export const shownAt = (stop, offsets, zoom) =>
  offsets.has(stop.id)
    ? pointAt({ ...stop, zoom }, offsets.get(stop.id))
    : stop;

function stopMarkers({ stops, offsets, selectedId, zoom }) {
  const project = projector({ lat: 0, lng: 0, zoom });
  const numbered = [];

  return stops.map((stop) => {
    const point = shownAt(stop, offsets, zoom);
    const at = project(point);
    const isSelected = stop.id === selectedId;

    // A number that would cover another waits until there is room.
    const showsNumber =
      stop.number != null &&
      numbered.every((other) => apart(at, other) > NUMBERS_COLLIDE);

    if (showsNumber) numbered.push(at);

    return {
      ...stop,
      ...point,
      kind: 'stop',
      isSelected,
      isLarge: showsNumber || isSelected || Boolean(stop.icon),
      layer: isSelected ? 5 : showsNumber ? 2 : 1,
    };
  });
}

/** What any of the maps draws at one zoom: `{markers, paths}`. */
export function buildScene({ lines, depot, trucks, ...rest }) {
  const stops = stopMarkers(rest);
  const byId = new Map(stops.map((stop) => [stop.id, stop]));
  const ends = hasPin(depot) ? [depot] : [];

  const paths = lines
    .map(({ stopIds, ...line }) => ({
      ...line,
      points: [
        ...ends,
        ...stopIds.flatMap((id) => byId.get(id) ?? []),
        ...ends,
      ],
    }))
    .sort((one, other) => Boolean(other.isFaint) - Boolean(one.isFaint));

  const sides = tagSides(trucks, rest.zoom);

  const markers = [
    ...stops,
    ...ends.map((end) => ({ ...end, id: 'depot', kind: 'depot', layer: 3 })),
    ...trucks.map((truck, index) => ({
      ...truck,
      kind: 'truck',
      tagSide: sides[index],
      isSelected: truck.id === rest.selectedId,
      layer: truck.id === rest.selectedId ? 5 : 4,
    })),
  ];

  return { markers, paths };
}

/** The marker nearest to a press, since most are smaller than a thumb. */
export function markerNear(markers, point, zoom) {
  const project = projector({ ...point, zoom });
  let nearest = null;
  let reach = THUMB_REACH;

  for (const marker of markers) {
    const distance = apart(project(marker), { x: 0, y: 0 });

    if (distance <= reach) [nearest, reach] = [marker, distance];
  }

  return nearest;
}
