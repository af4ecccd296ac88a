import { msg } from '@curbloop/domain/language';

import { conflict, fieldError, t } from '#platform';

import { changeCustomer, recordActivity } from '../customers/index.js';
import {
  consentsOf,
  dismissFailures,
  isNoticeOn,
  notifyCustomers,
  refuseIfSwitchedOff,
  sendToCustomers,
} from '../notifications/index.js';
import { subscriptionsOf } from '../schedule/index.js';
import { Onboarding } from './models.js';
import {
  describeNextStep,
  describeVisit,
  WELCOME,
  WELCOME_BACK,
} from './notices.js';
import { progressOf, tasksOf } from './progress.js';
import { announce, ensureOnboardings, lockOnboarding } from './records.js';

export const SETUP_LINK = { path: '/setup', signIn: true };

/** Those whom an email or a text can get to. */
export async function reachableAmong(ctx, customers) {
  const consents = await consentsOf(
    ctx,
    customers.filter(({ email }) => !email),
  );

  return customers.filter(({ id, email }) => email || consents.get(id).sms);
}

/** From now on, these notices are the ones that the checklist follows. */
export const trackWelcomes = (ctx, notices) =>
  ctx.sql(
    `UPDATE onboardings SET welcome_id = sent.id
     FROM unnest($ids::uuid[], $customerIds::uuid[]) AS sent (id, customer_id)
     WHERE company_id = $companyId AND onboardings.customer_id = sent.customer_id`,
    {
      ids: notices.map(({ id }) => id),
      customerIds: notices.map(({ customerId }) => customerId),
    },
  );

async function sendWelcomes(ctx, definition, subscriptions) {
  const all = await progressOf(ctx, [...subscriptions.keys()]);

  const welcomes = all.map((progress) => {
    const { planName, totalCents, termsWording } = subscriptions.get(
      progress.id,
    );

    return {
      ...SETUP_LINK,
      customer: progress,
      postscript: termsWording,
      values: (reader) => ({
        date: describeVisit(progress.nextVisit, reader),
        plan: planName,
        price: reader.format.money(totalCents),
        nextStep: describeNextStep(tasksOf(progress), reader),
      }),
    };
  });

  await trackWelcomes(ctx, await notifyCustomers(ctx, definition, welcomes));
}

const customerIdsOf = (started) => started.map(({ customer }) => customer.id);

/** The welcome carries the agreed terms. With it switched off, they go alone. */
async function greet(ctx, definition, started, termsWording) {
  if (started.length === 0) return;

  if (await isNoticeOn(ctx, definition)) {
    const subscriptions = new Map(
      started.map(({ customer, subscription }) => [customer.id, subscription]),
    );

    await sendWelcomes(ctx, definition, subscriptions);
  } else if (termsWording) {
    await sendToCustomers(
      ctx,
      started.map(({ customer }) => ({
        customer,
        channel: 'email',
        subject: t('The terms of your plan'),
        text: termsWording,
      })),
    );
  }
}

export async function beginOnboarding(ctx, { started, origin, termsWording }) {
  if (origin === 'import') return;

  const today = ctx.today();
  const isNew = ({ subscription }) => subscription.awaitsFirstVisit;
  const newcomers = started.filter(isNew);
  const returning = started.filter((each) => !isNew(each));

  await ensureOnboardings(ctx, customerIdsOf(newcomers));
  await Onboarding.of(ctx).update(
    { startedOn: today, checkedOn: today, missedOn: null },
    { where: { customerId: customerIdsOf(newcomers), completedAt: null } },
  );

  await greet(ctx, WELCOME, newcomers, termsWording);
  await greet(ctx, WELCOME_BACK, returning, termsWording);
  await announce(ctx, customerIdsOf(started));
}

export async function welcomeAgain(ctx, customer, { email }) {
  const subscriptions = await subscriptionsOf(ctx, [customer.id]);

  if (!subscriptions.get(customer.id)?.nextVisit) {
    throw conflict('no_visit', t('Schedule a visit first'));
  }

  await refuseIfSwitchedOff(ctx, WELCOME);

  if (email) await changeCustomer(ctx, customer, { email });

  if ((await reachableAmong(ctx, [customer])).length === 0) {
    throw fieldError('email', 'unreachable', t('Enter an email address'));
  }

  const { welcomeId } = await lockOnboarding(ctx, customer.id);

  if (welcomeId) await dismissFailures(ctx, { noticeId: welcomeId });

  await sendWelcomes(ctx, WELCOME, subscriptions);
  await recordActivity(ctx, [
    { customerId: customer.id, text: msg('Sent the welcome again') },
  ]);
  await announce(ctx, [customer.id]);
}
