import { ONE_BIN, zonesFor } from '@curbloop/domain/customers';
import { v7 as newId } from 'uuid';

import { createCustomerLogins } from '../accounts/index.js';
import { openZones } from '../catalog/index.js';
import { announceCustomers } from './announce.js';
import { loginColumns, placeColumns, searchColumns } from './columns.js';
import { Customer } from './models.js';
import { newReferralCodes } from './referral-codes.js';

function toRow(ctx, input, zones, referralCode) {
  const { place, createdAt = ctx.now() } = input;
  const zoneId = input.zoneId ?? zonesFor(zones, place.postcode)[0]?.id;

  const row = {
    ...input,
    ...placeColumns(place, input),
    id: input.id ?? newId(),
    zoneId,
    status: input.status ?? (zoneId ? 'lead' : 'waitlist'),
    statusChangedAt: input.statusChangedAt ?? createdAt,
    bins: input.bins ?? ONE_BIN,
    tags: input.tags ?? [],
    notes: input.notes ?? '',
    hasDog: input.hasDog ?? false,
    taxExempt: input.taxExempt ?? false,
    origin: input.origin ?? 'office',
    referralCode,
    createdAt,
  };

  return Object.assign(row, searchColumns(row));
}

/**
 * Makes customers and their logins, in the order given. Each input has a `name`,
 * a `place` from `geocode`, and any other fields. They start as leads, or on the
 * waitlist where no zone has their ZIP.
 */
export async function createCustomers(ctx, inputs) {
  if (inputs.length === 0) return [];

  const zones = await openZones(ctx);
  const codes = await newReferralCodes(ctx, inputs.length);
  const rows = inputs.map((input, index) =>
    toRow(ctx, input, zones, codes[index]),
  );

  const logins = await createCustomerLogins(
    ctx,
    rows.map((row) => ({
      ...loginColumns(row),
      customerId: row.id,
      language: row.language,
    })),
  );

  const customers = await Customer.of(ctx).createMany(
    rows.map((row, index) => ({ ...row, userId: logins[index].id })),
  );

  await ctx.emit('customers.created', { customers });
  await announceCustomers(ctx, []);

  return customers;
}
