import { OFFICE, OWNER } from '@curbloop/domain/roles';
import { listQuery } from '@curbloop/domain/schemas/fields';
import { priceChangeInput } from '@curbloop/domain/schemas/schedule';

import { route } from '#platform';

import { PriceChange } from '../models.js';
import { presentPriceChange } from '../presenters.js';
import {
  announcePriceChange,
  previewPriceChange,
  withdrawPriceChange,
} from '../subscriptions/price-changes.js';

export const priceChangeRoutes = [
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
