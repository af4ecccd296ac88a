import { isServed } from '@curbloop/domain/customers';

import { fieldError, t } from '#platform';

import { updateCustomerLogins } from '../accounts/index.js';
import { releaseReplacedPhoto, requirePhotos } from '../media/index.js';
import { readdressTexts } from '../notifications/index.js';
import { geocode } from '../places/index.js';
import { refuseIfErased } from './access.js';
import { recordActivity } from './activity.js';
import { announceCustomers } from './announce.js';
import { describeChanges } from './change-activity.js';
import { loginColumns, placeColumns, searchColumns } from './columns.js';
import { setTextConsent } from './consent.js';
import { improvePin } from './pins.js';
import { spellAsKnown } from './tags.js';
import { chooseZone } from './zoning.js';

/** Another home starts again with its pin. Another spelling keeps it. */
async function setAddress(ctx, customer, { address, place }) {
  if (!place && (!address || address === customer.address)) return;

  const found = place ?? (await geocode(ctx, address));
  const isSameHome = found.key === customer.addressKey;

  customer.set(placeColumns(found, isSameHome ? customer : {}));
}

async function setZone(ctx, customer, zoneId) {
  const askedId = zoneId === customer.zoneId ? null : zoneId;

  if (!askedId && !customer.changed('postcode')) return null;

  const { postcode } = customer;
  const zone = await chooseZone(ctx, postcode, {
    askedId,
    keepId: customer.zoneId,
  });

  if (!zone && isServed(customer)) {
    throw fieldError(
      'address',
      'outside_zones',
      t('ZIP {{postcode}} is outside the service area', { postcode }),
    );
  }

  customer.set({ zoneId: zone?.id ?? null });

  return zone;
}

async function save(ctx, customer, { zone, smsConsent }) {
  const changed = customer.changed() || [];

  if (await setTextConsent(ctx, customer, smsConsent))
    changed.push('smsConsent');
  if (changed.length === 0) return;

  const before = Object.fromEntries(
    changed.map((field) => [field, customer.previous(field)]),
  );
  const previous = { ...customer.get(), ...before };

  await customer.set(searchColumns(customer)).save();
  await recordActivity(ctx, describeChanges(customer, before, zone));
  await releaseReplacedPhoto(
    ctx,
    previous.placementPhotoPath,
    customer.placementPhotoPath,
  );

  if (changed.includes('phone')) await readdressTexts(ctx, [customer]);

  await ctx.emit('customer.updated', { customer, changed, previous });

  if (changed.includes('lat') || changed.includes('lng')) {
    await ctx.emit('customers.pins_moved', { customerIds: [customer.id] });
  }

  await announceCustomers(ctx, [customer.id], ['onboarding', 'jobs']);
}

/**
 * Edits a customer that the caller has locked. A new `address` (or a `place`
 * from `geocode`) is placed and zoned again.
 */
export async function changeCustomer(ctx, customer, changes) {
  const { address, place, zoneId, lat, lng, pinSource, language, ...fields } =
    changes;

  refuseIfErased(customer);

  for (const [field, value] of Object.entries(fields)) {
    if (value !== undefined) customer.set(field, value);
  }

  if (customer.changed('tags')) {
    customer.set({ tags: await spellAsKnown(ctx, customer.tags) });
  }

  if (customer.changed('placementPhotoPath')) {
    await requirePhotos(ctx, [customer.placementPhotoPath]);
  }

  await setAddress(ctx, customer, { address, place });

  const zone = await setZone(ctx, customer, zoneId);

  if (
    language ||
    ['name', 'email', 'streetLine'].some((field) => customer.changed(field))
  ) {
    await updateCustomerLogins(ctx, [
      { ...loginColumns(customer), userId: customer.userId, language },
    ]);
  }

  await save(ctx, customer, { zone, smsConsent: changes.smsConsent });

  if (lat != null) {
    await improvePin(ctx, customer, {
      accuracy: changes.accuracy,
      lat,
      lng,
      source: pinSource ?? 'manual',
    });
  }

  return customer;
}
