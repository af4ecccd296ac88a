import { msg } from '@curbloop/domain/language';
import { countBins } from '@curbloop/domain/plans';
import { weekdayNear } from '@curbloop/domain/schedule/cadence';
import { visitPrice } from '@curbloop/domain/schedule/prices';
import { isSpent } from '@curbloop/domain/schedule/subscriptions';
import { v7 as newId } from 'uuid';

import { conflict, fieldError, t } from '#platform';

import { recordActivity, setCustomerStatus } from '../../customers/index.js';
import { loadCalendars, tomorrow } from '../calendar/service-days.js';
import { Job, Subscription } from '../models.js';
import { withdrawJobs } from '../visits/cancel.js';
import { LIVE, lockSubscriptions } from './find.js';
import { settle, settleAfter } from './settle.js';
import { agreedTerms } from './terms.js';

const hasPlan = () =>
  conflict('has_plan', t('This customer already has a plan'));

/** A one-time clean that is over makes way for a new plan. No other does. */
async function makeWay(ctx, customerIds) {
  const live = await lockSubscriptions(ctx, {
    customerId: customerIds,
    ...LIVE,
  });

  if (live.length === 0) return;

  if (!live.every(isSpent)) throw hasPlan();

  await Subscription.of(ctx).update(
    { status: 'cancelled', cancelledAt: ctx.now(), pausedUntil: null },
    { where: { id: live.map(({ id }) => id) } },
  );
}

/**
 * Extra visits that earlier plans left join the new ones, which would otherwise
 * plan without seeing them. One on a day that is now booked is merged.
 */
async function adoptExtraVisits(ctx, subscriptions) {
  const planOf = new Map(
    subscriptions.map((each) => [each.customerId, each.id]),
  );
  const scheduled = (customerId, kind) =>
    Job.of(ctx).findAll({ where: { customerId, kind, status: 'scheduled' } });

  const extras = await scheduled([...planOf.keys()], ['extra', 'reclean']);

  if (extras.length === 0) return;

  const dayOf = ({ customerId, date }) => `${customerId} ${date}`;
  const customerIds = extras.map(({ customerId }) => customerId);
  const taken = new Set((await scheduled(customerIds, 'regular')).map(dayOf));
  const merged = extras.filter((job) => taken.has(dayOf(job)));
  const adopted = extras.map(({ id, customerId }) => ({
    id,
    subscriptionId: planOf.get(customerId),
  }));

  await withdrawJobs(ctx, merged, 'merged');
  await Job.of(ctx).updateEach(adopted);
  await settleAfter(ctx, [...extras, ...adopted]);
}

function firstDayOf(
  { customer, plan, firstDate },
  { calendarOf, today, soonest },
) {
  if (!customer.zoneId && !firstDate) {
    throw fieldError(
      'planId',
      'no_zone',
      t('No zone serves this address. Add its ZIP code to a zone first.'),
    );
  }

  const calendar = calendarOf(customer.zoneId, firstDate);
  const isMissed = plan.frequency === 'one_time' && firstDate < today;
  const isUsable = firstDate && !isMissed && !calendar.isClosed(firstDate);

  const date = isUsable
    ? firstDate
    : calendar.serviceDays(firstDate > today ? firstDate : soonest, 1)[0];

  const madeFor = weekdayNear(date, calendar.weekday);
  const isUsual = calendar.serve(madeFor)?.date === date;

  // Planning books usual days from tomorrow on. Any other is booked here.
  return {
    date,
    madeFor,
    byHand: date === today || (date > today && !isUsual),
  };
}

/** Someone who comes back has had their first visit already. */
async function cleanedBefore(ctx, customerIds) {
  const rows = await ctx.sql(
    `SELECT DISTINCT customer_id AS id FROM jobs
     WHERE company_id = $companyId AND customer_id = ANY($customerIds)
       AND status = 'done'`,
    { customerIds },
  );

  return new Set(rows.map(({ id }) => id));
}

const pausedFields = (ctx) => ({ pausedAt: ctx.now(), pauseCause: 'office' });

function draftOf(ctx, entry, days, { origin, termsWording, returning }) {
  const { customer, plan, priceCents, goLiveDate, status = 'active' } = entry;
  const { date, madeFor, byHand } = firstDayOf(entry, days);

  const subscription = {
    id: newId(),
    customerId: customer.id,
    ...agreedTerms(plan, customer, priceCents),
    ...(status === 'paused' && pausedFields(ctx)),
    status,
    anchorDate: date,
    countedFrom: madeFor,
    awaitsFirstVisit: origin !== 'import' && !returning.has(customer.id),
    goLiveDate,
    termsWording,
  };

  const job = byHand &&
    status === 'active' && {
      customerId: customer.id,
      subscriptionId: subscription.id,
      zoneId: customer.zoneId,
      date,
      madeFor,
      datedByHand: true,
      isFirst: subscription.awaitsFirstVisit,
      binCount: countBins(customer.bins),
      amountCents: visitPrice(subscription, customer.bins, { date, madeFor }),
    };

  return { customer, subscription, job };
}

/**
 * Puts `{customer, plan, firstDate?, priceCents?, goLiveDate?, status?}` entries
 * on their plans, and gives a `{subscription, customer, job}` for each.
 * `priceCents` is the whole home's own price. A paused one has no `job`.
 */
export async function startSubscriptions(ctx, entries, options = {}) {
  if (entries.length === 0) return [];

  const customerIds = entries.map(({ customer }) => customer.id);

  await makeWay(ctx, customerIds);

  const returning = await cleanedBefore(ctx, customerIds);
  const days = {
    calendarOf: await loadCalendars(ctx),
    today: ctx.today(),
    soonest: tomorrow(ctx),
  };
  const drafts = entries.map((entry) =>
    draftOf(ctx, entry, days, { ...options, returning }),
  );
  const rows = drafts.map(({ subscription }) => subscription);
  const ids = rows.map(({ id }) => id);

  const { length } = await Subscription.of(ctx).createManyOnce(rows);

  if (length < rows.length) throw hasPlan();

  const jobs = await Job.of(ctx).createMany(
    drafts.map(({ job }) => job).filter(Boolean),
  );

  if (jobs.length > 0) await ctx.emit('jobs.created', { jobs });

  const firstJobs = await settle(ctx, ids);

  await adoptExtraVisits(ctx, rows);

  const saved = await Subscription.of(ctx).byIds(ids);

  for (const job of jobs) firstJobs.set(job.subscriptionId, job);

  const started = drafts.map(({ customer, subscription: { id } }) => ({
    subscription: saved.get(id),
    customer,
    job: firstJobs.get(id) ?? null,
  }));

  for (const status of ['active', 'paused']) {
    const those = started.filter((each) => each.subscription.status === status);

    await setCustomerStatus(
      ctx,
      those.map(({ customer }) => customer),
      status,
    );
  }

  await recordActivity(
    ctx,
    rows.map(({ customerId, planName, totalCents }) => ({
      customerId,
      text: msg('Started the {{plan}} plan, at {{priceCents}}'),
      values: { plan: planName, priceCents: totalCents },
    })),
  );
  await ctx.emit('subscriptions.started', { started, ...options });

  return started;
}
