import { OFFICE, OWNER } from '@curbloop/domain/roles';
import { reasonInput } from '@curbloop/domain/schemas/billing';
import {
  giftCardInput,
  giftCardQuery,
  resendInput,
} from '@curbloop/domain/schemas/rewards';

import { route } from '#platform';

import { resendCard } from '../email.js';
import { activateCard, issueCard, voidCards } from '../issue.js';
import { listCards, summarizeCards } from '../list.js';
import { GiftCard } from '../models.js';
import { describeCard } from '../presenters.js';
import { requireRedeemable } from '../refusals.js';

/** A handler that locks the card, acts on it, and answers with how it stands. */
const onCard =
  (act) =>
  async (ctx, { params, body }) => {
    const card = await GiftCard.of(ctx).find(params.id, { lock: true });

    await act(ctx, card, body);

    return describeCard(ctx, await card.reload());
  };

export const cardRoutes = [
  route('GET /companies/:companyId/gift-cards', {
    summary: 'List gift cards, newest first',
    roles: OFFICE,
    query: giftCardQuery,

    handle: (ctx, { query }) => listCards(ctx, query),
  }),

  route('GET /companies/:companyId/gift-cards/summary', {
    summary: 'Count and add up the gift cards at each stage',
    roles: OFFICE,

    handle: summarizeCards,
  }),

  route('GET /companies/:companyId/gift-cards/:id', {
    summary: 'Read a gift card, with its history',
    roles: OFFICE,

    async handle(ctx, { params }) {
      return describeCard(ctx, await GiftCard.of(ctx).find(params.id));
    },
  }),

  route('POST /companies/:companyId/gift-cards', {
    summary: 'Issue a gift card, and email it where an address is given',
    roles: OWNER,
    body: giftCardInput,
    status: 201,

    async handle(ctx, { body }) {
      return describeCard(ctx, await issueCard(ctx, body));
    },
  }),

  route('POST /companies/:companyId/gift-cards/:id/activate', {
    summary: 'Activate a printed card as it is sold',
    roles: OFFICE,

    handle: onCard(activateCard),
  }),

  route('POST /companies/:companyId/gift-cards/:id/resend', {
    summary: 'Email a gift card again. The owner may give another address',
    roles: OFFICE,
    body: resendInput,

    handle: onCard((ctx, card, { recipientEmail }) =>
      resendCard(ctx, card, recipientEmail),
    ),
  }),

  route('POST /companies/:companyId/gift-cards/:id/void', {
    summary: 'Void a gift card that nobody has redeemed',
    roles: OWNER,
    body: reasonInput,

    handle: onCard(async (ctx, card, { reason }) => {
      if (card.status !== 'issued') requireRedeemable(card);

      await voidCards(ctx, { id: card.id }, reason);
    }),
  }),
];
