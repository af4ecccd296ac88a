import { OFFICE, OWNER, TEAM } from '@curbloop/domain/roles';
import { listQuery } from '@curbloop/domain/schemas/fields';
import {
  priceChangeInput,
  skipReasonsInput,
} from '@curbloop/domain/schemas/schedule';

import { route } from '#platform';

import { PriceChange } from '../models.js';
import { presentPriceChange } from '../presenters.js';
import {
  announcePriceChange,
  previewPriceChange,
  withdrawPriceChange,
} from '../subscriptions/price-changes.js';
import { saveSkipReasons, skipReasons } from '../visits/skip-reasons.js';

const withoutFee = ({ label, photoRequired }) => ({ label, photoRequired });

export const priceRoutes = [
  route('GET /companies/:companyId/skip-reasons', {
    summary: 'List the reasons for skipping a visit. Drivers see no fees',
    roles: TEAM,

    async handle(ctx) {
      const reasons = await skipReasons(ctx);

      return {
        items: ctx.actor.role === 'driver' ? reasons.map(withoutFee) : reasons,
        nextCursor: null,
      };
    },
  }),

  route('PUT /companies/:companyId/skip-reasons', {
    summary: 'Replace the reasons for skipping a visit',
    roles: OWNER,
    body: skipReasonsInput,

    async handle(ctx, { body }) {
      await ctx.changed(['skip-reasons'], { roles: TEAM });

      return saveSkipReasons(ctx, body.items);
    },
  }),

  route('GET /companies/:companyId/price-changes', {
    summary: 'List price changes for existing customers, latest first',
    roles: OFFICE,
    query: listQuery(),

    async handle(ctx, { query }) {
      const page = await PriceChange.of(ctx).page({
        ...query,
        by: ['date'],
        descending: true,
      });

      return { ...page, items: page.items.map(presentPriceChange) };
    },
  }),

  route('POST /companies/:companyId/price-changes/preview', {
    summary: 'See who a price change would affect',
    roles: OWNER,
    body: priceChangeInput,

    handle: (ctx, { body }) => previewPriceChange(ctx, body),
  }),

  route('POST /companies/:companyId/price-changes', {
    summary: "Give a plan's customers 7 to 30 days' notice of a new price",
    roles: OWNER,
    body: priceChangeInput,
    status: 201,

    async handle(ctx, { body }) {
      return presentPriceChange(await announcePriceChange(ctx, body));
    },
  }),

  route('DELETE /companies/:companyId/price-changes/:id', {
    summary: 'Call off a price change that is not yet in force',
    roles: OWNER,

    async handle(ctx, { params }) {
      const change = await PriceChange.of(ctx).find(params.id, { lock: true });

      await withdrawPriceChange(ctx, change);

      return presentPriceChange(change);
    },
  }),
];
