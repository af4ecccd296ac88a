import { randomInt } from 'node:crypto';

import { drawCode } from '@curbloop/domain/codes';
import { GIFT_CODE_LENGTH, stageOf } from '@curbloop/domain/rewards/gift-cards';

import { conflict, t } from '#platform';

import { announce } from './announce.js';
import { emailCard } from './email.js';
import { GiftCard, GiftCardBatch } from './models.js';
import { requireRedeemable } from './refusals.js';

const draftCard = (ctx, details) => ({
  code: drawCode(GIFT_CODE_LENGTH, randomInt),
  balanceCents: details.initialCents,
  issuedBy: ctx.actor.name,
  activatedAt: ctx.now(),
  ...details,
});

export async function issueCard(ctx, details) {
  const [card] = await GiftCard.of(ctx).createMany([draftCard(ctx, details)]);

  if (card.recipientEmail) await emailCard(ctx, card);

  await announce(ctx);

  return card;
}

export async function issueBatch(ctx, details) {
  const batch = await GiftCardBatch.of(ctx).create(details);

  const shared = {
    batchId: batch.id,
    kind: 'physical',
    initialCents: batch.initialCents,
    activatedAt: batch.startsInactive ? null : batch.createdAt,
    createdAt: batch.createdAt,
  };

  await GiftCard.of(ctx).createMany(
    Array.from({ length: batch.count }, () => draftCard(ctx, shared)),
  );
  await announce(ctx);

  return batch;
}

/** Gives a locked card its value, as it is sold. */
export async function activateCard(ctx, card) {
  if (stageOf(card) !== 'unsold') {
    requireRedeemable(card);

    throw conflict('gift_sold', t('This gift card was activated already'));
  }

  await card.update({ activatedAt: ctx.now(), activatedBy: ctx.actor.name });
  await announce(ctx);
}

/** Voids those of the cards that nobody has claimed, and gives them. */
export async function voidCards(ctx, where, reason) {
  const cards = await GiftCard.of(ctx).update(
    {
      status: 'void',
      balanceCents: 0,
      voidedAt: ctx.now(),
      voidedBy: ctx.actor.name,
      voidReason: reason,
    },
    { where: { ...where, status: 'issued' } },
  );

  await announce(ctx);

  return cards;
}
