import { isDeepStrictEqual } from 'node:util';

import pick from 'lodash/pick.js';

import { updateCustomerLogins } from '../accounts/index.js';
import { readdressTexts } from '../notifications/index.js';
import { recordActivity } from './activity.js';
import { announceCustomers } from './announce.js';
import { describeChanges } from './change-activity.js';
import { loginColumns, searchColumns } from './columns.js';
import { Customer } from './models.js';
import { improvePins } from './pins.js';

const FIELDS = [
  'name',
  'email',
  'phone',
  'tags',
  'notes',
  'placementNote',
  'gateCode',
  'referredBy',
  'sortName',
  'searchText',
];

/** Sets what differs on the record, and gives what those fields were. */
function apply({ customer, changes }) {
  const before = {};

  for (const field of FIELDS) {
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

  return pick(customer.get(), ['id', ...FIELDS]);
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

  await Customer.of(ctx).updateEach(
    made.map(({ customer }) => toRecord(customer)),
  );

  await updateCustomerLogins(
    ctx,
    made.map(({ customer }) => ({
      ...loginColumns(customer),
      userId: customer.userId,
    })),
  );

  await readdressTexts(
    ctx,
    made
      .filter(({ before }) => 'phone' in before)
      .map(({ customer }) => customer),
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
