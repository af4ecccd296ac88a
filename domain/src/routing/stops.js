/**
 * A stop is `{id, lat, lng, street, houseNumber}`. Its coordinates are null
 * while the home has no pin.
 */
import { metresBetween } from '../places/distance.js';

export const MAX_STOPS = 150;

export const hasPin = (place) => place?.lat != null && place.lng != null;

export const isFinished = ({ status }) =>
  status === 'done' || status === 'skipped';

/** A stop that is finished or under way keeps its place. */
export const isSettled = (stop) =>
  isFinished(stop) || stop.status === 'in_progress';

/** Where the truck is: at the stop under way, or the one finished last. */
export function latestStop(stops) {
  const timeOf = (stop) => new Date(stop.finishedAt ?? 0).getTime();
  const reached = stops.filter((stop) => isSettled(stop) && hasPin(stop));
  const times = reached.map(timeOf);

  return (
    reached.findLast((stop) => !isFinished(stop)) ??
    reached[times.lastIndexOf(Math.max(...times))]
  );
}

/** The middle of the places that have a pin, or null if none has. */
export function centreOf(places) {
  const pins = places.filter(hasPin);
  const mean = (axis) =>
    pins.reduce((sum, pin) => sum + pin[axis], 0) / pins.length;

  return pins.length > 0 ? { lat: mean('lat'), lng: mean('lng') } : null;
}

/** The straight-line metres to each place from the last pin before it. */
export function legsTo(places) {
  let here = null;

  return places.map((place) => {
    if (!hasPin(place)) return 0;

    const metres = here ? metresBetween(here, place) : 0;

    here = place;

    return metres;
  });
}

export const pathLength = (places) =>
  legsTo(places).reduce((sum, metres) => sum + metres, 0);

const { compare } = new Intl.Collator('en-US', {
  numeric: true,
  sensitivity: 'base',
});

export const byAddress = (a, b) =>
  compare(a.street ?? '', b.street ?? '') ||
  compare(a.houseNumber ?? '', b.houseNumber ?? '');

export const pinKey = ({ lat, lng }) => `${lat},${lng}`;

/** Items with the same key, as lists, in order of first appearance. */
export function groupsOf(items, keyOf) {
  const groups = new Map();

  for (const item of items) {
    const key = keyOf(item);

    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }

  return [...groups.values()];
}

export const idsOf = (records) => records.map(({ id }) => id);

/** The stops that are not among `others`. */
export function without(stops, others) {
  const ids = new Set(idsOf(others));

  return stops.filter((stop) => !ids.has(stop.id));
}

/** The stops that have these ids, in that order. */
export function arrange(stops, ids) {
  const byId = new Map(stops.map((stop) => [stop.id, stop]));

  return ids.map((id) => byId.get(id));
}

/** The stops with some put at a place in the order, which counts from 1. */
export function placeStops(stops, moved, sequence) {
  const others = without(stops, moved);

  return [
    ...others.slice(0, sequence - 1),
    ...moved,
    ...others.slice(sequence - 1),
  ];
}
