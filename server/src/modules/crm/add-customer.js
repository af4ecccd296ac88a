import { fieldError, t } from '#platform';

import { Plan } from '../catalog/index.js';
import {
  chooseZone,
  createCustomers,
  setTextConsent,
  spellAsKnown,
} from '../customers/index.js';
import { requirePhotos } from '../media/index.js';
import { geocode } from '../places/index.js';
import { refuseIfPast, startSubscriptions } from '../schedule/index.js';

async function loadOfferedPlan(ctx, { planId, firstDate }) {
  const plan = await Plan.of(ctx).find(planId);

  if (plan.archived) {
    throw fieldError('planId', 'archived', t('That plan is no longer offered'));
  }

  if (firstDate) refuseIfPast(ctx, firstDate, 'firstDate');

  return plan;
}

/** With a plan they are scheduled. Outside every zone they join the waitlist. */
export async function addCustomer(ctx, input) {
  const { address, planId, firstDate, smsConsent, ...fields } = input;

  const plan = planId && (await loadOfferedPlan(ctx, input));
  const place = await geocode(ctx, address);
  const zone = await chooseZone(ctx, place.postcode, { askedId: input.zoneId });
  const tags = await spellAsKnown(ctx, input.tags);

  await requirePhotos(ctx, [input.placementPhotoPath]);

  const [customer] = await createCustomers(ctx, [
    { ...fields, place, tags, zoneId: zone?.id },
  ]);

  await setTextConsent(ctx, customer, smsConsent);

  if (plan && zone) {
    await startSubscriptions(
      ctx,
      [{ customer, plan, firstDate: firstDate ?? undefined }],
      { origin: 'office' },
    );
  }

  return customer;
}
