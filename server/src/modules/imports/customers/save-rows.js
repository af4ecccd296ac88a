import chunk from 'lodash/chunk.js';

import { refreshStatistics, t } from '#platform';

import { bringAccountsForward } from '../../billing/index.js';
import {
  changeCustomers,
  createCustomers,
  spellAsKnown,
} from '../../customers/index.js';
import { recordConsents } from '../../notifications/index.js';
import { geocodeMany } from '../../places/index.js';
import { startSubscriptions } from '../../schedule/index.js';
import { ImportedCustomer } from './models.js';
import { saidBy } from './updates.js';

const BATCH_SIZE = 500;

/** "vip" and "VIP" become one tag, spelled as the company already has it. */
async function tagSpeller(ctx, entries) {
  const tags = [...new Set(entries.flatMap(({ details }) => details.tags))];
  const known = await spellAsKnown(ctx, tags.reverse());
  const spellings = new Map(known.map((tag) => [tag.toLowerCase(), tag]));

  return (fields) => ({
    ...fields,
    tags: fields.tags?.map((tag) => spellings.get(tag.toLowerCase()) ?? tag),
  });
}

async function create(ctx, entries, respell) {
  const places = await geocodeMany(
    ctx,
    entries.map(({ address }) => address),
  );

  const customers = await createCustomers(
    ctx,
    entries.map(({ details, service: { status, bins, zoneId } }, index) => ({
      ...respell(details),
      place: places[index],
      origin: 'import',
      status,
      bins,
      zoneId,
    })),
  );

  return entries.map((entry, index) => ({
    ...entry,
    customer: customers[index],
    replaced: {},
  }));
}

async function update(ctx, entries, respell) {
  const updated = entries.map((entry) => {
    const { lat, lng, ...details } = entry.changes;
    const replaced = Object.keys(details).map((field) => [
      field,
      entry.customer[field],
    ]);

    return {
      ...entry,
      changes: respell(entry.changes),
      replaced: Object.fromEntries(replaced),
    };
  });

  if (updated.length > 0) await changeCustomers(ctx, updated);

  return updated;
}

const opensAccount = ({ service, account }) =>
  Boolean(service.terms) || Object.values(account).some(Boolean);

async function openAccounts(ctx, entries, goLiveDate) {
  await startSubscriptions(
    ctx,
    entries
      .filter(({ service }) => service.terms)
      .map(({ customer, service }) => ({
        ...service.terms,
        customer,
        goLiveDate,
      })),
    { origin: 'import' },
  );

  const accounts = entries.map(({ customer, account }) => ({
    ...account,
    customer,
  }));

  await bringAccountsForward(ctx, accounts, { goLiveDate });

  await recordConsents(
    ctx,
    accounts
      .filter(({ smsConsent }) => smsConsent)
      .map(({ customer }) => ({
        customer,
        granted: true,
        source: 'import',
        wording: t('An imported file says that they agreed to texts.'),
      })),
  );
}

/** Creates and updates the entries' customers, and sends nothing to anyone. */
export async function saveRows(ctx, record, entries, report) {
  const respell = await tagSpeller(ctx, entries);
  let savedCount = 0;

  for (const batch of chunk(entries, BATCH_SIZE)) {
    const those = (outcome) =>
      batch.filter((entry) => entry.outcome === outcome);

    const saved = [
      ...(await create(ctx, those('created'), respell)),
      ...(await update(ctx, those('updated'), respell)),
    ];

    await openAccounts(ctx, saved, record.goLiveDate);

    await ImportedCustomer.of(ctx).createMany(
      saved.map((entry) => ({
        importId: record.id,
        customerId: entry.customer.id,
        isNew: entry.outcome === 'created',
        openedAccount: opensAccount(entry),
        said: saidBy(entry),
        replaced: entry.replaced,
      })),
    );

    if (savedCount === 0) await refreshStatistics(ctx);

    savedCount += batch.length;
    report(savedCount / entries.length);
  }
}
