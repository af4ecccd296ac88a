import { MAX_CARDS, statusOf } from '@curbloop/domain/campaigns/postcards';
import { subDays } from 'date-fns/subDays';

import { customerFilterSql } from '../../audiences/index.js';
import { openZones } from '../../catalog/index.js';
import { homesNear } from '../../places/index.js';
import { requireFilterRecords } from '../checks.js';

const MAILED_DAYS = 90;

export const townLineOf = ({ city, state, postcode }) =>
  [city, state, postcode].filter(Boolean).join(' ');

/** One card for each home, to whoever there was added last. */
function customersIn(ctx, filter, limit) {
  const { where, values } = customerFilterSql(ctx, filter);

  return ctx.sql(
    `SELECT DISTINCT ON (address_key) id AS "customerId", name,
       address_key AS key, street_line AS "streetLine", city, state, postcode
     FROM customers WHERE ${where}
     ORDER BY address_key, created_at DESC LIMIT $limit`,
    { ...values, limit },
  );
}

/** An address key ends with the unit, which address files leave out. */
const buildingOf = (key) => key.slice(0, key.lastIndexOf('|'));

/** Nearest first, and only homes that could sign up today. */
async function neighborsOf(ctx, filter, metres, limit) {
  const { where, values } = customerFilterSql(ctx, filter);

  // The middle of a ZIP code says nothing of who lives next door.
  const centres = await ctx.sql(
    `SELECT lat, lng FROM customers WHERE ${where} AND pin_source <> 'postcode'`,
    values,
  );
  const known = await ctx.sql(
    `SELECT address_key AS key FROM customers
     WHERE company_id = $companyId AND erased_at IS NULL`,
  );
  const zones = await openZones(ctx);

  const taken = new Set(known.map(({ key }) => buildingOf(key)));
  const homes = await homesNear(ctx, centres, {
    metres,
    postcodes: zones.flatMap(({ postcodes }) => postcodes),
    limit: limit + taken.size,
  });

  return homes.filter(({ key }) => !taken.has(buildingOf(key)));
}

async function recentlyMailed(ctx) {
  const rows = await ctx.sql(
    `SELECT DISTINCT street_line || ', ' || town_line AS address
     FROM postcard_recipients
     WHERE company_id = $companyId AND batch_id IN (
       SELECT id FROM postcard_batches
       WHERE company_id = $companyId AND created_at > $since)`,
    { since: subDays(ctx.now(), MAILED_DAYS) },
  );

  return rows.map(({ address }) => address);
}

/** The `homes` that a `batchInput` reaches, and whether its limit left any out. */
export async function findHomes(ctx, input) {
  const { audience, filter, metres, maxCards, skipMailed } = input;
  const most = maxCards ?? MAX_CARDS;
  const chosen = { ...filter, status: statusOf(audience) };

  await requireFilterRecords(ctx, filter);

  const mailed = new Set(skipMailed ? await recentlyMailed(ctx) : []);
  const limit = most + 1 + mailed.size;

  const found =
    audience === 'neighbors'
      ? await neighborsOf(ctx, chosen, metres, limit)
      : await customersIn(ctx, chosen, limit);
  const homes = found.filter(
    (home) => !mailed.has(`${home.streetLine}, ${townLineOf(home)}`),
  );

  return { homes: homes.slice(0, most), hasMore: homes.length > most };
}
