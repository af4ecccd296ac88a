/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** "José O'Neil-Díaz" is `jose`, `oneil` and `diaz`. */
export const searchWords = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘`ʼ]/gu, '')
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter])
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

/** The digits of all or part of a phone number, or null for other text. */
export function phoneDigits(text) {
  const bare = text.replace(/[\s().\p{Pd}\p{Cf}]/gu, '');

  if (!/^\+?\d{3,11}$/.test(bare)) return null;

  return bare.replace('+', '');
}
