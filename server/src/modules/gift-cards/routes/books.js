import { endingOf } from '@curbloop/domain/rewards/gift-cards';
import { OFFICE } from '@curbloop/domain/roles';
import { dateRange } from '@curbloop/domain/schemas/billing';

import { route, t } from '#platform';

import { exportBalances } from '../../billing/index.js';

/** The cards that were sold, and neither claimed nor void, at that moment. */
async function unredeemedBefore(ctx, before) {
  const cards = await ctx.sql(
    `SELECT code, recipient_email AS email, initial_cents AS "giftCents"
     FROM gift_cards
     WHERE company_id = $companyId AND activated_at < $before
       AND coalesce(claimed_at, voided_at, $before) >= $before
     ORDER BY created_at, id`,
    { before },
  );

  return cards.map(({ code, ...card }) => ({
    ...card,
    name: t('Unredeemed gift card ending in {{ending}}', {
      ending: endingOf(code),
    }),
    creditCents: 0,
  }));
}

export const bookRoutes = [
  route('GET /companies/:companyId/books/balances', {
    summary: 'Download unspent gift money, gift cards and credit as CSV',
    roles: OFFICE,
    query: dateRange,

    handle: (ctx, { query }) => exportBalances(ctx, query, unredeemedBefore),
  }),
];
