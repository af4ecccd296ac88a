import { shareOf } from '../money.js';
import { FREQUENCIES, priceFor } from '../plans.js';

/** What a regular visit is charged, under the price in force on its day. */
export function visitPrice(subscription, bins, { date, madeFor }) {
  const { billingMode, prepaidUntil, comingPrice } = subscription;

  if (billingMode === 'monthly') return 0;
  if (prepaidUntil && madeFor < prepaidUntil) return 0;

  const newPrice = comingPrice && date >= comingPrice.date ? comingPrice : {};

  return priceFor({ ...subscription, ...newPrice }, bins);
}

/** An extra visit costs one visit's share, also on a plan billed by the month. */
export const extraVisitPrice = ({ billingMode, frequency, totalCents }) =>
  billingMode === 'monthly'
    ? shareOf(totalCents, 12, FREQUENCIES[frequency].visitsPerYear)
    : totalCents;
