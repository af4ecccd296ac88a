import {
  lookupPostcode,
  nameStreet,
  nearestPostcodes,
  parseAddress,
  parseHouseNumber,
} from '../../places/index.js';
import {
  areDegrees,
  isFarFromPostcode,
  readCoordinate,
} from '../files/coordinates.js';
import { remembering } from '../files/remembering.js';

const MAX_STREET_LENGTH = 80;

const cell = (value) => String(value ?? '').trim();

/** Spreadsheets drop leading zeros, and databases add ".0". */
function readPostcode(text) {
  const [, zip] = /^(\d{3,5})(?:-?\d{4}|\.0+)?$/.exec(text) ?? [];

  return zip?.padStart(5, '0');
}

function numberAndStreet(record, postcode) {
  if (record.streetLine && !(record.number && record.street)) {
    const parsed = parseAddress(record.streetLine);

    return parsed.problem
      ? parseAddress(`${record.streetLine}, ${postcode}`)
      : parsed;
  }

  const { number, before, street, kind, after } = record;

  return {
    number: parseHouseNumber(cell(number)),
    street: cell(street) && [before, street, kind, after].map(cell).join(' '),
  };
}

/**
 * Gives a function that turns a file's record into an address point, or into
 * the reason for skipping it: `projected`, `incomplete`, `misplaced` or
 * `elsewhere`. With no `postcodes` to keep to, it keeps them all.
 */
export function pointReader(postcodes) {
  const named = remembering(nameStreet);
  const nearby = remembering((_, position) => nearestPostcodes(position));

  function guessPostcode(position, city) {
    const square = `${position.lat.toFixed(2)} ${position.lng.toFixed(2)}`;
    const nearest = nearby(square, position);
    const inTown = (postcode) =>
      lookupPostcode(postcode).city.toLowerCase() === city.toLowerCase();

    return (
      nearest.find((postcode) => inTown(postcode) && postcodes.has(postcode)) ??
      nearest.find(inTown) ??
      nearest[0]
    );
  }

  return (record) => {
    const lat = readCoordinate(record.lat);
    const lng = readCoordinate(record.lng);

    if (!lat || !lng) return 'incomplete';
    if (!areDegrees({ lat, lng })) return 'projected';

    const postcode =
      readPostcode(cell(record.postcode)) ||
      (record.streetLine && parseAddress(record.streetLine).postcode) ||
      guessPostcode({ lat, lng }, cell(record.city));

    if (!postcode) return 'incomplete';
    if (postcodes.size > 0 && !postcodes.has(postcode)) return 'elsewhere';
    if (isFarFromPostcode({ lat, lng }, postcode)) return 'misplaced';

    const { number, street } = numberAndStreet(record, postcode);
    const isReadable =
      number &&
      street &&
      street.length <= MAX_STREET_LENGTH &&
      !/[\0\ufffd\p{Cs}]/u.test(street);

    return isReadable
      ? { number, postcode, lat, lng, ...named(street) }
      : 'incomplete';
  };
}
