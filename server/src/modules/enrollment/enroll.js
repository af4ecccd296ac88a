import { SERVED_STATUSES } from '@curbloop/domain/customers';
import { dotted } from '@curbloop/domain/facts';
import { OFFICE } from '@curbloop/domain/roles';

import { fieldError, t } from '#platform';

import { attachCard, confirmCardSetup } from '../billing/index.js';
import { Customer } from '../customers/index.js';
import { alertUsers, notifyCustomers } from '../notifications/index.js';
import { startSubscriptions } from '../schedule/index.js';
import { applyCodes, checkCodes } from './codes.js';
import { WAITLISTED } from './notices.js';
import { isPhoneOrder, offeredPlans } from './offer.js';
import { locateHome, quoteOrder, requireAgreement } from './quotes.js';
import { findOwnRecord } from './returning.js';
import { lockEnrollment, originOf, saveCustomer } from './save-customer.js';
import { recordProgress } from './signups.js';

/** Refuses what booking would refuse of the details, before a card is given. */
export async function checkDetails(ctx, input, count) {
  const { place } = await locateHome(ctx, input);

  if (input.smsConsent && !input.phone) {
    throw fieldError('phone', 'invalid', t('Texts need a mobile number'));
  }

  await checkCodes(ctx, input, place, count);
  await findOwnRecord(ctx, input, place);
}

/** In an outage there is no card, and onboarding asks for it later. */
async function confirmCard(ctx, cardSetupId) {
  if (!cardSetupId || !ctx.billing) return null;

  try {
    const setup = await confirmCardSetup(ctx, cardSetupId);

    if (setup) return setup;
  } catch (error) {
    if (error.code === 'unavailable') return null;

    throw error;
  }

  throw fieldError(
    'cardSetupId',
    'card_missing',
    t("The card wasn't saved. Enter it again."),
  );
}

const finishSignup = (ctx, input, step, customer) =>
  recordProgress(ctx, input, step, {
    customerId: customer.id,
    isWaitlisted: customer.status === 'waitlist',
    form: null,
    followUpAt: null,
  });

/** Refusing a second plan at one home would tell a stranger who is a customer. */
async function tellOffice(ctx, { customer, subscription, job }) {
  const atThisHome = await Customer.of(ctx).count({
    where: { addressKey: customer.addressKey, status: SERVED_STATUSES },
  });

  await alertUsers(
    ctx,
    { roles: OFFICE },
    {
      kind: 'enrolled',
      about: [customer.id],
      path: `/customers/${customer.id}`,
      title: (reader) =>
        atThisHome > 1
          ? reader.t('{{name}} signed up at a home that already has a plan', {
              name: customer.name,
            })
          : reader.t('{{name}} signed up', { name: customer.name }),
      body: ({ format }) =>
        dotted(
          customer.streetLine,
          subscription.planName,
          format.date(job.date),
        ),
    },
  );
}

async function joinWaitlist(ctx, input, home) {
  const customer = await saveCustomer(ctx, input, {
    ...home,
    status: 'waitlist',
  });

  await notifyCustomers(ctx, WAITLISTED, [
    { customer, key: customer.postcode },
  ]);

  if (!isPhoneOrder(ctx)) await finishSignup(ctx, input, 'address', customer);

  return { customer };
}

async function book(ctx, input, home, cardSetup) {
  const { plan, quote } = await quoteOrder(ctx, home.zone, input);

  requireAgreement(ctx, quote, input);

  const customer = await saveCustomer(ctx, input, home);

  // The card and codes come first, so that the welcome knows of them.
  if (cardSetup) await attachCard(ctx, customer, cardSetup);

  await applyCodes(ctx, customer, input);

  const [booking] = await startSubscriptions(
    ctx,
    [{ customer, plan, firstDate: quote.firstDate }],
    { origin: originOf(ctx), termsWording: quote.terms },
  );

  if (!isPhoneOrder(ctx)) {
    await finishSignup(ctx, input, 'done', customer);
    await tellOffice(ctx, booking);
  }

  return booking;
}

/**
 * Books a home, or puts it on the waitlist, in one transaction. Gives the
 * `customer`, and with a booking its `subscription` and first `job`. `count`
 * counts a try against a rate limit.
 */
export async function enroll(ctx, input, count) {
  const { place, zone } = await locateHome(ctx, input);
  const isOpen = input.planId || (await offeredPlans(ctx)).length > 0;
  const mustWait = input.waitlist || !zone || !isOpen;

  if (!mustWait) await checkCodes(ctx, input, place, count);

  const cardSetup = mustWait ? null : await confirmCard(ctx, input.cardSetupId);

  return ctx.transaction(async () => {
    await lockEnrollment(ctx);

    const home = {
      place,
      zone,
      record: await findOwnRecord(ctx, input, place),
    };

    await ctx.changed(['enrollment']);

    return mustWait
      ? joinWaitlist(ctx, input, home)
      : book(ctx, input, home, cardSetup);
  });
}
