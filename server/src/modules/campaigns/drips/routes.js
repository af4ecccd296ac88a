import { OWNER } from '@curbloop/domain/roles';
import {
  runsQuery,
  sentMessagesQuery,
  stepMessage,
} from '@curbloop/domain/schemas/campaigns';
import { customerFilter } from '@curbloop/domain/schemas/customers';

import { route } from '#platform';

import { countCustomers } from '../../audiences/index.js';
import { checkStep, requireFilterRecords } from '../checks.js';
import { Campaign, CampaignRun } from '../models.js';
import { presentRun } from '../presenters.js';
import { listMessages } from './results.js';
import { sendTest } from './sending.js';

const TEST_SENDS = { name: 'campaign-tests', points: 30, seconds: 3600 };

export const dripRoutes = [
  route('GET /companies/:companyId/campaign-audience', {
    summary: 'Count the customers that an audience filter matches now',
    roles: OWNER,
    query: customerFilter,

    async handle(ctx, { query }) {
      await requireFilterRecords(ctx, query);

      return { count: await countCustomers(ctx, query) };
    },
  }),

  route('POST /companies/:companyId/campaign-tests', {
    summary: 'Send a step to your own email address or phone',
    roles: OWNER,
    body: stepMessage,
    limit: TEST_SENDS,

    handle(ctx, { body }) {
      checkStep(body);

      return sendTest(ctx, body);
    },
  }),

  route('GET /companies/:companyId/campaigns/:id/runs', {
    summary: 'List where each customer is in a drip',
    roles: OWNER,
    query: runsQuery,

    async handle(ctx, { params, query }) {
      const campaign = await Campaign.of(ctx).find(params.id);
      const page = await CampaignRun.of(ctx).page({
        ...query,
        where: { campaignId: campaign.id },
        by: ['customerId'],
      });

      return { ...page, items: page.items.map(presentRun) };
    },
  }),

  route('GET /companies/:companyId/campaigns/:id/messages', {
    summary: "List a drip's emails and texts, with what became of each",
    roles: OWNER,
    query: sentMessagesQuery,

    async handle(ctx, { params, query }) {
      return listMessages(ctx, await Campaign.of(ctx).find(params.id), query);
    },
  }),
];
