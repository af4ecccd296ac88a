import { z } from 'zod';

import { msg } from '../language.js';
import {
  BILLING_MODES,
  BIN_TYPES,
  FREQUENCIES,
  MAX_BINS_OF_A_TYPE,
} from '../plans.js';
import { readPostcodeList } from '../postcode-list.js';
import {
  cents,
  flag,
  id,
  keyOf,
  listQuery,
  optional,
  postcode,
  requiredText,
  text,
  weekday,
  wholeNumber,
} from './fields.js';

const bin = z.object({
  type: keyOf(BIN_TYPES, msg('Choose a kind of bin')),
  count: wholeNumber(0, MAX_BINS_OF_A_TYPE),
});

/** Counts by type, with the zeros left out. */
export const binsInput = z
  .array(bin, msg('Add at least one bin'))
  .refine(
    (bins) => new Set(bins.map(({ type }) => type)).size === bins.length,
    msg('List each kind of bin once'),
  )
  .overwrite((bins) => bins.filter(({ count }) => count > 0))
  .min(1, msg('Add at least one bin'));

export const planInput = z.object({
  name: requiredText(60, msg('Enter a name')),
  frequency: keyOf(FREQUENCIES, msg('Choose how often')),
  billingMode: keyOf(BILLING_MODES).optional(),
  binsIncluded: wholeNumber(0, MAX_BINS_OF_A_TYPE).optional(),
  priceCents: cents,
  extraBinCents: cents.optional(),
  soldOnline: z.boolean().optional(),
  archived: z.boolean().optional(),
});

export const planChanges = planInput.partial();

export const zoneInput = z.object({
  name: requiredText(60, msg('Enter a name')),
  postcodes: z
    .array(postcode, msg('Add at least one ZIP code'))
    .min(1, msg('Add at least one ZIP code'))
    .max(500, msg('A zone holds up to 500 ZIP codes'))
    .overwrite((postcodes) => [...new Set(postcodes)]),
  serviceWeekday: weekday,
  dailyCapacity: optional(wholeNumber(1, 100_000)),
  usualDriverId: optional(id),
  archived: z.boolean().optional(),
});

export const zoneChanges = zoneInput.partial();

/** A zone as it is typed, with its ZIPs as one piece of text. */
export const zoneForm = zoneInput.extend({
  postcodes: text(20_000)
    .transform(readPostcodeList)
    .refine(
      ({ unreadable }) => unreadable.length === 0,
      msg('Each ZIP code needs 5 digits, with any leading zero'),
    )
    .transform(({ postcodes }) => postcodes)
    .pipe(zoneInput.shape.postcodes),
});

export const catalogQuery = listQuery(
  { archived: flag.optional() },
  { limit: 200 },
);
