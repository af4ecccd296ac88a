/** The referral and gift codes that people read out, type and paste. */

// Without 0, O, 1, I and L, which are misread for each other.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const CODE_IN_LINK = /[?&](?:code|gift|ref)=([\w-]+)/i;

/** `randomBelow(n)` gives a whole number from 0 up to, but not, n. */
export const drawCode = (length, randomBelow) =>
  Array.from({ length }, () => ALPHABET[randomBelow(ALPHABET.length)]).join('');

/** A code as it is stored, from any case, spacing or dashes, or from its link. */
export const cleanCode = (typed) =>
  (CODE_IN_LINK.exec(typed)?.[1] ?? typed)
    .normalize('NFKC')
    .replace(/[\s\p{P}\p{Cf}]/gu, '')
    .toUpperCase();
