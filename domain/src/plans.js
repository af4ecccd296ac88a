import { msg } from './language.js';

export const FREQUENCIES = {
  weekly: { label: msg('Weekly'), visitsPerYear: 52 },
  biweekly: { label: msg('Every 2 weeks'), visitsPerYear: 26 },
  every_4_weeks: { label: msg('Every 4 weeks'), visitsPerYear: 13 },
  monthly: { label: msg('Monthly'), visitsPerYear: 12 },
  every_8_weeks: { label: msg('Every 8 weeks'), visitsPerYear: 6.5 },
  quarterly: { label: msg('Every 3 months'), visitsPerYear: 4 },
  one_time: { label: msg('One time'), visitsPerYear: 0 },
};

export const BILLING_MODES = {
  per_visit: { label: msg('Charged after each visit'), unit: msg('a visit') },
  monthly: { label: msg('Charged monthly, ahead'), unit: msg('a month') },
};

export const BIN_TYPES = {
  trash: { label: msg('Trash'), counted: msg('{{number}} trash') },
  recycling: { label: msg('Recycling'), counted: msg('{{number}} recycling') },
  yard: { label: msg('Yard waste'), counted: msg('{{number}} yard') },
};

export const MAX_BINS_OF_A_TYPE = 200;

export const countBins = (bins) =>
  bins.reduce((total, bin) => total + bin.count, 0);

/** "1 trash, 1 recycling" */
export const describeBins = (bins, t) =>
  bins
    .map(({ type, count }) => t(BIN_TYPES[type].counted, { number: count }))
    .join(', ');

/** The terms are a plan's, or those that a subscription was agreed on. */
export const countExtraBins = (terms, bins) =>
  Math.max(0, countBins(bins) - terms.binsIncluded);

/** The price before tax, of a visit or a month as the terms are billed. */
export const priceFor = (terms, bins) =>
  terms.priceCents + terms.extraBinCents * countExtraBins(terms, bins);
