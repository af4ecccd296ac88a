import { Op } from 'sequelize';

import { followClean, followSkips } from './first-clean.js';
import { Onboarding } from './models.js';
import { announce, reviewCompletion } from './records.js';
import {
  withdrawNeedlessReminders,
  withdrawOutdatedReminders,
} from './reminders.js';
import { beginOnboarding, SETUP_LINK } from './welcome.js';

const UNDER_WAY = { startedOn: { [Op.ne]: null }, completedAt: null };

async function newCustomerIds(ctx, where) {
  const onboardings = await Onboarding.of(ctx).findAll({
    attributes: ['customerId'],
    where: { ...where, ...UNDER_WAY },
  });

  return onboardings.map(({ customerId }) => customerId);
}

/** Most changes are to settled customers, and needn't refresh the queue. */
async function announceIfNew(ctx, where) {
  const customerIds = await newCustomerIds(ctx, where);

  if (customerIds.length > 0) await announce(ctx, customerIds);
}

async function followVisits(ctx, changes) {
  const customerIds = await newCustomerIds(ctx, {
    customerId: changes.map(({ job }) => job.customerId),
  });

  if (customerIds.length === 0) return;

  await withdrawOutdatedReminders(ctx, customerIds);
  await announce(ctx, customerIds);
}

async function followSetup(ctx, customerIds) {
  await withdrawNeedlessReminders(ctx, customerIds);
  await announceIfNew(ctx, { customerId: customerIds });
}

async function followPayments(ctx, { invoices }) {
  const customerId = invoices.map((invoice) => invoice.customerId);

  for (const id of await newCustomerIds(ctx, { customerId })) {
    await reviewCompletion(ctx, { ...UNDER_WAY, customerId: id });
  }
}

export const listeners = {
  'subscriptions.started': beginOnboarding,
  'job.completed': followClean,
  'jobs.skipped': followSkips,

  'job.reopened': (ctx, { job }) =>
    reviewCompletion(ctx, { customerId: job.customerId }),

  'invoices.paid': followPayments,

  'jobs.moved': (ctx, { moves }) => followVisits(ctx, moves),
  'jobs.cancelled': (ctx, { cancellations }) =>
    followVisits(ctx, cancellations),

  'subscription.changed': (ctx, { subscription }) =>
    announceIfNew(ctx, { customerId: subscription.customerId }),

  'customer.updated': (ctx, { customer }) => followSetup(ctx, [customer.id]),
  'customers.pins_moved': (ctx, { customerIds }) =>
    followSetup(ctx, customerIds),

  async 'card.changed'(ctx, { customerId }) {
    await withdrawNeedlessReminders(ctx, [customerId]);
    await announce(ctx, [customerId]);
  },

  async 'deliveries.settled'(ctx, { deliveries }) {
    const copies = deliveries.filter(
      ({ extras }) => extras?.path === SETUP_LINK.path,
    );

    if (copies.length > 0) {
      await announceIfNew(ctx, {
        customerId: copies.map(({ customerId }) => customerId),
      });
    }
  },

  'customer.erased': (ctx, { customer }) =>
    Onboarding.of(ctx).destroy({ where: { customerId: customer.id } }),
};
