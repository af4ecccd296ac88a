import { OWNER } from '@curbloop/domain/roles';
import { batchInput } from '@curbloop/domain/schemas/campaigns';

import { route } from '#platform';

import { Batch, Campaign } from '../models.js';
import { findHomes } from './audiences.js';
import { createBatch, recipientsOf } from './batches.js';
import { presentBatches, signUpsOf } from './results.js';

export const postcardRoutes = [
  route('POST /companies/:companyId/postcard-batches/preview', {
    summary: 'Count the cards that a batch would have',
    roles: OWNER,
    body: batchInput,
    transaction: false,

    async handle(ctx, { body }) {
      const { homes, hasMore } = await findHomes(ctx, body);

      return { count: homes.length, hasMore };
    },
  }),

  route('POST /companies/:companyId/campaigns/:id/batches', {
    summary: 'Address a postcard to an audience',
    roles: OWNER,
    body: batchInput,
    status: 201,

    async handle(ctx, { params, body }) {
      const campaign = await Campaign.of(ctx).find(params.id, { lock: true });
      const batch = await createBatch(ctx, campaign, body);

      return (await presentBatches(ctx, [batch]))[0];
    },
  }),

  route('GET /companies/:companyId/postcard-batches/:id', {
    summary: 'Read a batch, with its addresses and the sign-ups it brought',
    roles: OWNER,

    async handle(ctx, { params }) {
      const batch = await Batch.of(ctx).find(params.id);
      const [summary] = await presentBatches(ctx, [batch]);

      return {
        ...summary,
        recipients: await recipientsOf(ctx, batch),
        signUps: await signUpsOf(ctx, batch),
      };
    },
  }),

  route('DELETE /companies/:companyId/postcard-batches/:id', {
    summary: 'Delete a batch. Cards already mailed keep working',
    roles: OWNER,

    async handle(ctx, { params }) {
      const batch = await Batch.of(ctx).find(params.id);

      await batch.destroy();
      await ctx.changed(['campaigns']);

      return { id: batch.id };
    },
  }),
];
