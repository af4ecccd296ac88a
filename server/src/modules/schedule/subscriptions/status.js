import { dateIn } from '@curbloop/domain/dates';
import { msg } from '@curbloop/domain/language';
import { Op } from 'sequelize';

import {
  Customer,
  recordActivity,
  setCustomerStatus,
} from '../../customers/index.js';
import { announce } from '../announce.js';
import { cutoffDate, tomorrow } from '../calendar/service-days.js';
import { Job } from '../models.js';
import { withdrawJobs } from '../visits/cancel.js';
import { hold } from './find.js';
import { settle } from './settle.js';

const scheduledVisits = (ctx, { id }, from, until) =>
  Job.of(ctx).findAll({
    where: {
      subscriptionId: id,
      status: 'scheduled',
      date: { [Op.gte]: from, ...(until && { [Op.lt]: until }) },
    },
  });

const CUSTOMER_STATUS_AFTER = {
  paused: 'paused',
  resumed: 'active',
  cancelled: 'cancelled',
};

async function finish(
  ctx,
  subscription,
  change,
  { text, values, from, ...facts },
) {
  const { customerId } = subscription;
  const customer = await Customer.of(ctx).find(customerId);

  await settle(ctx, [subscription.id], from);
  await subscription.reload();
  await setCustomerStatus(ctx, [customer], CUSTOMER_STATUS_AFTER[change]);
  await recordActivity(ctx, [{ customerId, text, values }]);
  await ctx.emit('subscription.changed', { subscription, change, ...facts });

  return subscription;
}

function describePause(cause, until) {
  if (cause === 'payment') return msg('Paused the plan, as payment failed');

  return until
    ? msg('Paused the plan until {{untilDate}}')
    : msg('Paused the plan');
}

/** Visits start again on `until`. A customer's pause spares one past its cutoff. */
export async function pauseSubscription(ctx, subscription, { cause, until }) {
  const { status } = await hold(ctx, subscription);

  // Paying ends a payment pause, so it must not take over someone's own.
  if (status === 'cancelled' || (status === 'paused' && cause === 'payment')) {
    return subscription;
  }

  await subscription.update({
    status: 'paused',
    pauseCause: cause,
    pausedAt: subscription.pausedAt ?? ctx.now(),
    pausedUntil: until ?? null,
  });

  const from = cause === 'customer' ? cutoffDate(ctx) : ctx.today();
  const visits = await scheduledVisits(ctx, subscription, from, until);

  await withdrawJobs(ctx, visits, 'paused');

  return finish(ctx, subscription, 'paused', {
    text: describePause(cause, until),
    values: { untilDate: until },
  });
}

const NOT_PAUSED = { pauseCause: null, pausedAt: null, pausedUntil: null };

/** Adds the pause that is ending, if any, to the subscription's past ones. */
const rememberPause = (ctx, { id }) =>
  ctx.sql(
    `UPDATE subscriptions
     SET past_pauses = past_pauses + tstzmultirange(tstzrange(paused_at, $now))
     WHERE company_id = $companyId AND id = $id AND paused_at < $now`,
    { id, now: ctx.now() },
  );

export async function resumeSubscription(ctx, subscription) {
  const { status, pausedAt, isPastDue } = await hold(ctx, subscription);

  if (status !== 'paused') return subscription;

  const today = ctx.today();
  const beganToday = dateIn(pausedAt, ctx.company.timeZone) === today;

  await rememberPause(ctx, subscription);
  await subscription.update({
    status: isPastDue ? 'past_due' : 'active',
    ...NOT_PAUSED,
  });

  return finish(ctx, subscription, 'resumed', {
    text: msg('Resumed the plan'),
    from: beganToday ? today : tomorrow(ctx),
    pausedAt,
  });
}

export async function cancelSubscription(ctx, subscription, { reason } = {}) {
  const { status } = await hold(ctx, subscription);

  if (status === 'cancelled') return subscription;

  await rememberPause(ctx, subscription);
  await subscription.update({
    status: 'cancelled',
    cancelledAt: ctx.now(),
    cancelReason: reason ?? null,
    comingPrice: null,
    ...NOT_PAUSED,
  });

  const visits = await scheduledVisits(ctx, subscription, ctx.today());

  await withdrawJobs(ctx, visits, 'ended');

  return finish(ctx, subscription, 'cancelled', {
    text: reason
      ? msg('Cancelled the plan: {{cancelReason}}')
      : msg('Cancelled the plan'),
    values: { cancelReason: reason },
  });
}

/** A paused or cancelled subscription keeps its status, and remembers this. */
export async function setPastDue(ctx, subscriptionId, isPastDue) {
  const changed = await ctx.sql(
    `UPDATE subscriptions SET is_past_due = $isPastDue,
       status = CASE WHEN status IN ('paused', 'cancelled') THEN status
                     WHEN $isPastDue THEN 'past_due' ELSE 'active' END
     WHERE company_id = $companyId AND id = $subscriptionId
       AND is_past_due <> $isPastDue
     RETURNING customer_id AS "customerId"`,
    { subscriptionId, isPastDue },
  );

  await announce(ctx, changed);
}
