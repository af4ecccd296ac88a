import {
  DIRECTIONS,
  FULL_WORDS,
  LANDSCAPE_KINDS,
  STREET_KINDS,
} from './street-words.js';

const isKind = (word) => STREET_KINDS.has(word) || LANDSCAPE_KINDS.has(word);

/** Capitals without accents or punctuation: "O'Neil N.E." is ONEIL, NE. */
export const plainWords = (text) =>
  text
    .normalize('NFKD')
    .replace(/\b([NS])\.\s?([EW])\b/gi, '$1$2')
    .replace(/[\p{M}'’]/gu, '')
    .toUpperCase()
    .match(/[\p{L}\d]+/gu) ?? [];

export const fullWord = (word) =>
  FULL_WORDS.get(word) ?? word.replace(/^(\d+)(ST|ND|RD|TH)$/, '$1');

/** "St" is a saint where nothing but a direction comes before it. */
const isSaint = (words, index) =>
  words[index] === 'ST' &&
  words.slice(0, index).every((word) => DIRECTIONS.has(word)) &&
  words.slice(index + 1).some((word) => !DIRECTIONS.has(word));

/**
 * What every spelling of a street has in common. `streetKey` is the whole of
 * it ("NORTH MAIN STREET"), and `streetStem` leaves out the direction, kind
 * and spaces, which people forget or add ("MAIN").
 */
export function streetKeys(street) {
  const typed = plainWords(street);
  const words = typed.map((word, index) =>
    isSaint(typed, index) ? 'SAINT' : fullWord(word),
  );

  const name = words.filter((word) => !DIRECTIONS.has(word));

  if (name.length > 1 && isKind(name.at(-1))) name.pop();

  // In "E St" and "East St" the direction is the name, and they differ.
  if (DIRECTIONS.has(typed[0]) && name.every((w) => STREET_KINDS.has(w))) {
    return {
      streetKey: [typed[0], ...words.slice(1)].join(' '),
      streetStem: typed[0],
    };
  }

  return { streetKey: words.join(' '), streetStem: name.join('') };
}

function qualifiers(streetKey) {
  const words = streetKey.split(' ');
  const name = words.filter((word) => !DIRECTIONS.has(word));

  return {
    direction: words.filter((word) => DIRECTIONS.has(word)).join(''),
    kind: name.length > 1 && isKind(name.at(-1)) ? name.at(-1) : '',
  };
}

/** Whether two keys with one stem differ only in what one of them leaves out. */
export function couldBeSameStreet(oneKey, otherKey) {
  const one = qualifiers(oneKey);
  const other = qualifiers(otherKey);

  return ['direction', 'kind'].every(
    (part) => !one[part] || !other[part] || one[part] === other[part],
  );
}

const STAYS_IN_CAPITALS = /^([NS][EW]|US|SR|CR|FM|\d+[A-Z])$/;

function capitalize(word, offset, text) {
  const namesHighway =
    word.length === 2 && /^ (ROUTE|RTE?|HWY) /.test(text.slice(offset + 2));

  return STAYS_IN_CAPITALS.test(word) || namesHighway
    ? word
    : word[0] + word.slice(1).toLowerCase();
}

/** Text typed all in one case gets capitals. "McKain Rd" is left alone. */
export function tidyCase(text) {
  const capitals = text.toUpperCase();

  if (text !== capitals && text !== text.toLowerCase()) return text;

  return capitals.replace(/[\p{L}\d'’]+/gu, capitalize);
}

/** A street's name as it is shown, with its keys. */
export const nameStreet = (text) => ({
  street: tidyCase(text.trim().replace(/\s+/g, ' ')),
  ...streetKeys(text),
});
