import { z } from 'zod';

import { BY_HAND } from '../billing/ledger.js';
import { INVOICE_STATUSES } from '../billing/words.js';
import { msg } from '../language.js';
import {
  date,
  id,
  listQuery,
  optional,
  positiveCents,
  requiredText,
  text,
} from './fields.js';

const MAX_ZONE_RATES = 500;

const dates = { from: optional(date), to: optional(date) };

const invoiceFilters = {
  ...dates,
  customerId: id.optional(),
  jobId: id.optional(),
  status: z.enum([...Object.keys(INVOICE_STATUSES), 'unpaid']).optional(),
  q: text(200).optional(),
};

export const invoiceQuery = listQuery(invoiceFilters);

export const invoiceTotalsQuery = z.object(invoiceFilters);

export const dateRange = z
  .object(dates)
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: msg("The last day can't be before the first"),
  });

export const oneOffChargeInput = z.object({
  customerId: z.guid(msg('Choose a customer')),
  description: requiredText(120, msg('Say what the charge is for')),
  cents: positiveCents,
  taxable: z.boolean().default(true),
});

export const paymentInput = z.object({
  method: z.enum(BY_HAND, msg('Choose cash or check')),
  cents: positiveCents,
  note: optional(text(120)),
});

export const reasonInput = z.object({ reason: optional(text(200)) });

export const refundInput = reasonInput.extend({ cents: positiveCents });

export const creditInput = z.object({
  cents: positiveCents,
  reason: requiredText(200, msg('Say why, for the customer and the books')),
});

export const cardSetupInput = z.object({
  returnPath: text(1000).startsWith('/').default('/wallet'),
});

export const cardInput = z.object({ cardSetupId: id });

const NOT_A_RATE = msg('Enter a rate from 0 to 30');

const taxPercent = z.number(NOT_A_RATE).min(0, NOT_A_RATE).max(30, NOT_A_RATE);

/** A zone whose rate is null, or missing, has the company's. */
export const taxInput = z.object({
  percent: taxPercent,
  zonePercents: z
    .record(id, taxPercent.nullable())
    .refine((rates) => Object.keys(rates).length <= MAX_ZONE_RATES)
    .default({}),
});
