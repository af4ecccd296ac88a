import { drawCode } from '@curbloop/domain/codes';
import { addDays } from '@curbloop/domain/dates';
import { GIFT_CODE_LENGTH } from '@curbloop/domain/rewards/gift-cards';
import { activeMembers } from '@curbloop/server/modules/accounts';
import { Customer } from '@curbloop/server/modules/customers';
import { Delivery } from '@curbloop/server/modules/notifications';

import { potsOf } from '../../server/src/modules/billing/ledger/balances.js';
import { followLedger } from '../../server/src/modules/gift-cards/claim.js';
import { refOf } from '../../server/src/modules/gift-cards/email.js';
import {
  GiftCard,
  GiftCardBatch,
} from '../../server/src/modules/gift-cards/models.js';
import { writePastDeposits } from './past-deposits.js';
import { timeOn } from './times.js';

/** Dates are in days ago. */
const EMAILED = [
  {
    sold: 1,
    cents: 5000,
    from: 'Aunt June',
    message: 'Happy housewarming! May your bins always smell of lemons.',
  },
  {
    sold: 3,
    claimed: 2,
    cents: 2500,
    from: 'Theo',
    message: 'Thanks for feeding the cat.',
  },
  { sold: 6, voided: 5, cents: 25_000, from: 'Marisol' },
  {
    sold: 9,
    cents: 7500,
    from: 'The book club',
    message: 'For the one who has everything, except clean bins.',
  },
  {
    sold: 24,
    claimed: 23,
    cents: 10_000,
    from: 'Mom and Dad',
    message: 'One chore fewer, with the baby coming.',
  },
  { sold: 31, cents: 2500, from: 'Next door' },
  {
    sold: 45,
    claimed: 44,
    cents: 10_000,
    from: 'Ravi',
    message: 'Happy birthday!',
  },
  { sold: 52, claimed: 50, cents: 2500, from: 'Lena' },
];

const BATCH = {
  name: 'Neighborhood fair',
  count: 20,
  initialCents: 2500,
  startsInactive: true,
};
const PRINTED = { made: 58, sold: 55, soldCount: 9, claimedCount: 6 };

async function draftCards({ ctx, today, random }) {
  const [owner] = await activeMembers(ctx, { role: 'owner' });
  const [staff] = await activeMembers(ctx, { role: 'staff' });

  const holders = await Customer.of(ctx).findAll({
    where: { status: 'active', origin: 'import' },
    order: ['addressKey'],
    limit: EMAILED.length + BATCH.count,
  });

  const holderAt = (index) => holders[index % holders.length];
  const ago = (days) =>
    days
      ? timeOn(
          addDays(today, -days),
          `1${days % 8}:${10 + Math.floor(random() * 50)}`,
        )
      : null;

  const card = (holder, { cents, sold, claimed, voided }) => ({
    code: drawCode(GIFT_CODE_LENGTH, (below) => Math.floor(random() * below)),
    status: 'issued',
    initialCents: cents,
    balanceCents: cents,
    issuedBy: owner.name,
    activatedAt: ago(sold),
    ...(claimed && {
      status: 'active',
      customerId: holder.id,
      claimedAt: ago(claimed),
    }),
    ...(voided && {
      status: 'void',
      balanceCents: 0,
      voidedAt: ago(voided),
      voidedBy: owner.name,
      voidReason: 'Typed $250 for $25',
    }),
  });

  const emailed = EMAILED.map((story, index) => {
    const holder = holderAt(index);
    const draft = card(holder, story);

    return {
      ...draft,
      kind: 'digital',
      recipientName: holder.name,
      recipientEmail: holder.email,
      senderName: story.from,
      message: story.message,
      createdAt: draft.activatedAt,
    };
  });

  const batch = await GiftCardBatch.of(ctx).create({
    ...BATCH,
    createdAt: ago(PRINTED.made),
  });

  const printed = Array.from({ length: BATCH.count }, (_, index) => {
    const sold = index < PRINTED.soldCount && PRINTED.sold;
    const claimed = index < PRINTED.claimedCount && sold - 3 - index * 9;

    return {
      ...card(holderAt(EMAILED.length + index), {
        cents: BATCH.initialCents,
        sold,
        claimed,
      }),
      kind: 'physical',
      batchId: batch.id,
      activatedBy: sold ? staff.name : null,
      createdAt: batch.createdAt,
    };
  });

  return [...emailed, ...printed];
}

export async function writeGiftCards(demo) {
  const { ctx } = demo;
  const cards = await GiftCard.of(ctx).createMany(await draftCards(demo));
  const claimed = cards.filter(({ customerId }) => customerId);

  await Delivery.of(ctx).createMany(
    cards
      .filter(({ recipientEmail }) => recipientEmail)
      .map((card) => ({
        channel: 'email',
        lane: 'email',
        recipient: card.recipientEmail,
        ref: refOf(card),
        status: 'sent',
        settledAt: card.createdAt,
        createdAt: card.createdAt,
      })),
  );

  await writePastDeposits(
    ctx,
    claimed.map(({ id, customerId, initialCents, claimedAt }) => ({
      customerId,
      source: 'gift_card',
      target: 'gift',
      cents: initialCents,
      giftCardId: id,
      key: `gift:${id}`,
      createdAt: claimedAt,
    })),
  );

  const pots = await potsOf(
    ctx,
    claimed.map(({ customerId }) => customerId),
  );

  for (const { id: giftCardId, customerId } of claimed) {
    const pot = pots
      .get(customerId)
      .find((each) => each.giftCardId === giftCardId);

    await followLedger(ctx, { giftCardId, balanceCents: pot?.cents ?? 0 });
  }
}
