import { addDays } from '@curbloop/domain/dates';
import { cadenceDates, weekdayAfter } from '@curbloop/domain/schedule/cadence';
import { Plan, Zone } from '@curbloop/server/modules/catalog';
import { Customer } from '@curbloop/server/modules/customers';

import {
  Closure,
  Job,
  Subscription,
} from '../../../server/src/modules/schedule/models.js';
import { settle } from '../../../server/src/modules/schedule/subscriptions/settle.js';
import { agreedTerms } from '../../../server/src/modules/schedule/subscriptions/terms.js';
import { isTestLogin } from '../logins.js';
import { writePastVisits } from '../past-visits.js';
import { dayOf } from '../times.js';

const CANCEL_REASONS = [
  'Moving away',
  'Moving away',
  'Too expensive',
  "Don't need it any more",
];

const OVERDUE_VISITS = 4;

function drawFrequency({ random, pick, size, today }, customer, joined) {
  if (isTestLogin(customer)) return 'weekly';
  if (joined > addDays(today, -10) && random() < 0.2) return 'one_time';

  const others = Object.entries(size.otherFrequencies).flatMap(
    ([frequency, weight]) => Array(weight).fill(frequency),
  );

  return random() < size.weeklyShare ? 'weekly' : pick(others);
}

function statusFields({ pick, today }, { status, statusChangedAt }) {
  if (status === 'cancelled') {
    return { cancelledAt: statusChangedAt, cancelReason: pick(CANCEL_REASONS) };
  }

  return (
    status === 'paused' && {
      pausedAt: statusChangedAt,
      pauseCause: 'customer',
      pausedUntil: pick([null, addDays(today, 12), addDays(today, 30)]),
    }
  );
}

export async function seed(demo) {
  const { ctx, today } = demo;
  const plans = await Plan.of(ctx).findAll();
  const customers = await Customer.of(ctx).findAll({
    where: { status: ['active', 'paused', 'cancelled'] },
    order: ['id'],
    raw: true,
  });
  const zones = await Zone.of(ctx).byIds(customers.map(({ zoneId }) => zoneId));

  await Subscription.of(ctx).createMany(
    customers.map((customer) => {
      const joined = dayOf(customer.createdAt);
      const frequency = drawFrequency(demo, customer, joined);
      const plan = plans.find((each) => each.frequency === frequency);
      const first = weekdayAfter(
        joined,
        zones.get(customer.zoneId).serviceWeekday,
      );

      return {
        customerId: customer.id,
        ...agreedTerms(plan, customer),
        ...statusFields(demo, customer),
        status: customer.status,
        anchorDate: first,
        countedFrom: first,
        awaitsFirstVisit: customer.origin !== 'import',
        createdAt: customer.createdAt,
      };
    }),
  );

  const holiday = weekdayAfter(addDays(today, 14), 4);

  await Closure.of(ctx).create({
    name: 'City holiday',
    kind: 'late',
    fromDate: holiday,
    toDate: addDays(holiday, 1),
  });
}

/** The days since the last start on which a subscription was served. */
function daysServed({ since, today }, subscription) {
  const stoppedAt = subscription.cancelledAt ?? subscription.pausedAt;
  const last = stoppedAt ? addDays(dayOf(stoppedAt), -1) : today;
  const days = [];

  for (const day of cadenceDates(subscription, since)) {
    if (day > last) break;

    days.push(day);
  }

  return days;
}

const leaveSomeOverdue = ({ ctx, today }) =>
  ctx.sql(
    `UPDATE jobs SET status = 'scheduled', photo_paths = '{}', edited_at = NULL,
       before_photo_paths = '{}', completed_at = NULL, completed_by = NULL
     WHERE id IN (
       SELECT id FROM jobs
       WHERE company_id = $companyId AND date = $date AND status = 'done'
         AND NOT is_first
       ORDER BY customer_id DESC LIMIT $count
     )`,
    { date: addDays(today, -2), count: OVERDUE_VISITS },
  );

export async function catchUp(demo) {
  const { ctx, today } = demo;
  const isFirstStart = !(await Job.of(ctx).findOne());
  const subscriptions = await Subscription.of(ctx).findAll({
    order: ['id'],
    raw: true,
  });
  const customers = await Customer.of(ctx).byIds(
    subscriptions.map(({ customerId }) => customerId),
    { attributes: ['id', 'zoneId', 'bins'], raw: true },
  );

  await writePastVisits(
    demo,
    subscriptions.map((subscription) => ({
      subscription,
      customer: customers.get(subscription.customerId),
      days: daysServed(demo, subscription),
    })),
  );

  if (isFirstStart) await leaveSomeOverdue(demo);

  await ctx.database.sql('ANALYZE jobs');
  await settle(
    ctx,
    subscriptions.map(({ id }) => id),
  );

  // Starting the demo in the afternoon should not send a day's reminders.
  const tomorrow = addDays(today, 1);

  await Job.of(ctx).update(
    { remindedFor: tomorrow },
    { where: { date: tomorrow } },
  );
}
