import { zonesFor } from '@curbloop/domain/customers';

import { fieldError, t } from '#platform';

import { openZones } from '../catalog/index.js';
import {
  geocode,
  lookupPostcode,
  parseAddress,
  suggestAddresses,
} from '../places/index.js';
import { offeredDates, offeredPlans } from './offer.js';

const BARE_UNIT = /^([a-z]{0,2}-?\d[\w-]*|[a-z])$/i;

const presentDay = ({ id, name, serviceWeekday }) => ({
  id,
  name,
  serviceWeekday,
});

/** What can be filled in while an address is being typed. */
export async function assistWithAddress(ctx, { q, postcode }) {
  const town = lookupPostcode(postcode);

  return {
    town: town && `${town.city}, ${town.state}`,
    zones: zonesFor(await openZones(ctx), postcode).map(presentDay),
    suggestions: await suggestAddresses(ctx, { q, postcode }),
  };
}

/** Autofill may put the town, or the whole address, in the street's field. */
async function readHome(ctx, { street, unit, postcode }) {
  const typed = `${parseAddress(street).streetLine ?? street}, ${postcode}`;
  const { line = typed } = parseAddress(typed, { guessesTown: false });
  const place = await geocode(ctx, line, 'street');

  if (!unit) return place;

  return parseAddress(
    [
      `${place.number} ${place.street}`,
      BARE_UNIT.test(unit) ? `Unit ${unit.toUpperCase()}` : unit,
      place.city,
      `${place.state ?? ''} ${postcode}`,
    ].join(', '),
  );
}

function pickZone(zones, zoneId) {
  if (zones.length <= 1) return zones[0];

  const zone = zones.find(({ id }) => id === zoneId);

  if (!zone) throw fieldError('zoneId', 'invalid', t('Choose the trash day'));

  return zone;
}

async function reasonToWait(ctx, zone, firstDates) {
  if ((await offeredPlans(ctx)).length === 0) return 'not_open';
  if (!zone) return 'outside_zones';

  return firstDates.length === 0 ? 'zone_full' : null;
}

/** The tidied address, with its first dates or the reason that it must wait. */
export async function checkAddress(ctx, input) {
  const { line, streetLine, postcode } = await readHome(ctx, input);
  const zone = pickZone(zonesFor(await openZones(ctx), postcode), input.zoneId);
  const firstDates = zone ? await offeredDates(ctx, zone) : [];

  return {
    address: line,
    streetLine,
    postcode,
    isKnownPostcode: Boolean(lookupPostcode(postcode)),
    zone: zone ? presentDay(zone) : null,
    firstDates,
    waitReason: await reasonToWait(ctx, zone, firstDates),
  };
}
