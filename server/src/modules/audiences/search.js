import { phoneDigits, searchWords } from '@curbloop/domain/search';

import { likePattern } from '#platform';

import { nameStreet, parseAddress } from '../places/index.js';

const MAX_WORDS = 12;

/** From this length a word is found inside others too, as in "McAllister". */
const LONG_WORD = 4;

const anyOf = (conditions) => `(${conditions.filter(Boolean).join(' OR ')})`;

/** A number with words after it is complete: "30 Oak" is not "302 Oak". */
function patternFor(word, isLast) {
  if (/^\d+$/.test(word)) return isLast ? `% ${word}%` : `% ${word} %`;

  return word.length >= LONG_WORD ? `%${word}%` : `% ${word}%`;
}

function everyWord(text, bind) {
  const words = searchWords(text).slice(0, MAX_WORDS);
  const has = (pattern) => `customers.search_text LIKE ${bind(pattern)}`;

  if (words.length === 0) return 'false';

  const spelledOut = searchWords(nameStreet(words.join(' ')).streetKey);

  const conditions = words.map((word, index) =>
    anyOf([
      has(patternFor(word, index === words.length - 1)),
      spelledOut[index] !== word && has(`% ${spelledOut[index]} %`),
    ]),
  );

  return `(${conditions.join(' AND ')})`;
}

/** The condition for a typed name, address, phone, email or referral code. */
export function searchCondition(text, bind) {
  if (text.includes('@')) {
    return `customers.email LIKE ${bind(likePattern(text.toLowerCase()))}`;
  }

  const digits = phoneDigits(text);
  const { key } = parseAddress(text);

  return anyOf([
    everyWord(text, bind),
    digits && `customers.phone LIKE ${bind(`%${digits}%`)}`,
    key && `customers.address_key = ${bind(key)}`,
  ]);
}
