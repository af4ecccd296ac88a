import { streetLength, takeState } from './address-endings.js';
import { lookupPostcode } from './postcodes.js';
import { UNIT_KINDS } from './street-words.js';
import { plainWords, streetKeys, tidyCase } from './streets.js';

const MAX_LENGTH = 300;

const COUNTRY = /[ ,]+(USA?|United States( of America)?)$/i;
const POSTCODE = /(?<![\d#])(\d{5})(?: ?-? ?\d{4})?$/;
const PO_BOX = /(\b(P ?O ?(Box|B)|Post Office Box)|^Box)[ #]*\d+/i;

// 31, 221B, 221-B, 357 1/2, Queens's 37-12 and Wisconsin's N64W23760.
const HOUSE_NUMBER =
  /^(\d{1,7}(?:[ -]\d\/\d|-\d{1,4}|-?[A-Z])?|(?:[NSEW]\d{1,6}){1,2})(?: |$)/i;

const COMMA_AFTER_NUMBER = /^#?(\d+[A-Z]?) ?,? (?=\D)/i;

const UNIT_WORD = [...UNIT_KINDS.keys()].join('|');
const UNIT_NAME = '[A-Z]{0,2}-?\\d[\\w-]*|[A-Z]';
const UNIT_PLACE = 'Rear|Upper|Lower|Upstairs|Downstairs|Basement';
const UNIT = new RegExp(
  `(?:^| )((?:(?:${UNIT_WORD})(?: #?|(?=\\d))|#)(?:${UNIT_NAME})(?= |$)|(?:${UNIT_PLACE})$)`,
  'gi',
);

const commaParts = (text) =>
  text
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);

const unitsIn = (text) => [...text.matchAll(UNIT)].map(([, unit]) => unit);

/** One line, with single spaces, no full stops and no country. */
const clean = (text) =>
  text
    .replace(/ ?½/g, ' 1/2')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[\n\r;]+/g, ',')
    .replace(/\b([A-Z])\.(?=[A-Z]\b)/gi, '$1')
    .replace(/#\s*/g, ' #')
    .replace(/[.\s]+/g, ' ')
    .replace(/^[ ,]+|[ ,]+$/g, '')
    .replace(COUNTRY, '');

/** "221-b" is "221B", and "357-1/2" is "357 1/2". */
const tidyNumber = (number) =>
  number
    .toUpperCase()
    .replace(/[ -](?=[A-Z]$)/, '')
    .replace(/-(?=\d\/)/, ' ');

/** A house number that stands alone, tidied, or null. */
export function parseHouseNumber(text) {
  if (/^[1-9]\d{0,6}$/.test(text)) return text;

  const number = tidyNumber(clean(text.replace(/^0+|\.0+$/g, '')));

  return HOUSE_NUMBER.exec(number)?.[1] ?? null;
}

/** Splits what follows the house number into street, unit, city and state. */
function splitAfterNumber(typedParts, known, guessesTown) {
  const units = typedParts.flatMap(unitsIn);

  // A unit ends the street as a comma would.
  const parts = commaParts(
    typedParts.map((part) => part.replace(UNIT, ',')).join(),
  );

  if (parts.length === 0) return { street: '' };

  const { state, rest } = takeState(parts, known);
  const [first, ...others] = rest;

  if (others.length > 0) {
    const city = /\d/.test(others.at(-1)) ? '' : others.pop();

    return { street: first, units: [...units, ...others], city, state };
  }

  const words = first.split(' ');
  const length = streetLength(words, {
    city: known?.city,
    hasState: Boolean(state),
    guessesTown,
  });

  return {
    street: words.slice(0, length).join(' '),
    units,
    city: words.slice(length).join(' '),
    state,
  };
}

const unitKey = (unit) =>
  plainWords(unit.replace(/(?<=[a-z]{3})(?=\d)/gi, ' '))
    .filter((word) => !UNIT_KINDS.has(word))
    .join('');

const spaced = (...pieces) => pieces.filter(Boolean).join(' ');

/** Adds lines and keys to an address's parts, and the ZIP's town if it has none. */
export function describeAddress({
  number,
  street,
  unit = '',
  postcode,
  ...given
}) {
  const known = lookupPostcode(postcode);
  const city = given.city || known?.city || null;
  const state = given.state ?? known?.state ?? null;

  // Without its comma, "The Cottage" would be read back as part of the street.
  const separator = unit.replace(UNIT, '').trim() ? ',' : '';
  const streetLine = spaced(number, street + separator, unit);
  const keys = streetKeys(street);

  return {
    number,
    street,
    unit: unit || null,
    city,
    state,
    postcode,
    streetLine,
    line: [streetLine, city, spaced(state, postcode)]
      .filter(Boolean)
      .join(', '),
    key: [postcode, keys.streetKey, number, unitKey(unit)].join('|'),
    ...keys,
  };
}

/**
 * Reads one typed line. Gives `{problem}` (`no_postcode`, `po_box` or
 * `no_street`), or the parts, the tidied `line`, and a `key` that is the same
 * for every spelling of one home. Turn off `guessesTown` for a field that asks
 * only for the street, so that the end of "3 Park Place Commons" stays in it.
 */
export function parseAddress(text, { guessesTown } = {}) {
  const cleaned = clean(text.slice(0, MAX_LENGTH));
  const withoutBox = cleaned.replace(PO_BOX, ',');
  const ending = POSTCODE.exec(withoutBox);
  const postcode = ending?.[1] ?? null;

  const parts = commaParts(
    withoutBox.slice(0, ending?.index).replace(COMMA_AFTER_NUMBER, '$1 '),
  );

  const start = parts.findIndex((part) => HOUSE_NUMBER.test(part));

  if (start < 0 && PO_BOX.test(cleaned)) return { problem: 'po_box', postcode };
  if (!postcode) return { problem: 'no_postcode', postcode };
  if (start < 0) return { problem: 'no_street', postcode };

  const known = lookupPostcode(postcode);
  const [numbered, typedNumber] = HOUSE_NUMBER.exec(parts[start]);

  // Ahead of the number, a unit is kept and a business's name is not.
  const typed = splitAfterNumber(
    [
      parts[start].slice(numbered.length),
      ...parts.slice(0, start).flatMap(unitsIn),
      ...parts.slice(start + 1),
    ],
    known,
    guessesTown,
  );

  if (!/\p{L}/u.test(typed.street)) return { problem: 'no_street', postcode };

  return describeAddress({
    number: tidyNumber(typedNumber),
    street: tidyCase(typed.street),
    unit: tidyCase(typed.units.join(' ')),
    city: tidyCase(typed.city),
    state: typed.state,
    postcode,
  });
}
