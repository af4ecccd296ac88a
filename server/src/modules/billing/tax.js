import { addUp, linesFor, taxPercentFor } from '@curbloop/domain/billing/bills';

import { defineSettings, notFound } from '#platform';

import { Zone } from '../catalog/index.js';
import { presentLine } from './presenters.js';

export const salesTax = defineSettings('sales-tax', {
  percent: 0,
  zonePercents: {},
});

/** Invoices that exist keep the rate that they were made with. */
export async function changeSalesTax(ctx, { percent, zonePercents }) {
  const rates = Object.entries(zonePercents).filter(([, own]) => own !== null);
  const zones = await Zone.of(ctx).byIds(rates.map(([zoneId]) => zoneId));

  if (!rates.every(([zoneId]) => zones.has(zoneId))) throw notFound();

  await ctx.changed(['sales-tax']);

  return salesTax.change(ctx, {
    percent,
    zonePercents: Object.fromEntries(rates),
  });
}

/** What a visit or a month would be invoiced at. */
export async function quoteFor(ctx, { terms, bins, zoneId, taxExempt }) {
  const lines = linesFor(terms, bins);
  const tax = await salesTax.read(ctx);
  const taxPercent = taxPercentFor(tax, { zoneId, taxExempt });

  return {
    lines: lines.map(presentLine),
    taxPercent,
    ...addUp(lines, taxPercent),
  };
}
