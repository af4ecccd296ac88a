/** Finds where the street ends and the town and state begin. */
import { stateCode } from './postcodes.js';
import {
  DIRECTIONS,
  FULL_WORDS,
  LANDSCAPE_KINDS,
  STREET_KINDS,
} from './street-words.js';
import { fullWord, plainWords } from './streets.js';

const plain = (word) => plainWords(word).join('');
const spelledOut = (text) => plainWords(text).map(fullWord).join(' ');

/** How many of the words are the street, where no comma says so. */
export function streetLength(words, { city, hasState, guessesTown = true }) {
  const town = city && spelledOut(city);
  const keys = words.map(plain);
  const isDirection = (index) => DIRECTIONS.has(keys[index]);
  const isNumber = (index) => /^\d+[A-Z]?$/.test(keys[index] ?? '');

  const townStart = words.findIndex(
    (_, index) =>
      index > 0 && spelledOut(words.slice(index).join(' ')) === town,
  );

  if (townStart > 0) return townStart;
  if (!guessesTown && !hasState) return words.length;
  if (isDirection(0) && isNumber(1) && isDirection(2)) return 3;

  const endsName = (key, index) =>
    index > 0 &&
    (STREET_KINDS.has(key) || (isNumber(index) && !isDirection(index - 1))) &&
    !(key === 'ST' && STREET_KINDS.has(keys[index + 2]));

  // Someone who types the state has typed a town before it.
  const mayEndName = (key, index) =>
    hasState && index > 0 && LANDSCAPE_KINDS.has(key);

  let length =
    keys.findIndex(endsName) + 1 ||
    keys.slice(0, -1).findLastIndex(mayEndName) + 1 ||
    words.length;

  const continuesStreet = (index) =>
    (STREET_KINDS.has(keys[index]) &&
      (keys[index] !== 'ST' || index === words.length - 1)) ||
    isNumber(index) ||
    keys[index].length === 1 ||
    (isDirection(index) &&
      (keys[index].length === 2 || index === words.length - 1));

  while (length < words.length && continuesStreet(length)) length += 1;

  return length;
}

/** Takes the state off the end of the parts, if it is there. */
export function takeState(parts, known) {
  const words = parts.at(-1).split(' ');
  const isStreetPart = parts.length === 1;

  for (const count of [3, 2, 1]) {
    const before = words.slice(0, -count);
    const typed = words.slice(-count).join(' ');
    const standsAlone = before.length === 0 && /^[A-Z]{2}$/.test(typed);
    const state = standsAlone ? typed : stateCode(typed);

    if (!state || (isStreetPart && before.length === 0)) continue;

    // "Washington" may be the town, and "Ct" or "NE" the end of the street.
    const isName = typed.length > 2;
    const isTown = isName && known && state !== known.state;
    const endsStreet =
      isStreetPart &&
      FULL_WORDS.has(plain(typed)) &&
      (known?.state !== state ||
        streetLength(words, { hasState: true }) === words.length);

    if (isTown || endsStreet) continue;

    const rest = [...parts.slice(0, -1), before.join(' ')].filter(Boolean);

    return { state, rest };
  }

  return { state: null, rest: parts };
}
