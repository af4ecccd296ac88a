import { joinPath } from '@curbloop/domain/enrollment/signup';

import { Customer } from '../../customers/index.js';
import { Batch } from '../models.js';

const sourceOf = (batch) => `postcard-${batch.number}`;

/** Those who only looked, or joined the waitlist, have not signed up. */
const broughtBy = (batches) => ({
  source: batches.map(sourceOf),
  status: ['active', 'paused', 'cancelled'],
  erasedAt: null,
});

export async function presentBatches(ctx, batches) {
  const counts = await Customer.of(ctx).count({
    where: broughtBy(batches),
    group: ['source'],
  });
  const signUps = new Map(counts.map(({ source, count }) => [source, count]));

  return batches.map((batch) => ({
    id: batch.id,
    companyId: batch.companyId,
    campaignId: batch.campaignId,
    number: batch.number,
    audience: batch.audience,
    metres: batch.metres,
    cardCount: batch.cardCount,
    source: sourceOf(batch),
    link: ctx.appLink(
      `${joinPath(ctx.company.slug)}?source=${sourceOf(batch)}`,
    ),
    signUpCount: signUps.get(sourceOf(batch)) ?? 0,
    createdAt: batch.createdAt,
  }));
}

/** The batches of these campaigns, newest first. */
export async function batchesOf(ctx, campaigns) {
  const batches = await Batch.of(ctx).findAll({
    where: { campaignId: campaigns.map(({ id }) => id) },
    order: [['number', 'DESC']],
  });

  return presentBatches(ctx, batches);
}

export const signUpsOf = (ctx, batch) =>
  Customer.of(ctx).findAll({
    where: broughtBy([batch]),
    attributes: ['id', 'name', 'streetLine', 'status'],
    order: [['createdAt', 'DESC']],
    raw: true,
  });
