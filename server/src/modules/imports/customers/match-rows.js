import { msg } from '@curbloop/domain/language';
import { searchWords } from '@curbloop/domain/search';

import { Customer } from '../../customers/index.js';
import { Problem } from '../files/problem.js';
import { leaveOut } from './read-rows.js';
import { updateOf } from './updates.js';

/** "Lee, Ann" is "ann lee". */
const nameKey = (name) => searchWords(name).sort().join(' ') || name;

/** At one address, any of these makes two records the same person. */
const identitiesOf = (addressKey, { name, email, phone }) =>
  [nameKey(name), email, phone]
    .filter(Boolean)
    .map((identity) => `${addressKey}|${identity}`);

/** By customer id, the last that any import said of each of their fields. */
async function lastSaid(ctx, customers) {
  const rows = await ctx.sql(
    `SELECT customer_id AS id, said FROM imported_customers
     WHERE company_id = $companyId AND customer_id = ANY($ids)
     ORDER BY created_at`,
    { ids: customers.map(({ id }) => id) },
  );

  return rows.reduce(
    (byId, { id, said }) => byId.set(id, { ...byId.get(id), ...said }),
    new Map(),
  );
}

const isCancelled = ({ service }) => service?.status === 'cancelled';

/** Of someone's two rows, an archived one must not shut out the current one. */
const currentFirst = (entries) =>
  entries.toSorted((one, other) => isCancelled(one) - isCancelled(other));

/** Gives each entry its `outcome`: created, updated, unchanged or leftOut. */
export async function matchRows(ctx, entries) {
  const customers = await Customer.of(ctx).findAll({
    where: { addressKey: entries.flatMap(({ address }) => address?.key ?? []) },
    order: ['createdAt'],
  });

  const said = await lastSaid(ctx, customers);
  const occupied = new Set(
    customers
      .filter(({ status }) => status !== 'cancelled')
      .map(({ addressKey }) => addressKey),
  );
  const known = new Map(
    customers.flatMap((customer) =>
      identitiesOf(customer.addressKey, customer).map((key) => [key, customer]),
    ),
  );
  const rowsSeen = new Map();

  const matched = currentFirst(entries).map((read) => {
    const entry = { ...read, problems: [...read.problems] };

    if (entry.outcome) return entry;

    const identities = identitiesOf(entry.address.key, entry.details);
    const customer = identities.map((key) => known.get(key)).find(Boolean);
    const keys = customer ? [...identities, customer.id] : identities;
    const row = keys.map((key) => rowsSeen.get(key)).find(Boolean);

    if (row) {
      return leaveOut(
        entry,
        new Problem(
          msg('This is the same person and address as row {{row}}.'),
          { row },
        ),
      );
    }

    for (const key of keys) rowsSeen.set(key, entry.row);

    if (customer) return updateOf(entry, customer, said.get(customer.id));

    if (entry.service.status !== 'cancelled') {
      if (occupied.has(entry.address.key)) {
        entry.problems.push(
          new Problem(msg('Another customer has this same address.')),
        );
      }

      occupied.add(entry.address.key);
    }

    return { ...entry, outcome: 'created' };
  });

  return matched.sort((one, other) => one.row - other.row);
}
