import { conflict, defineSettings, refused, t } from '#platform';

import { Batch, Recipient } from '../models.js';
import { findHomes, townLineOf } from './audiences.js';

// Cards outlive a deleted batch, so its number is never used again.
const numbering = defineSettings('postcards', { lastBatch: 0 });

const { compare } = new Intl.Collator('en', { numeric: true });

async function nextNumber(ctx) {
  await ctx.lock('postcard-batches');

  const lastBatch = (await numbering.read(ctx)).lastBatch + 1;

  await numbering.change(ctx, { lastBatch });

  return lastBatch;
}

/** Fixes who gets a card, in order of ZIP code, street and house number. */
export async function createBatch(ctx, campaign, input) {
  if (campaign.kind !== 'postcard') {
    throw conflict('not_a_postcard', t('Only a postcard can have a batch'));
  }

  const { audience, metres, filter = campaign.audienceFilter } = input;
  const { homes } = await findHomes(ctx, { ...input, filter });

  if (homes.length === 0) {
    throw refused('no_audience', t('Nobody is in this audience'));
  }

  const batch = await Batch.of(ctx).create({
    campaignId: campaign.id,
    number: await nextNumber(ctx),
    audience,
    metres: audience === 'neighbors' ? metres : null,
    cardCount: homes.length,
  });

  await Recipient.of(ctx).createMany(
    homes
      .sort((first, second) => compare(first.key, second.key))
      .map((home, position) => ({
        batchId: batch.id,
        position,
        customerId: home.customerId,
        name: home.name,
        streetLine: home.streetLine,
        townLine: townLineOf(home),
      })),
  );

  await campaign.update({ status: 'active' });
  await ctx.changed(['campaigns']);

  return batch;
}

export const recipientsOf = (ctx, batch) =>
  Recipient.of(ctx).findAll({
    where: { batchId: batch.id },
    attributes: ['name', 'streetLine', 'townLine'],
    order: ['position'],
    raw: true,
  });
