import BigNumber from 'bignumber.js';

/** No single price, payment or credit is above $100,000. */
export const MAX_CENTS = 10_000_000;

const DOLLARS = /^-?(\d+|\d{1,3}(,\d{3})+)?(\.\d{0,2})?$/;

/** Cents for dollars as people type them ("$1,200.5"), or null. */
export function parseDollars(text) {
  const bare = text.replace(/[\s$]/g, '');

  if (!DOLLARS.test(bare) || !/\d/.test(bare)) return null;

  return new BigNumber(bare.replaceAll(',', '')).times(100).toNumber();
}

/** Cents as plain dollars, for a field or a spreadsheet: "1200.50". */
export const toDollars = (cents) => (cents / 100).toFixed(2);

/** A fraction of an amount, to the nearest cent, with halves going up. */
export const shareOf = (cents, numerator, denominator) =>
  new BigNumber(cents)
    .times(numerator)
    .div(denominator)
    .integerValue(BigNumber.ROUND_HALF_UP)
    .toNumber();
