import { countExtraBins } from '../plans.js';
import { shareOf } from '../money.js';

export const sumCents = (items) =>
  items.reduce((total, { cents }) => total + cents, 0);

export const lineOf = (kind, name, unitCents, quantity = 1) => ({
  kind,
  name,
  quantity,
  unitCents,
  cents: unitCents * quantity,
});

/** A visit or a month on a plan's or a subscription's terms. */
export function linesFor(terms, bins) {
  const extraBins = countExtraBins(terms, bins);
  const extra = lineOf('extra_bins', null, terms.extraBinCents, extraBins);

  return [
    lineOf('plan', terms.planName ?? terms.name, terms.priceCents),
    ...(extra.cents > 0 ? [extra] : []),
  ];
}

/** The same for a price that is fixed: one line, where the terms now differ. */
export function linesTotalling(cents, terms, bins) {
  const lines = linesFor(terms, bins);

  return sumCents(lines) === cents
    ? lines
    : [lineOf('plan', lines[0].name, cents)];
}

/** A zone's own rate comes before the company's. */
export const taxPercentFor = (tax, { zoneId, taxExempt }) =>
  taxExempt ? 0 : (tax.zonePercents[zoneId] ?? tax.percent);

/** Tax is rounded once, on the sum of the lines. */
export function addUp(lines, taxPercent) {
  const subtotalCents = sumCents(lines);
  const taxCents = shareOf(subtotalCents, taxPercent, 100);

  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}
