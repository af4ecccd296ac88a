/**
 * A pin is `{lat, lng, source}`: where a home is, and how we know. A home in a
 * ZIP that the postcode data lacks has no pin, which is null.
 */
import { msg } from '../language.js';
import { metresBetween } from './distance.js';

/** Best first. `manual` is placed by a person, or given with the record. */
export const PIN_SOURCES = [
  'manual',
  'address_point',
  'driver_gps',
  'customer_gps',
  'interpolated',
  'postcode',
];

export const PIN_SOURCE_LABELS = {
  manual: msg('Placed by hand'),
  address_point: msg('From the address file'),
  driver_gps: msg("From the driver's location"),
  customer_gps: msg("From the customer's location"),
  interpolated: msg('Estimated from neighbors'),
  postcode: msg('Middle of the ZIP code'),
};

export const EXACT_SOURCES = PIN_SOURCES.slice(0, -2);

/** True too for a home with no pin. */
export const isApproximate = (source) => !EXACT_SOURCES.includes(source);

/** About the width of two lots. */
const MAX_GPS_ERROR_M = 35;

const NEAR_ITS_NEIGHBOURS_M = 500;
const WITHIN_ITS_POSTCODE_M = 20_000;

/**
 * A worse source never replaces a better one. A newer pin of the same source
 * does, except a driver's: it would wander with the truck at every visit.
 */
export function mayReplace(currentSource, newSource) {
  if (!currentSource) return true;
  if (currentSource === newSource) return newSource !== 'driver_gps';

  return PIN_SOURCES.indexOf(newSource) < PIN_SOURCES.indexOf(currentSource);
}

/** Whether a fix `{lat, lng, accuracy}` is sharp, and could be at this home. */
export function isUsableFix(fix, pin) {
  if (fix.accuracy == null || fix.accuracy < 0) return false;
  if (fix.accuracy > MAX_GPS_ERROR_M) return false;
  if (!pin) return true;

  const reach =
    pin.source === 'interpolated'
      ? NEAR_ITS_NEIGHBOURS_M
      : WITHIN_ITS_POSTCODE_M;

  return metresBetween(fix, pin) <= reach;
}

/**
 * The one test for changing a home's pin. An offer from GPS also carries its
 * `accuracy`, in metres.
 */
export const improvesPin = (pin, offer) =>
  mayReplace(pin?.source, offer.source) &&
  (!offer.source.endsWith('_gps') || isUsableFix(offer, pin));
