import { SMS_CONSENT } from '@curbloop/domain/notices/consent';

import { currentLanguage, t } from '#platform';

import {
  changeCustomer,
  createCustomers,
  improvePin,
  setCustomerStatus,
} from '../customers/index.js';
import { recordConsents } from '../notifications/index.js';
import { isPhoneOrder } from './offer.js';

/** Sign-ups take turns, so that an email or a day's last place goes once. */
export const lockEnrollment = (ctx) => ctx.lock('enrollment');

/** What was left blank is left out, so it erases nothing on a record. */
export const customerFields = (input) => ({
  name: input.name,
  bins: input.bins,
  email: input.email ?? undefined,
  phone: input.phone ?? undefined,
  placement: input.placement ?? undefined,
  placementNote: input.placementNote ?? undefined,
  source: input.source ?? undefined,
});

export const originOf = (ctx) => (isPhoneOrder(ctx) ? 'phone' : 'online');

async function continueRecord(ctx, record, { status, ...fields }) {
  await record.reload({ lock: 'NO KEY UPDATE' });

  if (status === 'waitlist') await setCustomerStatus(ctx, [record], status);

  return changeCustomer(ctx, record, fields);
}

async function startRecord(ctx, fields) {
  const [customer] = await createCustomers(ctx, [
    { ...fields, origin: originOf(ctx) },
  ]);

  return customer;
}

export async function saveCustomer(
  ctx,
  input,
  { record, place, zone, status },
) {
  const fields = {
    ...customerFields(input),
    place,
    status,
    zoneId: zone?.id,
    language: isPhoneOrder(ctx) ? input.language : currentLanguage(),
  };

  const customer = record
    ? await continueRecord(ctx, record, fields)
    : await startRecord(ctx, fields);

  if (input.position) {
    await improvePin(ctx, customer, {
      ...input.position,
      source: 'customer_gps',
    });
  }

  if (input.smsConsent) {
    await recordConsents(ctx, [
      {
        customer,
        granted: true,
        source: isPhoneOrder(ctx) ? 'office' : 'enrollment',
        wording: t(SMS_CONSENT, { companyName: ctx.company.name }),
      },
    ]);
  }

  return customer;
}
