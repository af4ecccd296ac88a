import { metresBetween } from '@curbloop/domain/places/distance';

import { lookupPostcode } from '../../places/index.js';

/** Further than this from its ZIP's centre, a point is a slip or swapped. */
const MAX_FROM_CENTRE_M = 150_000;

/** A number with a decimal point or comma, or NaN. */
export function readCoordinate(cell) {
  const text = String(cell ?? '')
    .trim()
    .replace(',', '.')
    .replace('−', '-');

  return text ? Number(text) : NaN;
}

export const areDegrees = ({ lat, lng }) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

export function isFarFromPostcode(point, postcode) {
  const centre = lookupPostcode(postcode);

  return centre !== null && metresBetween(centre, point) > MAX_FROM_CENTRE_M;
}
