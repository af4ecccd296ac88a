import { msg } from '@curbloop/domain/language';
import { leftForCustomer } from '@curbloop/domain/onboarding/checklist';

import { conflict, fieldError, t } from '#platform';

import { changeCustomer, recordActivity } from '../customers/index.js';
import {
  consentsOf,
  dismissFailures,
  isNoticeOn,
  notifyCustomers,
  sendToCustomers,
} from '../notifications/index.js';
import { subscriptionsOf } from '../schedule/index.js';
import { Onboarding } from './models.js';
import { describeNextStep, describeVisit, WELCOME } from './notices.js';
import { progressOf } from './progress.js';
import { announce, ensureOnboardings, lockOnboarding } from './records.js';

export const SETUP_LINK = { path: '/setup', signIn: true };

export async function refuseIfSwitchedOff(ctx, definition) {
  if (!(await isNoticeOn(ctx, definition))) {
    throw conflict(
      'message_off',
      t(
        'This message is switched off. The owner can turn it on in Automatic messages.',
      ),
    );
  }
}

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

async function sendWelcomes(ctx, subscriptions) {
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
        nextStep: describeNextStep(leftForCustomer(progress), reader),
      }),
    };
  });

  await trackWelcomes(ctx, await notifyCustomers(ctx, WELCOME, welcomes));
}

/** The welcome carries the agreed terms. With it switched off, they go alone. */
const sendTermsAlone = (ctx, started, text) =>
  sendToCustomers(
    ctx,
    started.map(({ customer }) => ({
      customer,
      channel: 'email',
      subject: t('The terms of your plan'),
      text,
    })),
  );

export async function beginOnboarding(ctx, { started, origin, termsWording }) {
  if (origin === 'import') return;

  const today = ctx.today();
  const subscriptions = new Map(
    started.map(({ customer, subscription }) => [customer.id, subscription]),
  );
  const customerIds = [...subscriptions.keys()];

  await ensureOnboardings(ctx, customerIds);
  await Onboarding.of(ctx).update(
    { startedOn: today, checkedOn: today },
    { where: { customerId: customerIds, completedAt: null } },
  );

  if (await isNoticeOn(ctx, WELCOME)) await sendWelcomes(ctx, subscriptions);
  else if (termsWording) await sendTermsAlone(ctx, started, termsWording);

  await announce(ctx, customerIds);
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

  await sendWelcomes(ctx, subscriptions);
  await recordActivity(ctx, [
    { customerId: customer.id, text: msg('Sent the welcome again') },
  ]);
  await announce(ctx, [customer.id]);
}
