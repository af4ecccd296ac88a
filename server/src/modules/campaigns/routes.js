import { OWNER } from '@curbloop/domain/roles';
import {
  campaignChanges,
  campaignInput,
  campaignsQuery,
} from '@curbloop/domain/schemas/campaigns';

import { route } from '#platform';

import { changeCampaign, createCampaign, deleteCampaign } from './campaigns.js';
import { Campaign } from './models.js';
import { presentCampaign, presentCampaigns } from './presenters.js';

export const campaignRoutes = [
  route('GET /companies/:companyId/campaigns', {
    summary: 'List drips and postcards, newest first, with their results',
    roles: OWNER,
    query: campaignsQuery,

    async handle(ctx, { query: { cursor, limit, ...where } }) {
      const page = await Campaign.of(ctx).page({
        where,
        by: ['createdAt'],
        descending: true,
        cursor,
        limit,
      });

      return { ...page, items: await presentCampaigns(ctx, page.items) };
    },
  }),

  route('GET /companies/:companyId/campaigns/:id', {
    summary: 'Read a campaign',
    roles: OWNER,

    async handle(ctx, { params }) {
      return presentCampaign(ctx, await Campaign.of(ctx).find(params.id));
    },
  }),

  route('POST /companies/:companyId/campaigns', {
    summary: 'Create a drip or a postcard. An active drip starts at once',
    roles: OWNER,
    body: campaignInput,
    status: 201,

    async handle(ctx, { body }) {
      return presentCampaign(ctx, await createCampaign(ctx, body));
    },
  }),

  route('PATCH /companies/:companyId/campaigns/:id', {
    summary: 'Edit a campaign, or start or stop it by its status',
    roles: OWNER,
    body: campaignChanges,

    async handle(ctx, { params, body }) {
      const campaign = await Campaign.of(ctx).find(params.id, { lock: true });

      return presentCampaign(ctx, await changeCampaign(ctx, campaign, body));
    },
  }),

  route('DELETE /companies/:companyId/campaigns/:id', {
    summary: 'Delete a postcard, or a drip that is not running',
    roles: OWNER,

    async handle(ctx, { params }) {
      const campaign = await Campaign.of(ctx).find(params.id, { lock: true });

      await deleteCampaign(ctx, campaign);

      return { id: campaign.id };
    },
  }),
];
