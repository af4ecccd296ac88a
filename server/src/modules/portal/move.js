import { zonesFor } from '@curbloop/domain/customers';

import { conflict, fieldError, t } from '#platform';

import { openZones } from '../catalog/index.js';
import { changeCustomer, setCustomerStatus } from '../customers/index.js';
import { geocode } from '../places/index.js';
import { findNextVisit } from './home.js';
import { endAnyPlan } from './plan.js';

/** What a driver was told of the old home would mislead at the new one. */
const NO_DIRECTIONS = {
  placement: null,
  placementNote: null,
  placementPhotoPath: null,
  gateCode: null,
  hasDog: false,
};

async function findNewHome(ctx, customer, address) {
  const place = await geocode(ctx, address);

  if (place.key === customer.addressKey) {
    throw fieldError(
      'address',
      'same_address',
      t('That is the address we already have'),
    );
  }

  const zones = zonesFor(await openZones(ctx), place.postcode);
  const visit = await findNextVisit(ctx, customer);

  // Today's truck would be sent to the new address, wherever that is.
  if (zones.length > 0 && visit?.date === ctx.today()) {
    throw conflict(
      'visit_today',
      t(
        "Today's visit is booked for {{address}}. Change your address after it, or message us.",
        { address: customer.streetLine },
      ),
    );
  }

  return { place, zones };
}

export async function describeMove(ctx, customer, { address }) {
  const { place, zones } = await findNewHome(ctx, customer, address);

  return {
    address: place.line,
    postcode: place.postcode,
    zones: zones.map(({ id, name, serviceWeekday }) => ({
      id,
      name,
      serviceWeekday,
    })),
  };
}

export async function moveHouse(ctx, customer, input) {
  const { address, zoneId, joinWaitlist } = input;
  const { place, zones } = await findNewHome(ctx, customer, address);
  const isOutside = zones.length === 0;

  if (isOutside && !joinWaitlist) {
    throw fieldError(
      'address',
      'outside_zones',
      t('ZIP {{postcode}} is outside the service area', {
        postcode: place.postcode,
      }),
    );
  }

  if (zones.length > 1 && !zoneId) {
    throw fieldError('zoneId', 'choose_zone', t('Choose your trash day'));
  }

  if (isOutside) await endAnyPlan(ctx, customer, t('Moving away'));

  await customer.reload();
  await changeCustomer(ctx, customer, { ...NO_DIRECTIONS, place, zoneId });

  if (isOutside) await setCustomerStatus(ctx, [customer], 'waitlist');
}
