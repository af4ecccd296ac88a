import { msg } from '@curbloop/domain/language';
import { SMS_CONSENT } from '@curbloop/domain/notices/consent';
import { isOffice } from '@curbloop/domain/roles';

import { fieldError, t } from '#platform';

import { consentsOf, recordConsents } from '../notifications/index.js';
import { recordActivity } from './activity.js';

/** Records a yes or no to texts, and says whether that changed anything. */
export async function setTextConsent(ctx, customer, granted) {
  if (granted === undefined) return false;

  if (granted && !customer.phone) {
    throw fieldError('phone', 'invalid', t('Texts need a mobile number'));
  }

  const consents = await consentsOf(ctx, [customer]);

  if (consents.get(customer.id).sms === granted) return false;

  await recordConsents(ctx, [
    {
      customer,
      granted,
      source: isOffice(ctx.actor?.role) ? 'office' : 'portal',
      wording: granted
        ? t(SMS_CONSENT, { companyName: ctx.company.name })
        : null,
    },
  ]);

  await recordActivity(ctx, [
    {
      customerId: customer.id,
      text: granted ? msg('Turned texts on') : msg('Turned texts off'),
    },
  ]);

  return true;
}
