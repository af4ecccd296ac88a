import { improvesPin } from '@curbloop/domain/places/pins';

import { geocodeMany, parseAddress } from '../places/index.js';
import { announceCustomers } from './announce.js';

const pinOf = ({ lat, lng, pinSource }) =>
  pinSource ? { lat, lng, source: pinSource } : null;

/** Gives the ids that moved: a pin that changed meanwhile is left as it is. */
async function movePins(ctx, moves) {
  const moved = await ctx.sql(
    `UPDATE customers SET lat = move.lat, lng = move.lng, pin_source = move.source
     FROM json_to_recordset($moves)
       AS move (id uuid, lat float8, lng float8, source text, replaces text)
     WHERE company_id = $companyId AND customers.id = move.id
       AND pin_source IS NOT DISTINCT FROM move.replaces AND erased_at IS NULL
     RETURNING customers.id`,
    { moves: JSON.stringify(moves) },
  );

  const customerIds = moved.map(({ id }) => id);

  if (customerIds.length > 0) {
    await ctx.emit('customers.pins_moved', { customerIds });
    await announceCustomers(ctx, customerIds, ['onboarding']);
  }

  return customerIds;
}

/** Takes `{lat, lng, source, accuracy?}` if it is better, and says if it was. */
export async function improvePin(ctx, customer, offer) {
  if (!improvesPin(pinOf(customer), offer)) return false;

  const { lat, lng, source } = offer;
  const [movedId] = await movePins(ctx, [
    { id: customer.id, lat, lng, source, replaces: customer.pinSource },
  ]);

  if (movedId) customer.set({ lat, lng, pinSource: source }, { raw: true });

  return Boolean(movedId);
}

const isSamePin = (one, other) =>
  ['lat', 'lng', 'source'].every((key) => one?.[key] === other[key]);

/** Geocodes everyone again after an address file. Gives how many pins moved. */
export async function placeCustomersAgain(ctx) {
  const rows = await ctx.sql(
    `SELECT id, address, lat, lng, pin_source AS "pinSource" FROM customers
     WHERE company_id = $companyId AND erased_at IS NULL
       AND pin_source IS DISTINCT FROM 'manual'`,
  );

  const homes = rows
    .map((row) => ({ ...row, parsed: parseAddress(row.address) }))
    .filter(({ parsed }) => !parsed.problem);

  const places = await geocodeMany(
    ctx,
    homes.map(({ parsed }) => parsed),
  );

  const moves = homes.flatMap((home, index) => {
    const [pin, offer] = [pinOf(home), pinOf(places[index])];
    const isBetter = offer && !isSamePin(pin, offer) && improvesPin(pin, offer);

    return isBetter ? { id: home.id, ...offer, replaces: home.pinSource } : [];
  });

  return (await movePins(ctx, moves)).length;
}
