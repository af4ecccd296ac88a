import { improvesPin } from '@curbloop/domain/places/pins';

import { geocodeMany, parseAddress } from '../places/index.js';
import { announceCustomers } from './announce.js';

const pinOf = ({ lat, lng, pinSource }) =>
  pinSource ? { lat, lng, source: pinSource } : null;

function isWorthTaking({ customer, offer }) {
  const pin = pinOf(customer);
  const differs = ['lat', 'lng', 'source'].some(
    (key) => pin?.[key] !== offer[key],
  );

  return differs && improvesPin(pin, offer);
}

/** Takes each `{customer, offer}` that is better, and gives the ids that moved. */
export async function improvePins(ctx, offers) {
  const moves = offers.filter(isWorthTaking).map(({ customer, offer }) => ({
    ...offer,
    id: customer.id,
    replaces: customer.pinSource,
    address: customer.address,
  }));

  if (moves.length === 0) return [];

  // A pin or an address that changed since it was read is left as it is.
  const moved = await ctx.sql(
    `UPDATE customers SET lat = move.lat, lng = move.lng, pin_source = move.source
     FROM json_to_recordset($moves) AS move (
       id uuid, lat float8, lng float8, source text, replaces text, address text
     )
     WHERE company_id = $companyId AND customers.id = move.id
       AND pin_source IS NOT DISTINCT FROM move.replaces
       AND customers.address = move.address AND erased_at IS NULL
     RETURNING customers.id`,
    { moves: JSON.stringify(moves) },
  );

  const customerIds = moved.map(({ id }) => id);

  await ctx.emit('customers.pins_moved', { customerIds });
  await announceCustomers(ctx, customerIds, ['onboarding']);

  return customerIds;
}

/** Takes `{lat, lng, source, accuracy?}` if it is better, and says if it was. */
export async function improvePin(ctx, customer, offer) {
  const [movedId] = await improvePins(ctx, [{ customer, offer }]);
  const { lat, lng, source } = offer;

  if (movedId) customer.set({ lat, lng, pinSource: source }, { raw: true });

  return Boolean(movedId);
}

/** Geocodes everyone again after an address file. Gives how many pins moved. */
export async function placeCustomersAgain(ctx) {
  const customers = await ctx.sql(
    `SELECT id, address, lat, lng, pin_source AS "pinSource" FROM customers
     WHERE company_id = $companyId AND erased_at IS NULL
       AND pin_source IS DISTINCT FROM 'manual'`,
  );

  const homes = customers
    .map((customer) => ({ customer, parsed: parseAddress(customer.address) }))
    .filter(({ parsed }) => !parsed.problem);

  const places = await geocodeMany(
    ctx,
    homes.map(({ parsed }) => parsed),
  );

  const offers = homes
    .map(({ customer }, index) => ({ customer, offer: pinOf(places[index]) }))
    .filter(({ offer }) => offer);

  return (await improvePins(ctx, offers)).length;
}
