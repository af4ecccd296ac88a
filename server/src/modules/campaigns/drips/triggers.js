import { stillMatches, TRIGGERS } from '@curbloop/domain/campaigns/drips';

import { Campaign } from '../models.js';
import { startRuns, stopRuns } from './runs.js';

const liveDrips = (ctx, where) =>
  Campaign.of(ctx).findAll({
    where: { ...where, kind: 'drip', status: 'active' },
    order: ['id'],
  });

async function fire(ctx, trigger, candidates) {
  const customers = candidates.filter(
    ({ status }) => status === TRIGGERS[trigger].status,
  );

  if (customers.length === 0) return;

  for (const campaign of await liveDrips(ctx, { trigger })) {
    await startRuns(ctx, campaign, customers);
  }
}

export const triggerListeners = {
  async 'subscriptions.started'(ctx, { started, origin }) {
    const customers = started.map(({ customer }) => customer);

    if (origin !== 'import') await fire(ctx, 'enrolled', customers);
  },

  async 'customers.created'(ctx, { customers }) {
    const newcomers = customers.filter(({ origin }) => origin !== 'import');

    await fire(ctx, 'waitlist', newcomers);
  },

  async 'customers.status_changed'(ctx, { changes }) {
    const customers = changes.map(({ customer }) => customer);

    for (const campaign of await liveDrips(ctx)) {
      const leavers = customers.filter((each) => !stillMatches(campaign, each));

      await stopRuns(ctx, campaign, leavers);
    }

    await fire(ctx, 'cancelled', customers);
    await fire(ctx, 'waitlist', customers);
  },
};
