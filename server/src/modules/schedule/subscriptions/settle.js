import { addDays } from '@curbloop/domain/dates';
import { countBins } from '@curbloop/domain/plans';
import { isOpen } from '@curbloop/domain/schedule/jobs';
import {
  MAX_DRIFT_DAYS,
  planVisits,
} from '@curbloop/domain/schedule/plan-visits';
import { visitPrice } from '@curbloop/domain/schedule/prices';
import chunk from 'lodash/chunk.js';

import { Customer } from '../../customers/index.js';
import { announce } from '../announce.js';
import { loadCalendars, tomorrow } from '../calendar/service-days.js';
import { Job, Subscription } from '../models.js';
import { tellOfDelays } from '../tell-customers.js';
import { lockSubscriptions } from './find.js';

const BATCH_SIZE = 2000;

const byDate = (one, other) => one.date.localeCompare(other.date);

const differs = (record, values) =>
  Object.entries(values).some(([field, value]) => record[field] !== value);

/** The visits that planning must know of, by subscription id. */
async function loadVisits(ctx, ids, today) {
  const rows = await ctx.sql(
    `SELECT jobs.id, subscription_id AS "subscriptionId", kind, date::text,
       made_for::text AS "madeFor", dated_by_hand AS "datedByHand",
       jobs.status, cancel_cause AS "cancelCause", zone_id AS "zoneId",
       is_first AS "isFirst", bin_count AS "binCount",
       amount_cents AS "amountCents"
     FROM subscriptions
     JOIN jobs ON jobs.company_id = $companyId
       AND subscription_id = subscriptions.id
     WHERE subscriptions.id = ANY($ids)
       AND (date >= $today OR made_for >= $since OR made_for = counted_from)`,
    { ids, today, since: addDays(today, -MAX_DRIFT_DAYS) },
  );

  const visits = new Map(ids.map((id) => [id, []]));

  for (const row of rows) visits.get(row.subscriptionId).push(row);

  return visits;
}

/** Monthly billing starts with the first visit, wherever that is moved to. */
const followsFirstVisit = (subscription, today) =>
  subscription.billingMode === 'monthly' &&
  subscription.awaitsFirstVisit &&
  subscription.anchorDate > today &&
  !subscription.prepaidUntil;

/** Adds to `writes` all that one subscription needs. */
function review(writes, customer, input) {
  const { subscription, visits, today } = input;
  const { bookings, extendOn } = planVisits(input);
  const saved = (id) => visits.find((visit) => visit.id === id);

  const coming = [
    ...visits.filter((visit) => isOpen(visit) && visit.date >= today),
    ...bookings.map((booking) => ({ ...saved(booking.id), ...booking })),
  ].sort(byDate);

  coming.forEach((visit, index) => {
    const details = {
      zoneId: customer.zoneId,
      binCount: countBins(customer.bins),
      isFirst: subscription.awaitsFirstVisit && index === 0,
      amountCents: visit.madeFor
        ? visitPrice(subscription, customer.bins, visit)
        : visit.amountCents,
    };

    if (!visit.id) {
      writes.created.push({
        ...visit,
        ...details,
        customerId: customer.id,
        subscriptionId: subscription.id,
      });
    } else if (differs(visit, details)) {
      writes.revised.push({ id: visit.id, ...details });
    }
  });

  writes.returned.push(...bookings.filter(({ id }) => id));

  // A newcomer was shown their dates. Others hear of a holiday as it nears.
  if (subscription.nextVisit) {
    writes.delayed.push(
      ...bookings
        .filter(({ id, closureId }) => !id && closureId)
        .map((booking) => ({ ...booking, customerId: customer.id })),
    );
  }

  const anchorDate = coming.find(({ madeFor }) => madeFor)?.date;

  if (
    anchorDate &&
    anchorDate !== subscription.anchorDate &&
    followsFirstVisit(subscription, today)
  ) {
    writes.reanchored.push({ ...subscription, anchorDate });
  }

  const nextVisit = coming[0]?.date ?? null;
  const reviewOn =
    [extendOn, nextVisit && addDays(nextVisit, 1)].filter(Boolean).sort()[0] ??
    null;

  if (differs(subscription, { nextVisit, reviewOn })) {
    writes.subscriptions.push({ id: subscription.id, nextVisit, reviewOn });
  }
}

async function saveAnchors(ctx, subscriptions) {
  if (subscriptions.length === 0) return;

  await Subscription.of(ctx).updateEach(
    subscriptions.map(({ id, anchorDate }) => ({ id, anchorDate })),
  );
  await ctx.emit('subscriptions.reanchored', { subscriptions });
}

async function save(ctx, { created, returned, revised, subscriptions }) {
  await Subscription.of(ctx).updateEach(subscriptions);
  await Job.of(ctx).updateEach(revised);
  await Job.of(ctx).updateEach(
    returned.map(({ id, date, closureId }) => ({
      id,
      date,
      closureId,
      status: 'scheduled',
      cancelCause: null,
      editedAt: ctx.now(),
    })),
  );

  const back = await Job.of(ctx).byIds(returned.map(({ id }) => id));
  const jobs = [...back.values(), ...(await Job.of(ctx).createMany(created))];

  if (jobs.length > 0) await ctx.emit('jobs.created', { jobs });

  return jobs;
}

async function settleBatch(ctx, ids, from) {
  const today = ctx.today();
  const subscriptions = await lockSubscriptions(
    ctx,
    { id: ids },
    { raw: true },
  );
  const calendarOf = await loadCalendars(ctx);
  const visitsOf = await loadVisits(ctx, ids, today);
  const customers = await Customer.of(ctx).byIds(
    subscriptions.map(({ customerId }) => customerId),
    { attributes: ['id', 'zoneId', 'bins'], raw: true },
  );

  const writes = {
    created: [],
    returned: [],
    revised: [],
    delayed: [],
    subscriptions: [],
    reanchored: [],
  };

  for (const subscription of subscriptions) {
    const customer = customers.get(subscription.customerId);

    review(writes, customer, {
      subscription,
      visits: visitsOf.get(subscription.id),
      calendar: calendarOf(customer.zoneId, subscription.countedFrom),
      today,
      from,
    });
  }

  await saveAnchors(ctx, writes.reanchored);
  await tellOfDelays(ctx, writes.delayed);
  await announce(ctx, subscriptions);

  return save(ctx, writes);
}

/**
 * The last step of every change. It makes or brings back the visits that these
 * subscriptions lack, keeps coming ones true to the home's zone, bins and
 * price, and sets `nextVisit`. Gives each one's earliest new visit, by its id.
 */
export async function settle(ctx, subscriptionIds, from = tomorrow(ctx)) {
  const ids = [...new Set(subscriptionIds)];
  const earliest = new Map();

  for (const batch of chunk(ids, BATCH_SIZE)) {
    for (const job of await settleBatch(ctx, batch, from)) {
      const known = earliest.get(job.subscriptionId);

      if (!known || job.date < known.date) {
        earliest.set(job.subscriptionId, job);
      }
    }
  }

  return earliest;
}

export const settleAfter = (ctx, jobs) =>
  settle(
    ctx,
    jobs.map((job) => job.subscriptionId),
  );
