import { billingDateFrom } from '@curbloop/domain/billing/months';
import { addDays, dateIn } from '@curbloop/domain/dates';
import { msg } from '@curbloop/domain/language';
import { countBins, FREQUENCIES, priceFor } from '@curbloop/domain/plans';
import { isInCadence, weekdayNear } from '@curbloop/domain/schedule/cadence';
import { OPEN_STATUSES } from '@curbloop/domain/schedule/jobs';
import { Op } from 'sequelize';

import { Customer, recordActivity } from '../../customers/index.js';
import { loadCalendars, tomorrow } from '../calendar/service-days.js';
import { Job } from '../models.js';
import { withdrawJobs } from '../visits/cancel.js';
import { hold } from './find.js';
import { settle } from './settle.js';

/** An own price is for the home as it is, so it includes all of today's bins. */
export function agreedTerms(plan, { bins }, ownCents) {
  const hasOwnPrice = ownCents != null && ownCents !== priceFor(plan, bins);

  const terms = {
    planId: plan.id,
    planName: plan.name,
    frequency: plan.frequency,
    billingMode: plan.billingMode,
    extraBinCents: plan.extraBinCents,
    hasOwnPrice,
    priceCents: hasOwnPrice ? ownCents : plan.priceCents,
    binsIncluded: hasOwnPrice
      ? Math.max(plan.binsIncluded, countBins(bins))
      : plan.binsIncluded,
  };

  return { ...terms, totalCents: priceFor(terms, bins) };
}

/**
 * Gives `startOf(plan)`: the next visit and the count that a change to that
 * plan would give. The booked visit stays, unless they want us more often.
 */
export async function loadPlanStarts(ctx, subscription, customer) {
  const calendarOf = await loadCalendars(ctx);
  const calendar = calendarOf(customer.zoneId, subscription.countedFrom);
  const [soonest] = calendar.serviceDays(tomorrow(ctx), 1);

  const booked = await Job.of(ctx).findOne({
    where: {
      subscriptionId: subscription.id,
      kind: 'regular',
      status: OPEN_STATUSES,
      date: { [Op.gte]: ctx.today() },
    },
    order: ['madeFor'],
  });

  const visitsAYear = ({ frequency }) => FREQUENCIES[frequency].visitsPerYear;

  return (plan) => {
    const gain = visitsAYear(plan) - visitsAYear(subscription);

    if (gain === 0 && plan.frequency !== 'one_time') {
      return {
        date: booked?.date ?? null,
        countedFrom: subscription.countedFrom,
      };
    }

    const startsSooner =
      gain > 0 && !subscription.awaitsFirstVisit && booked?.date > soonest;

    return booked && !startsSooner
      ? { date: booked.date, countedFrom: booked.madeFor }
      : { date: soonest, countedFrom: weekdayNear(soonest, calendar.weekday) };
  };
}

/** The day after the billing month that is under way, if it was charged. */
function endOfPaidMonth(ctx, { anchorDate, goLiveDate, pausedAt }) {
  const today = ctx.today();
  const ranUntil = pausedAt ? dateIn(pausedAt, ctx.company.timeZone) : today;

  if (anchorDate > ranUntil || goLiveDate > ranUntil) return null;

  const end = billingDateFrom(anchorDate, addDays(ranUntil, 1));

  return end > today ? end : null;
}

/** A change of billing mode never charges twice for the same days. */
function billingChanges(ctx, subscription, plan, start) {
  if (plan.billingMode === subscription.billingMode) return {};

  if (plan.billingMode === 'monthly') {
    const { prepaidUntil } = subscription;
    const firstDay = start.date ?? ctx.today();

    return { anchorDate: prepaidUntil > firstDay ? prepaidUntil : firstDay };
  }

  const prepaidUntil = endOfPaidMonth(ctx, subscription);

  return prepaidUntil ? { prepaidUntil } : {};
}

async function dropOffCadence(ctx, subscription) {
  const coming = await Job.of(ctx).findAll({
    where: {
      subscriptionId: subscription.id,
      kind: 'regular',
      date: { [Op.gt]: ctx.today() },
    },
  });
  const extra = coming.filter((job) => !isInCadence(subscription, job.madeFor));

  await withdrawJobs(ctx, extra, 'replanned');

  // A date that a person chose would otherwise bring its visit back.
  await Job.of(ctx).update(
    { datedByHand: false, movedFrom: null },
    { where: { id: extra.map(({ id }) => id), status: 'cancelled' } },
  );
}

/** Moves a subscription to a plan's terms of today, or to an own price. */
export async function changeTerms(ctx, subscription, { plan, priceCents }) {
  await hold(ctx, subscription);

  const customer = await Customer.of(ctx).find(subscription.customerId);
  const start = (await loadPlanStarts(ctx, subscription, customer))(plan);

  await subscription.update({
    ...billingChanges(ctx, subscription, plan, start),
    ...agreedTerms(plan, customer, priceCents),
    countedFrom: start.countedFrom,
    comingPrice: null,
  });

  await dropOffCadence(ctx, subscription);
  await settle(ctx, [subscription.id]);
  await subscription.reload();

  await recordActivity(ctx, [
    {
      customerId: customer.id,
      text: msg('Changed the plan to {{plan}}, at {{priceCents}}'),
      values: { plan: plan.name, priceCents: subscription.totalCents },
    },
  ]);
  await ctx.emit('subscription.changed', { subscription, change: 'terms' });

  return subscription;
}
