import { addDays } from '@curbloop/domain/dates';
import { isOpen, OPEN_STATUSES } from '@curbloop/domain/schedule/jobs';
import { Op } from 'sequelize';

import { balancesOf } from '../billing/index.js';
import { presentCustomer } from '../customers/index.js';
import { stopsAheadOf } from '../fieldwork/index.js';
import { referralRewards } from '../referrals/index.js';
import {
  Job,
  presentJob,
  presentSubscription,
  subscriptionOf,
} from '../schedule/index.js';

const SKIP_SHOWN_DAYS = 7;

const findVisit = (ctx, customer, where, direction) =>
  Job.of(ctx).findOne({
    where: { customerId: customer.id, ...where },
    order: [
      ['date', direction],
      ['id', direction],
    ],
  });

export const findNextVisit = (ctx, customer) =>
  findVisit(
    ctx,
    customer,
    { status: OPEN_STATUSES, date: { [Op.gte]: ctx.today() } },
    'ASC',
  );

/** Their latest visit, if it is overdue or was skipped in the last week. */
async function findMissedVisit(ctx, customer) {
  const today = ctx.today();
  const behindUs = [
    { status: ['done', 'skipped'] },
    { status: OPEN_STATUSES, date: { [Op.lt]: today } },
  ];
  const latest = await findVisit(ctx, customer, { [Op.or]: behindUs }, 'DESC');

  if (!latest || latest.status === 'done') return null;

  const isRecent = latest.date >= addDays(today, -SKIP_SHOWN_DAYS);

  return isOpen(latest) || isRecent ? latest : null;
}

/** Of the day's route a customer gets a count, and no place or address. */
export async function describeHome(ctx, customer) {
  const { id } = customer;

  const next = await findNextVisit(ctx, customer);
  const last = await findVisit(ctx, customer, { status: 'done' }, 'DESC');
  const missed = await findMissedVisit(ctx, customer);
  const subscription = await subscriptionOf(ctx, id);
  const balances = (await balancesOf(ctx, [id])).get(id);

  return {
    customer: presentCustomer(ctx, customer),
    subscription: presentSubscription(subscription),
    nextVisit: next && presentJob(ctx, next),
    stopsAhead: next && (await stopsAheadOf(ctx, next)),
    lastClean: last && presentJob(ctx, last),
    missedVisit: missed && presentJob(ctx, missed),
    isPastDue: subscription?.isPastDue ?? false,
    referralRewards: await referralRewards.read(ctx),
    ...balances,
  };
}
