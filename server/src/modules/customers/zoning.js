import { isServed, zonesFor } from '@curbloop/domain/customers';
import { msg } from '@curbloop/domain/language';

import { conflict, fieldError, t } from '#platform';

import { openZones } from '../catalog/index.js';
import { recordActivity } from './activity.js';
import { announceCustomers } from './announce.js';
import { Customer } from './models.js';

/** The asked-for zone, else the one to keep, else the ZIP's first, else null. */
export async function chooseZone(ctx, postcode, { askedId, keepId } = {}) {
  const zones = zonesFor(await openZones(ctx), postcode);
  const zone = zones.find(({ id }) => id === (askedId ?? keepId));

  if (askedId && !zone) {
    throw fieldError(
      'zoneId',
      'wrong_zone',
      t("That zone doesn't serve ZIP {{postcode}}", { postcode }),
    );
  }

  return zone ?? zones[0] ?? null;
}

/** Those whose zone does not serve their ZIP, in or near this zone. */
async function findMisplaced(ctx, zone) {
  const rows = await ctx.sql(
    `SELECT customers.id FROM customers
     LEFT JOIN zones ON zones.id = customers.zone_id
     WHERE customers.company_id = $companyId AND erased_at IS NULL
       AND (zone_id = $zoneId OR postcode = ANY($postcodes))
       AND (zone_id IS NULL OR zones.archived OR postcode <> ALL(zones.postcodes))`,
    { zoneId: zone.id, postcodes: zone.postcodes },
  );

  const ids = rows.map(({ id }) => id);

  return [...(await Customer.of(ctx).byIds(ids, { lock: true })).values()];
}

function refuseToStrand(customers) {
  const postcodes = [...new Set(customers.map(({ postcode }) => postcode))];

  throw conflict(
    'zone_in_use',
    t(
      '{{count}} customers are still served here. Add {{postcodes}} to another zone first.',
      {
        count: customers.length,
        postcodes: postcodes.sort().join(', '),
        defaultValue_one:
          '{{count}} customer is still served here. Add {{postcodes}} to another zone first.',
      },
    ),
  );
}

/**
 * Puts customers in a zone that serves their ZIP. Where none does, those with a
 * plan stay where they are, so a ZIP can move between zones in either order.
 */
export async function rezoneCustomers(ctx, { zone }) {
  const zones = await openZones(ctx);
  const misplaced = await findMisplaced(ctx, zone);
  const targetOf = ({ postcode }) => zonesFor(zones, postcode)[0];

  const stranded = misplaced.filter(
    (customer) =>
      customer.zoneId === zone.id && isServed(customer) && !targetOf(customer),
  );

  if (zone.archived && stranded.length > 0) refuseToStrand(stranded);

  const changes = misplaced
    .filter(
      (customer) =>
        targetOf(customer) || (customer.zoneId && !isServed(customer)),
    )
    .map((customer) => ({ fromZoneId: customer.zoneId, customer }));

  if (changes.length === 0) return;

  const moved = changes.map(({ customer }) =>
    customer.set({ zoneId: targetOf(customer)?.id ?? null }, { raw: true }),
  );
  const ids = moved.map(({ id }) => id);

  await Customer.of(ctx).updateEach(
    moved.map(({ id, zoneId }) => ({ id, zoneId })),
  );

  await recordActivity(
    ctx,
    moved.filter(isServed).map((customer) => ({
      customerId: customer.id,
      text: msg('Moved to the {{zone}} zone'),
      values: { zone: targetOf(customer).name },
    })),
  );

  await ctx.emit('customers.rezoned', { changes });
  await announceCustomers(ctx, ids);
}
