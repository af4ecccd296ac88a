import { addDays } from '@curbloop/domain/dates';
import ical from 'ical-generator';

import { t } from '#platform';

import { presentCompany } from '../accounts/index.js';
import { cardsOf } from '../billing/index.js';
import { presentPlan } from '../catalog/index.js';
import { presentCustomer } from '../customers/index.js';
import { referralLinkOf, referralRewards } from '../referrals/index.js';
import { presentJob, presentSubscription } from '../schedule/index.js';
import { offeredPlans } from './offer.js';

const EVENING_BEFORE_S = 6 * 3600;

export const presentPage = async (ctx) => ({
  company: presentCompany(ctx.for(ctx.company)),
  plans: (await offeredPlans(ctx)).map(presentPlan),
  takesCards: Boolean(ctx.billing),
  sendsTexts: Boolean(ctx.notifier.sendSms),
});

/** Only the first visit: later ones move with holidays, and a file can't. */
const calendarFileOf = (ctx, { customer, job }) =>
  ical({
    prodId: { company: 'Curbloop', product: 'Visits' },
    events: [
      {
        id: job.id,
        stamp: ctx.now(),
        allDay: true,
        start: job.date,
        end: addDays(job.date, 1),
        summary: t('Bin cleaning by {{company}}', {
          company: ctx.company.name,
        }),
        description: t('Just leave your bins out and empty that day.'),
        location: customer.address,
        alarms: [{ type: 'display', trigger: EVENING_BEFORE_S }],
      },
    ],
  }).toString();

export async function presentEnrollment(ctx, booking) {
  const { customer, subscription, job } = booking;

  if (!job) return { customer: presentCustomer(ctx, customer) };

  const cards = await cardsOf(ctx, [customer.id]);

  return {
    customer: presentCustomer(ctx, customer),
    subscription: presentSubscription(subscription),
    job: presentJob(ctx, job),
    needsCard: Boolean(ctx.billing) && !cards.get(customer.id),
    referral: {
      link: referralLinkOf(ctx, customer),
      ...(await referralRewards.read(ctx)),
    },
    calendarFile: calendarFileOf(ctx, booking),
  };
}
