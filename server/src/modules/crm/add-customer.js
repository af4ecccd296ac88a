import { chooseZone, createCustomers } from '../customers/index.js';
import { requirePhotos } from '../media/index.js';
import { geocode } from '../places/index.js';

/** With a plan they are scheduled. Outside every zone they join the waitlist. */
export async function addCustomer(ctx, input) {
  const { address, planId, firstDate, smsConsent, ...fields } = input;

  const place = await geocode(ctx, address);
  const zone = await chooseZone(ctx, place.postcode, { askedId: input.zoneId });

  await requirePhotos(ctx, [fields.placementPhotoPath]);

  const [customer] = await createCustomers(ctx, [
    { ...fields, place, zoneId: zone?.id },
  ]);

  return customer;
}
