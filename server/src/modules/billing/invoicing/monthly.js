import { linesTotalling } from '@curbloop/domain/billing/bills';
import {
  billingDateFrom,
  isCovered,
  monthsDue,
} from '@curbloop/domain/billing/months';
import { addDays, dateIn } from '@curbloop/domain/dates';
import chunk from 'lodash/chunk.js';
import { Op } from 'sequelize';

import { droppedRanges, Job, Subscription } from '../../schedule/index.js';
import { lockCustomers } from '../customers.js';
import { BillingCycle } from '../models.js';
import { isRunning } from '../payments/standing.js';
import { draftInvoices, openDrafts } from './issue.js';

const BATCH = 200;

const isMonthly = ({ billingMode }) => billingMode === 'monthly';

/** The next day to bill a subscription as it now stands, or null for none. */
function nextDateOf(subscription, earliest) {
  const { anchorDate, goLiveDate, pausedUntil } = subscription;

  if (!isMonthly(subscription)) return null;
  if (!isRunning(subscription) && !pausedUntil) return null;

  const from = [earliest, goLiveDate, pausedUntil]
    .filter(Boolean)
    .sort()
    .at(-1);

  return billingDateFrom(anchorDate, from);
}

const saveNextDates = (ctx, cycles) =>
  ctx.sql(
    `INSERT INTO billing_cycles
       (id, company_id, subscription_id, next_date, created_at)
     SELECT gen_random_uuid(), $companyId, id, "nextDate", $now
     FROM json_to_recordset($cycles) AS cycles (id uuid, "nextDate" date)
     ON CONFLICT (company_id, subscription_id)
     DO UPDATE SET next_date = excluded.next_date`,
    { cycles: JSON.stringify(cycles), now: ctx.now() },
  );

function billsFor(subscription, customer, months, closures) {
  const closed = closures.filter(
    ({ zoneIds }) => zoneIds?.includes(customer.zoneId) ?? true,
  );

  return months
    .filter((month) => !isCovered(month, closed))
    .map(({ fromDate, toDate }) => ({
      customerId: customer.id,
      kind: 'monthly',
      sourceKey: `month:${subscription.id}:${fromDate}`,
      lines: linesTotalling(
        subscription.totalCents,
        subscription,
        customer.bins,
      ),
      serviceDate: fromDate,
      serviceEndDate: toDate,
    }));
}

/** Bills locked subscriptions for each month begun by `lastDayOf(subscription)`. */
async function billMonths(ctx, subscriptions, lastDayOf = () => ctx.today()) {
  const cycles = await BillingCycle.of(ctx).findAll({
    where: { subscriptionId: subscriptions.map(({ id }) => id) },
  });
  const nextDates = new Map(
    cycles.map((cycle) => [cycle.subscriptionId, cycle.nextDate]),
  );
  const due = subscriptions.filter(
    (each) =>
      nextDates.get(each.id) && nextDates.get(each.id) <= lastDayOf(each),
  );

  if (due.length === 0) return;

  const closures = await droppedRanges(ctx);
  const customers = await lockCustomers(
    ctx,
    due.map(({ customerId }) => customerId),
  );

  const bills = [];
  const advanced = [];

  for (const subscription of due) {
    const { id, anchorDate, customerId } = subscription;
    const { months, nextDate } = monthsDue(
      { anchorDate, nextDate: nextDates.get(id) },
      lastDayOf(subscription),
    );

    bills.push(
      ...billsFor(subscription, customers.get(customerId), months, closures),
    );
    advanced.push({ id, nextDate });
  }

  const system = ctx.for(ctx.company);
  const drafts = await draftInvoices(system, customers, bills);

  await saveNextDates(ctx, advanced);
  await openDrafts(system, customers, drafts);
}

/** Sweep: bills the months that have begun, however long ago. */
export async function billDueMonths(ctx) {
  const due = await ctx.sql(
    `SELECT subscriptions.id FROM billing_cycles AS cycles
     JOIN subscriptions ON subscriptions.id = cycles.subscription_id
     WHERE cycles.company_id = $companyId AND next_date <= $today
       AND status IN ('active', 'past_due')
     ORDER BY next_date`,
    { today: ctx.today() },
  );

  for (const batch of chunk(due, BATCH)) {
    const where = { id: batch.map(({ id }) => id) };

    await ctx.transaction(async () => {
      const options = { where, order: ['id'], lock: true };
      const subscriptions = await Subscription.of(ctx).findAll(options);

      await billMonths(ctx, subscriptions.filter(isRunning));
    });
  }
}

/** Dates the next monthly invoice afresh, as after a change of go-live date. */
export async function restartCycles(ctx, subscriptions, from = ctx.today()) {
  const cycles = subscriptions.map((subscription) => ({
    id: subscription.id,
    nextDate: nextDateOf(subscription, from),
  }));

  if (cycles.length > 0) await saveNextDates(ctx, cycles);
}

export const startCycles = (ctx, { started }) =>
  restartCycles(
    ctx,
    started.map(({ subscription }) => subscription).filter(isMonthly),
  );

/** Whether the visits that were booked when a pause began are all still on. */
async function keptEveryVisit(ctx, subscription, { pausedAt, pausedOn }) {
  const visits = await Job.of(ctx).findAll({
    attributes: ['status'],
    where: {
      subscriptionId: subscription.id,
      date: { [Op.gte]: pausedOn },
      createdAt: { [Op.lt]: pausedAt },
      [Op.or]: [{ status: 'scheduled' }, { cancelCause: 'paused' }],
    },
  });

  return (
    visits.length > 0 && visits.every(({ status }) => status === 'scheduled')
  );
}

/** A pause that turns out to have cost no visit excuses no month. */
async function billedFrom(ctx, subscription, pausedAt) {
  if (!pausedAt || !isMonthly(subscription)) return ctx.today();

  const pausedOn = dateIn(pausedAt, ctx.company.timeZone);
  const isOwed = await keptEveryVisit(ctx, subscription, {
    pausedAt,
    pausedOn,
  });

  return isOwed ? pausedOn : ctx.today();
}

/**
 * A month that began before the change is owed, even if no sweep has run.
 * `pausedAt` is the start of the pause that a resumption ends.
 */
export async function followSubscription(ctx, { subscription, pausedAt }) {
  if (isMonthly(subscription)) await billMonths(ctx, [subscription]);

  const from = await billedFrom(ctx, subscription, pausedAt);

  await restartCycles(ctx, [subscription], from);
}

/** After downtime, months that began under the old price are billed at it. */
export async function billBeforeNewPrices(ctx, { changes }) {
  const dates = new Map(
    changes.map((each) => [each.subscriptionId, each.date]),
  );
  const subscriptions = await Subscription.of(ctx).findAll({
    where: { id: [...dates.keys()], billingMode: 'monthly' },
  });

  await billMonths(ctx, subscriptions, ({ id }) => addDays(dates.get(id), -1));
}
