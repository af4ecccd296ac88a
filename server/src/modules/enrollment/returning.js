/** Whether an order is a new customer's, or carries on an existing record. */
import { isServed } from '@curbloop/domain/customers';
import { isSpent } from '@curbloop/domain/schedule/subscriptions';
import { Op } from 'sequelize';

import { conflict, fieldError, t } from '#platform';

import { Login, openSignIn, spendEmailedCode } from '../accounts/index.js';
import { Customer } from '../customers/index.js';
import { parseAddress } from '../places/index.js';
import { refuseIfPastDue, subscriptionsOf } from '../schedule/index.js';
import { isPhoneOrder } from './offer.js';

const customersWhere = (ctx, where) =>
  Customer.of(ctx).findAll({ where, order: ['createdAt', 'id'] });

/** The same home, or else a start that came to nothing, such as a mistyped ZIP. */
const recordFor = (customers, { key, streetLine }) =>
  customers.find(({ addressKey }) => addressKey === key) ??
  customers.find(
    (customer) =>
      customer.status === 'lead' ||
      (customer.status === 'waitlist' && customer.streetLine === streetLine),
  );

async function refuseIfEnrolled(ctx, customers, place) {
  const ids = customers
    .filter((each) => isServed(each) && each.addressKey === place.key)
    .map(({ id }) => id);

  if (ids.length === 0) return;

  const running = [...(await subscriptionsOf(ctx, ids)).values()].find(
    (subscription) => !isSpent(subscription),
  );

  if (running) {
    throw conflict(
      'already_enrolled',
      t('{{address}} already has a plan, so nothing more was booked.', {
        address: place.streetLine,
      }),
    );
  }
}

const knownToOffice = (ctx, { email, phone }, place) =>
  customersWhere(ctx, {
    [Op.or]: [
      email && { email },
      phone && { phone, addressKey: place.key },
    ].filter(Boolean),
  });

/**
 * The record that this order continues, if any. Online that can only be the
 * one that is signed in, since anyone can type another person's email.
 */
export async function findOwnRecord(ctx, input, place) {
  const known = isPhoneOrder(ctx)
    ? await knownToOffice(ctx, input, place)
    : await customersWhere(ctx, { email: input.email });

  const own = known.filter(
    ({ id }) => isPhoneOrder(ctx) || id === ctx.actor?.customerId,
  );

  if (known.length > 0 && own.length === 0) {
    throw conflict(
      'known_email',
      t('Enter the code that we emailed you to carry on.'),
    );
  }

  if (!isPhoneOrder(ctx)) await refuseIfPastDue(ctx, known);

  await refuseIfEnrolled(ctx, known, place);

  return recordFor(own, place);
}

export const signInCustomer = async (ctx, { userId }, req) =>
  openSignIn(ctx, await Login.of(ctx).find(userId), req);

/** Of this email's homes, opens the one that the form is about. */
export async function signInByCode(ctx, { email, code, address }, req) {
  const isRight = await spendEmailedCode(ctx, email, code);
  const known = isRight ? await customersWhere(ctx, { email }) : [];

  if (known.length === 0) {
    throw fieldError(
      'code',
      'wrong_code',
      t('That code is wrong or has expired'),
    );
  }

  const record = recordFor(known, parseAddress(address ?? ''));

  return signInCustomer(ctx, record ?? known[0], req);
}
