import { OWNER } from '@curbloop/domain/roles';
import { reasonInput } from '@curbloop/domain/schemas/billing';
import { listQuery } from '@curbloop/domain/schemas/fields';
import { giftBatchInput } from '@curbloop/domain/schemas/rewards';

import { route } from '#platform';

import { describeBatch, presentBatches, stockOf } from '../batches.js';
import { issueBatch, voidCards } from '../issue.js';
import { GiftCardBatch } from '../models.js';

export const batchRoutes = [
  route('GET /companies/:companyId/gift-card-batches', {
    summary: 'List the batches of printed gift cards, newest first',
    roles: OWNER,
    query: listQuery(),

    async handle(ctx, { query }) {
      const page = await GiftCardBatch.of(ctx).page({
        ...query,
        by: ['createdAt'],
        descending: true,
      });

      return { ...page, items: await presentBatches(ctx, page.items) };
    },
  }),

  route('GET /companies/:companyId/gift-card-batches/:id', {
    summary: 'Read a batch, with the codes that are neither sold nor redeemed',
    roles: OWNER,

    async handle(ctx, { params }) {
      return describeBatch(ctx, await GiftCardBatch.of(ctx).find(params.id));
    },
  }),

  route('POST /companies/:companyId/gift-card-batches', {
    summary: 'Issue a batch of gift cards to print',
    roles: OWNER,
    body: giftBatchInput,
    status: 201,

    async handle(ctx, { body }) {
      return describeBatch(ctx, await issueBatch(ctx, body));
    },
  }),

  route('POST /companies/:companyId/gift-card-batches/:id/void', {
    summary: "Void a batch's cards that are neither sold nor redeemed",
    roles: OWNER,
    body: reasonInput,

    async handle(ctx, { params, body }) {
      const batch = await GiftCardBatch.of(ctx).find(params.id);

      await voidCards(ctx, stockOf(batch), body.reason);

      return describeBatch(ctx, batch);
    },
  }),
];
