import { metresBetween } from '@curbloop/domain/places/distance';
import { interpolate } from '@curbloop/domain/places/interpolate';

import { lookupPostcode } from './postcodes.js';
import { couldBeSameStreet } from './streets.js';

const NEIGHBOURING_POSTCODE_M = 8000;

const pinAt = ({ lat, lng }, source) => ({ lat, lng, source });

/** The homes of the street that was typed, or of the only one it can mean. */
function homesOnStreet(address, points) {
  const exact = points.filter((point) => point.streetKey === address.streetKey);

  if (exact.length > 0) return exact;

  const similar = [...new Set(points.map((point) => point.streetKey))].filter(
    (streetKey) => couldBeSameStreet(streetKey, address.streetKey),
  );

  return similar.length === 1
    ? points.filter((point) => point.streetKey === similar[0])
    : [];
}

/** Counties list a half of a duplex as "221B", or the whole as "221". */
function findHome({ number, unit }, homes) {
  const letter = /\b[A-Z]$/i.exec(unit ?? '')?.[0].toUpperCase() ?? '';

  return [number + letter, number, number.replace(/(?<=\d)[A-Z]$/, '')]
    .map((spelling) => homes.find((home) => home.number === spelling))
    .find(Boolean);
}

/** People, and county files, mix up the ZIPs of one town. */
function findInSameTown(address, points, centre) {
  const matches = points.filter(
    (point) =>
      point.number === address.number &&
      point.streetKey === address.streetKey &&
      lookupPostcode(point.postcode)?.city === centre.city &&
      metresBetween(point, centre) <= NEIGHBOURING_POSTCODE_M,
  );

  return matches.length === 1 ? matches[0] : null;
}

/**
 * The best pin for a parsed address, given the address points that share its
 * street's stem. Null where not even its ZIP is known.
 */
export function matchAddress(address, points) {
  const centre = lookupPostcode(address.postcode);
  const homes = homesOnStreet(
    address,
    points.filter((point) => point.postcode === address.postcode),
  );

  const home =
    findHome(address, homes) ??
    (centre && findInSameTown(address, points, centre));

  if (home) return pinAt(home, 'address_point');

  const estimate = interpolate(address.number, homes);

  if (estimate) return pinAt(estimate, 'interpolated');

  return centre && pinAt(centre, 'postcode');
}
