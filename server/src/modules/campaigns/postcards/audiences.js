import { MAX_CARDS, statusOf } from '@curbloop/domain/campaigns/postcards';

import { customerFilterSql } from '../../audiences/index.js';
import { openZones } from '../../catalog/index.js';
import { homesNear } from '../../places/index.js';
import { requireFilterRecords } from '../checks.js';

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

/** The `homes` that a `batchInput` reaches, and whether its limit left any out. */
export async function findHomes(ctx, { audience, filter, metres, maxCards }) {
  const most = maxCards ?? MAX_CARDS;
  const chosen = { ...filter, status: statusOf(audience) };

  await requireFilterRecords(ctx, filter);

  const homes =
    audience === 'neighbors'
      ? await neighborsOf(ctx, chosen, metres, most + 1)
      : await customersIn(ctx, chosen, most + 1);

  return { homes: homes.slice(0, most), hasMore: homes.length > most };
}
