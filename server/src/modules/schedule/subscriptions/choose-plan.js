/** Starting or changing one customer's plan, by the office or by themselves. */
import { priceFor } from '@curbloop/domain/plans';
import { RESCHEDULE_CHOICES } from '@curbloop/domain/schedule/calendar';
import { isSpent } from '@curbloop/domain/schedule/subscriptions';

import { conflict, fieldError, t } from '#platform';

import { Plan, presentPlan, Zone } from '../../catalog/index.js';
import { refuseIfErased } from '../../customers/index.js';
import { firstVisitDates, requireOpenDay } from '../calendar/service-days.js';
import { presentSubscription } from '../presenters.js';
import { requirePriceSetter, requireQuotedPrice } from '../price-guards.js';
import { liveSubscriptionOf, refuseIfPastDue, subscriptionOf } from './find.js';
import { startSubscriptions } from './start.js';
import { changeTerms, loadPlanStarts } from './terms.js';

const isOnOffer = ({ actor }, plan) =>
  !plan.archived && (plan.soldOnline || actor.role !== 'customer');

async function firstDatesFor(ctx, { zoneId }) {
  if (!zoneId) return [];

  const zone = await Zone.of(ctx).find(zoneId);

  return firstVisitDates(ctx, zone, { count: RESCHEDULE_CHOICES });
}

/** Each plan on offer, with this home's price and its next visit under it. */
export async function planOptions(ctx, customer) {
  const live = await liveSubscriptionOf(ctx, customer.id);
  const plans = await Plan.of(ctx).findAll({ order: ['createdAt', 'id'] });
  const startOf = live && (await loadPlanStarts(ctx, live, customer));

  return {
    subscription: presentSubscription(live),
    firstDates: await firstDatesFor(ctx, customer),
    plans: plans
      .filter((plan) => isOnOffer(ctx, plan))
      .map((plan) => ({
        ...presentPlan(plan),
        totalCents: priceFor(plan, customer.bins),
        nextVisit: live && live.status !== 'paused' ? startOf(plan).date : null,
      })),
  };
}

async function requireFirstDate(ctx, customer, date) {
  await requireOpenDay(ctx, date, [customer.zoneId], 'firstDate');

  if (
    ctx.actor.role === 'customer' &&
    !(await firstDatesFor(ctx, customer)).includes(date)
  ) {
    throw fieldError(
      'firstDate',
      'not_offered',
      t('Choose one of the days on offer'),
    );
  }
}

/** Only sign-up takes a newcomer's card and their agreement to the terms. */
async function requireMayRestart(ctx, customer) {
  if (!(await subscriptionOf(ctx, customer.id))) {
    throw conflict(
      'sign_up_first',
      t('Book your first plan on the sign-up page'),
    );
  }

  await refuseIfPastDue(ctx, [customer]);
}

export async function choosePlan(ctx, customer, input) {
  const { firstDate, priceCents, quotedCents } = input;
  const plan = await Plan.of(ctx).find(input.planId);
  const live = await liveSubscriptionOf(ctx, customer.id);

  refuseIfErased(customer);

  if (priceCents !== undefined) requirePriceSetter(ctx);

  // Choosing the same plan again must not cost anyone their agreed price.
  if (live?.planId === plan.id && priceCents === undefined && !isSpent(live)) {
    return live;
  }

  if (!isOnOffer(ctx, plan)) {
    throw fieldError(
      'planId',
      'not_offered',
      t('That plan is no longer offered'),
    );
  }

  if (quotedCents !== undefined) {
    requireQuotedPrice(quotedCents, priceFor(plan, customer.bins));
  }

  if (live) return changeTerms(ctx, live, { plan, priceCents });

  if (ctx.actor.role === 'customer') await requireMayRestart(ctx, customer);

  if (firstDate) await requireFirstDate(ctx, customer, firstDate);

  const [{ subscription }] = await startSubscriptions(
    ctx,
    [{ customer, plan, firstDate, priceCents }],
    { origin: ctx.actor.role === 'customer' ? 'online' : 'office' },
  );

  return subscription;
}
