/** Visits follow their home's bins and zone, and their zone's weekday. */
import { addDays, weekdayOf } from '@curbloop/domain/dates';
import { priceFor } from '@curbloop/domain/plans';
import { dueDate, weekdayNear } from '@curbloop/domain/schedule/cadence';
import { Op } from 'sequelize';

import { fieldError, t } from '#platform';

import { Zone } from '../catalog/index.js';
import { Customer } from '../customers/index.js';
import { loadCalendars, lockCalendar } from './calendar/service-days.js';
import { Job } from './models.js';
import { newWeekdayNotice } from './notices.js';
import { tellCustomers } from './tell-customers.js';
import { LIVE, lockSubscriptions } from './subscriptions/find.js';
import { settle } from './subscriptions/settle.js';
import { withdrawJobs } from './visits/cancel.js';
import { moveMany } from './visits/move-many.js';

/** Where a visit goes when its weekday changes. One on an odd day stays. */
function moveToWeekday(job, { subscription, calendar, oldWeekday }, today) {
  const oldDue = job.closureId ? addDays(job.date, -1) : job.date;

  if (job.datedByHand && weekdayOf(oldDue) !== oldWeekday) {
    return { job, date: job.date };
  }

  let due = job.datedByHand
    ? weekdayNear(oldDue, calendar.weekday)
    : dueDate(subscription, job.madeFor, calendar.weekday);

  // A one-time clean may have been put off far from the day it was made for.
  if (subscription.frequency === 'one_time') {
    due = weekdayNear(oldDue, calendar.weekday);
  }

  while (due <= today) due = addDays(due, 7);

  return { job, byHand: job.datedByHand, date: null, ...calendar.serve(due) };
}

/** Takes `{customerId, zoneId, oldWeekday}` homes. */
async function followWeekday(ctx, homes) {
  const today = ctx.today();
  const homeOf = new Map(homes.map((home) => [home.customerId, home]));
  const where = { customerId: [...homeOf.keys()], ...LIVE };
  const subscriptions = await lockSubscriptions(ctx, where, { raw: true });
  const calendarOf = await loadCalendars(ctx);
  const changed = new Map();

  for (const subscription of subscriptions) {
    const { zoneId, oldWeekday } = homeOf.get(subscription.customerId);
    const calendar = calendarOf(zoneId, subscription.countedFrom);

    if (calendar.weekday !== oldWeekday) {
      changed.set(subscription.id, { subscription, calendar, oldWeekday });
    }
  }

  const jobs = await Job.of(ctx).findAll({
    where: {
      subscriptionId: [...changed.keys()],
      status: 'scheduled',
      date: { [Op.gt]: today },
    },
    order: ['date'],
    raw: true,
  });
  const wanted = jobs.map((job) =>
    moveToWeekday(job, changed.get(job.subscriptionId), today),
  );
  const dropped = wanted.filter(({ date }) => !date).map(({ job }) => job);

  await withdrawJobs(ctx, dropped, 'closure');

  const moves = await moveMany(
    ctx,
    wanted.filter(({ job, date }) => date && date !== job.date),
  );

  await settle(
    ctx,
    subscriptions.map(({ id }) => id),
  );
  await tellCustomers(
    ctx,
    newWeekdayNotice,
    moves.map(({ job }) => ({
      customerId: job.customerId,
      values: ({ format }) => ({
        weekday: format.weekday(
          changed.get(job.subscriptionId).calendar.weekday,
        ),
        date: format.date(job.date),
      }),
    })),
  );
}

export async function followZones(ctx, { changes }) {
  const oldZones = await Zone.of(ctx).byIds(
    changes.map(({ fromZoneId }) => fromZoneId),
  );

  await followWeekday(
    ctx,
    changes.map(({ customer, fromZoneId }) => ({
      customerId: customer.id,
      zoneId: customer.zoneId,
      oldWeekday: oldZones.get(fromZoneId)?.serviceWeekday,
    })),
  );
}

export async function followZoneWeekday(ctx, { zone, previous }) {
  if (!previous || previous.serviceWeekday === zone.serviceWeekday) return;

  await lockCalendar(ctx);

  const customers = await Customer.of(ctx).findAll({
    attributes: ['id'],
    where: { zoneId: zone.id },
    raw: true,
  });

  await followWeekday(
    ctx,
    customers.map(({ id }) => ({
      customerId: id,
      zoneId: zone.id,
      oldWeekday: previous.serviceWeekday,
    })),
  );
}

export async function followCustomer(ctx, { customer, changed, previous }) {
  if (!changed.includes('bins') && !changed.includes('zoneId')) return;

  const where = { customerId: customer.id, ...LIVE };
  const [subscription] = await lockSubscriptions(ctx, where);

  if (!subscription) return;

  if (changed.includes('zoneId')) {
    if (!customer.zoneId) {
      throw fieldError(
        'address',
        'outside_zones',
        t(
          "That address is outside our service area, so the plan can't move there",
        ),
      );
    }

    await followZones(ctx, {
      changes: [{ customer, fromZoneId: previous.zoneId }],
    });
  }

  if (changed.includes('bins')) {
    await subscription.update({
      totalCents: priceFor(subscription, customer.bins),
    });
    await settle(ctx, [subscription.id]);
    await ctx.emit('subscription.changed', { subscription, change: 'terms' });
  }
}
