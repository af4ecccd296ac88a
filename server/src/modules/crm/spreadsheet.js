import { CUSTOMER_STATUSES, isServed } from '@curbloop/domain/customers';
import { dateIn } from '@curbloop/domain/dates';
import { createFormat } from '@curbloop/domain/format';
import { toDollars } from '@curbloop/domain/money';
import chunk from 'lodash/chunk.js';

import { streamCsv } from '#platform';

import { Zone } from '../catalog/index.js';
import { Customer } from '../customers/index.js';
import { subscriptionsOf } from '../schedule/index.js';

/** Larger batches outlive quick garbage collection, and swell the process. */
const BATCH_SIZE = 200;

const english = createFormat('en');

const binsOf = (type) => (customer) =>
  customer.bins.find((bin) => bin.type === type)?.count ?? 0;

/** In English whoever asks, so that the file can be imported again. */
const COLUMNS = {
  Name: (customer) => customer.name,
  Email: (customer) => customer.email,
  Phone: (customer) => customer.phone && english.phone(customer.phone),
  Street: (customer) => customer.streetLine,
  City: (customer) => customer.city,
  State: (customer) => customer.state,
  ZIP: (customer) => customer.postcode,
  Status: (customer) => CUSTOMER_STATUSES[customer.status].label,
  Plan: ({ terms }) => terms?.planName,
  Price: ({ terms }) => terms && toDollars(terms.totalCents),
  'Next visit': ({ terms }) => terms?.nextVisit,
  Zone: ({ zone }) => zone?.name,
  'Trash day': ({ zone }) => zone && english.weekday(zone.serviceWeekday),
  'Trash bins': binsOf('trash'),
  'Recycling bins': binsOf('recycling'),
  'Yard bins': binsOf('yard'),
  Tags: (customer) => customer.tags.join(', '),
  Notes: (customer) => customer.notes,
  'Referral code': (customer) => customer.referralCode,
  Added: (customer) => customer.addedOn,
};

async function* rowsInBatches(ctx, ids) {
  const zones = await Zone.of(ctx).findAll({ raw: true });

  for (const batch of chunk(ids, BATCH_SIZE)) {
    const subscriptions = await subscriptionsOf(ctx, batch);
    const found = await Customer.of(ctx).byIds(batch, { raw: true });
    const customers = batch.flatMap((id) => found.get(id) ?? []);

    yield customers.map((customer) => ({
      ...customer,
      terms: isServed(customer) ? subscriptions.get(customer.id) : null,
      zone: zones.find(({ id }) => id === customer.zoneId),
      addedOn: dateIn(customer.createdAt, ctx.company.timeZone),
    }));
  }
}

/** These customers as a stream of CSV, read a batch at a time. */
export const customerSpreadsheet = (ctx, ids) =>
  streamCsv(Object.entries(COLUMNS), rowsInBatches(ctx, ids), {
    record_delimiter: 'windows',
  });
