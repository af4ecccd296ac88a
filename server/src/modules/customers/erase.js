import { isServed } from '@curbloop/domain/customers';
import { msg } from '@curbloop/domain/language';

import { conflict, t } from '#platform';

import { closeLogin } from '../accounts/index.js';
import { removePhotos, removeUploadsOf } from '../media/index.js';
import { forgetRecipient } from '../notifications/index.js';
import { recordActivity } from './activity.js';
import { announceCustomers } from './announce.js';
import { foldCustomerCounts } from './kept-counts.js';
import { Activity, Customer } from './models.js';
import { newReferralCodes } from './referral-codes.js';
import { setCustomerStatus } from './status.js';

const ERASED_NAME = 'Deleted customer';

/** The town and ZIP stay, because sales tax is reported by them. */
const BLANK = {
  name: ERASED_NAME,
  email: null,
  phone: null,
  address: '',
  streetLine: '',
  unit: null,
  addressKey: '',
  lat: null,
  lng: null,
  pinSource: null,
  tags: [],
  notes: '',
  placement: null,
  placementNote: null,
  placementPhotoPath: null,
  gateCode: null,
  hasDog: false,
  sortName: '',
  searchText: '',
};

/** Keeps only what the books need. Their plan must have been cancelled. */
export async function eraseCustomer(ctx, customer) {
  if (customer.erasedAt) return customer;

  await customer.reload();

  if (isServed(customer)) {
    throw conflict(
      'has_plan',
      t('Cancel the plan before deleting the account'),
    );
  }

  const { id: customerId, userId, placementPhotoPath } = customer;
  const [referralCode] = await newReferralCodes(ctx, 1);
  const isOwnRequest = ctx.actor?.customerId === customerId;

  // Listeners may need the contact details to find what they hold.
  await customer.update({ erasedAt: ctx.now() });
  await setCustomerStatus(ctx, [customer], 'cancelled');
  await ctx.emit('customer.erased', { customer });
  await forgetRecipient(ctx, customer);

  await customer.update({ ...BLANK, referralCode });
  await closeLogin(ctx, userId, { name: ERASED_NAME });
  await Activity.of(ctx).destroy({ where: { customerId } });
  await recordActivity(isOwnRequest ? ctx.for(ctx.company) : ctx, [
    { customerId, text: msg('Deleted the account') },
  ]);

  // A tag that was theirs alone would otherwise stay until the next sweep.
  await foldCustomerCounts(ctx);
  await removeUploadsOf(ctx, userId);
  await removePhotos(ctx, [placementPhotoPath].filter(Boolean));
  await announceCustomers(ctx, []);

  return customer;
}

/** Removes customers and all that hangs off them, as when undoing an import. */
export async function deleteCustomers(ctx, customers) {
  if (customers.length === 0) return;

  const ids = customers.map(({ id }) => id);

  await Customer.of(ctx).update(
    { referredBy: null },
    { where: { referredBy: ids } },
  );

  const deleted = await ctx.sql(
    `DELETE FROM customers WHERE company_id = $companyId AND id = ANY($ids)
     RETURNING user_id AS "userId"`,
    { ids },
  );

  await closeLogin(
    ctx,
    deleted.map(({ userId }) => userId),
    { name: ERASED_NAME },
  );
  await announceCustomers(ctx, []);
}
