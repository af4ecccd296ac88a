import { msg } from '@curbloop/domain/language';
import { countBins } from '@curbloop/domain/plans';
import { extraVisitPrice } from '@curbloop/domain/schedule/prices';

import { conflict, t } from '#platform';

import { Job } from '../models.js';
import { requirePriceSetter } from '../price-guards.js';
import { hold, subscriptionOf } from '../subscriptions/find.js';
import { settleAfter } from '../subscriptions/settle.js';
import { requireFreeDay } from './access.js';
import { recordForJobs } from './history.js';

function priceOfExtra(ctx, subscription, { kind, amountCents }) {
  if (kind === 'reclean') return 0;

  const usual = extraVisitPrice(subscription);

  if ((amountCents ?? usual) !== usual) requirePriceSetter(ctx);

  return amountCents ?? usual;
}

export async function addExtraVisit(ctx, customer, input) {
  const { id: customerId, zoneId } = customer;
  const subscription = await subscriptionOf(ctx, customerId);

  if (!subscription || customer.erasedAt) {
    throw conflict('no_plan', t('Start a plan for this customer first'));
  }

  const visit = { customerId, zoneId, date: input.date, kind: input.kind };

  await hold(ctx, subscription);
  await requireFreeDay(ctx, visit);

  const job = await Job.of(ctx).create({
    ...visit,
    subscriptionId: subscription.id,
    datedByHand: true,
    binCount: countBins(customer.bins),
    amountCents: priceOfExtra(ctx, subscription, input),
  });

  await recordForJobs(
    ctx,
    [job],
    job.kind === 'reclean'
      ? msg('Added a free re-clean on {{date}}')
      : msg('Added an extra visit on {{date}}'),
  );
  await ctx.emit('jobs.created', { jobs: [job] });
  await settleAfter(ctx, [job]);

  return job;
}
