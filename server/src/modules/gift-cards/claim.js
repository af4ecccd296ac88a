import { cleanCode } from '@curbloop/domain/codes';
import { msg } from '@curbloop/domain/language';
import { endingOf, statusWith } from '@curbloop/domain/rewards/gift-cards';
import { Op } from 'sequelize';

import { addGiftMoney } from '../billing/index.js';
import { recordActivity, refuseIfErased } from '../customers/index.js';
import { forgetDeliveries } from '../notifications/index.js';
import { announce } from './announce.js';
import { refOf } from './email.js';
import { GiftCard } from './models.js';
import { requireRedeemable, unknownCode } from './refusals.js';

export const findByCode = (ctx, typed, options) =>
  GiftCard.of(ctx).findOne({ ...options, where: { code: cleanCode(typed) } });

/** Null where no card has the code, and a refusal where it can't be redeemed. */
export async function lookUpGiftCard(ctx, typed, options) {
  const card = await findByCode(ctx, typed, options);

  if (card) requireRedeemable(card);

  return card;
}

/** Turns a card into a customer's gift money, which pays what they owe. */
export async function claimGiftCard(ctx, customer, typed) {
  refuseIfErased(customer);

  // Whoever waited for this lock finds the card claimed.
  const card = await lookUpGiftCard(ctx, typed, { lock: true });

  if (!card) throw unknownCode();

  const cents = card.initialCents;

  await card.update({
    status: 'active',
    customerId: customer.id,
    claimedAt: ctx.now(),
    claimedBy: ctx.actor?.memberId ? ctx.actor.name : null,
  });
  await recordActivity(ctx, [
    {
      customerId: customer.id,
      text: msg('Redeemed the gift card ending in {{ending}}, worth {{cents}}'),
      values: { cents, ending: endingOf(card.code) },
    },
  ]);
  await addGiftMoney(ctx.for(ctx.company), customer.id, cents, {
    giftCardId: card.id,
  });

  return card.reload();
}

export async function followLedger(ctx, { giftCardId, balanceCents }) {
  await GiftCard.of(ctx).update(
    { balanceCents, status: statusWith(balanceCents) },
    { where: { id: giftCardId } },
  );
  await announce(ctx);
}

/** The books need a card's amounts, and not whom it was from or for. */
export async function forgetRecipient(ctx, { customer: { id, email } }) {
  const theirs = [{ customerId: id }, email && { recipientEmail: email }];

  const cards = await GiftCard.of(ctx).update(
    {
      recipientEmail: null,
      recipientName: null,
      senderName: null,
      message: null,
    },
    { where: { [Op.or]: theirs.filter(Boolean) } },
  );

  await forgetDeliveries(ctx, cards.map(refOf));
  await announce(ctx);
}
