/** The arithmetic behind the dashboard. */
import { shareOf } from './money.js';
import { FREQUENCIES } from './plans.js';

const MONTHS_A_YEAR = 12;
const ROUND_STEPS = [1, 2, 3, 4, 5, 6, 8, 10, 15];

const chargesPerYear = ({ frequency, billingMode }) =>
  billingMode === 'monthly'
    ? MONTHS_A_YEAR
    : FREQUENCIES[frequency].visitsPerYear;

/** Takes recurring `{frequency, billingMode, cents}`, and rounds only once. */
export function monthlyRecurringCents(prices) {
  const yearlyCents = prices.reduce(
    (sum, price) => sum + price.cents * chargesPerYear(price),
    0,
  );

  return shareOf(yearlyCents, 1, MONTHS_A_YEAR);
}

/** A rate that is 0 where there is nothing to divide by. */
export const rateOf = (part, whole) => (whole > 0 ? part / whole : 0);

/** Evenly spaced round dollar amounts, in cents, from 0 to `cents` or above. */
export function moneyScale(cents, sections) {
  const dollars = Math.max(cents / 100 / sections, 10);
  const magnitude = 10 ** Math.floor(Math.log10(dollars / 1.5));
  const step = ROUND_STEPS.find((round) => round * magnitude >= dollars);

  return Array.from(
    { length: sections + 1 },
    (_, index) => index * step * magnitude * 100,
  );
}
