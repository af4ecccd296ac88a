import { isDeepStrictEqual } from 'node:util';

import { updateCustomerLogins } from '../accounts/index.js';
import { recordActivity } from './activity.js';
import { announceCustomers } from './announce.js';
import { describeChanges } from './change-activity.js';
import { loginColumns, searchColumns } from './columns.js';
import { improvePins } from './pins.js';

const COLUMNS = {
  name: 'name',
  email: 'email',
  phone: 'phone',
  tags: 'tags',
  notes: 'notes',
  placementNote: 'placement_note',
  gateCode: 'gate_code',
  referredBy: 'referred_by',
  sortName: 'sort_name',
  searchText: 'search_text',
};

/** Sets what differs on the record, and gives what those fields were. */
function apply({ customer, changes }) {
  const before = {};

  for (const field of Object.keys(COLUMNS)) {
    const value = changes[field];

    if (value !== undefined && !isDeepStrictEqual(value, customer[field])) {
      before[field] = customer[field];
      customer.set(field, value, { raw: true });
    }
  }

  return { customer, before };
}

function toRecord(customer) {
  customer.set(searchColumns(customer), { raw: true });

  return Object.fromEntries([
    ['id', customer.id],
    ...Object.entries(COLUMNS).map(([field, column]) => [
      column,
      customer[field],
    ]),
  ]);
}

/**
 * Edits many customers' contact details, tags, notes, referrers and pins at
 * once, from `{customer, changes}`. Addresses and bins need `changeCustomer`.
 */
export async function changeCustomers(ctx, edits) {
  const made = edits
    .filter(({ customer }) => !customer.erasedAt)
    .map(apply)
    .filter(({ before }) => Object.keys(before).length > 0);

  await ctx.sql(
    `UPDATE customers
     SET ${Object.values(COLUMNS).map((column) => `${column} = edit.${column}`)}
     FROM json_populate_recordset(NULL::customers, $records) AS edit
     WHERE customers.company_id = $companyId AND customers.id = edit.id`,
    { records: JSON.stringify(made.map(({ customer }) => toRecord(customer))) },
  );

  await updateCustomerLogins(
    ctx,
    made.map(({ customer }) => ({
      ...loginColumns(customer),
      userId: customer.userId,
    })),
  );

  await recordActivity(
    ctx,
    made.flatMap(({ customer, before }) => describeChanges(customer, before)),
  );

  await improvePins(
    ctx,
    edits
      .filter(({ changes }) => changes.lat != null)
      .map(({ customer, changes: { lat, lng } }) => ({
        customer,
        offer: { lat, lng, source: 'manual' },
      })),
  );

  await announceCustomers(
    ctx,
    made.map(({ customer }) => customer.id),
  );
}
