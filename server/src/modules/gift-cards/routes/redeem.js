import { isOffice, OFFICE_OR_CUSTOMER } from '@curbloop/domain/roles';
import {
  giftCodeInput,
  redemptionInput,
} from '@curbloop/domain/schemas/rewards';

import { fieldError, PUBLIC, route, t } from '#platform';

import { loadCustomer } from '../../customers/index.js';
import { claimGiftCard, findByCode } from '../claim.js';
import { describeCard, presentOwnCard } from '../presenters.js';
import { requireRedeemable, unknownCode } from '../refusals.js';

const GUESSES = { name: 'gift-guesses', points: 10, seconds: 900 };
const OFFICE_GUESSES = { ...GUESSES, name: 'office-gift-guesses', points: 100 };

/** A try is counted before it is checked, and forgiven where the code is real. */
async function tryCode(ctx, code, caller) {
  const rule = isOffice(ctx.actor?.role) ? OFFICE_GUESSES : GUESSES;
  const forgive = await ctx.limit(rule, caller);
  const card = await findByCode(ctx, code);

  if (!card) throw unknownCode();

  await forgive();
  requireRedeemable(card);

  return card;
}

export const redeemRoutes = [
  route('POST /companies/:companyId/gift-cards/redeem', {
    summary: "Redeem a gift code into a customer's balance",
    roles: OFFICE_OR_CUSTOMER,
    body: redemptionInput,

    async handle(ctx, { body: { code, customerId } }) {
      const { actor } = ctx;
      const id = customerId ?? actor.customerId;

      if (!id) {
        throw fieldError('customerId', 'invalid', t('Choose a customer'));
      }

      const customer = await loadCustomer(ctx, id);

      await tryCode(ctx, code, actor.userId);

      const card = await claimGiftCard(ctx, customer, code);

      return isOffice(actor.role)
        ? describeCard(ctx, card)
        : presentOwnCard(card);
    },
  }),

  route('GET /public/:slug/gift-card', {
    summary: 'Show whoever holds a gift code what it is worth',
    roles: PUBLIC,
    query: giftCodeInput,

    async handle(ctx, { query, req }) {
      const card = await tryCode(ctx, query.code, req.ip);

      return {
        companyName: ctx.company.name,
        code: card.code,
        balanceCents: card.balanceCents,
        senderName: card.senderName,
        message: card.message,
      };
    },
  }),
];
