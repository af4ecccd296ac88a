import { OFFICE, OFFICE_OR_CUSTOMER, OWNER } from '@curbloop/domain/roles';
import {
  referralInput,
  referralQuery,
  referrerQuery,
  rewardsInput,
} from '@curbloop/domain/schemas/rewards';

import { route } from '#platform';

import {
  customerScope,
  loadCustomer,
  lockCustomer,
  refuseIfErased,
} from '../customers/index.js';
import { Referral, referralRewards } from './models.js';
import { presentReferral, presentReferrals } from './presenters.js';
import { recordReferral } from './record.js';
import {
  describeReferrer,
  listReferrers,
  summarizeReferrals,
} from './standings.js';

export const referralRoutes = [
  route('GET /companies/:companyId/referrals', {
    summary: 'List referrals, newest first. A customer gets those they made',
    roles: OFFICE_OR_CUSTOMER,
    query: referralQuery,

    async handle(ctx, { query: { referrerId, status, cursor, limit } }) {
      const { customerId } = customerScope(ctx, referrerId);

      const page = await Referral.of(ctx).page({
        where: {
          ...(customerId && { referrerId: customerId }),
          ...(status && { status }),
        },
        by: ['createdAt'],
        descending: true,
        cursor,
        limit,
      });

      return { ...page, items: await presentReferrals(ctx, page.items) };
    },
  }),

  route('GET /companies/:companyId/referrals/:id', {
    summary: 'Read a referral',
    roles: OFFICE_OR_CUSTOMER,

    async handle(ctx, { params }) {
      const referral = await Referral.of(ctx).find(params.id);

      await loadCustomer(ctx, referral.referrerId);

      return presentReferral(ctx, referral);
    },
  }),

  route('POST /companies/:companyId/referrals', {
    summary: 'Record who referred a customer that has not paid yet',
    roles: OFFICE,
    body: referralInput,
    status: 201,

    async handle(ctx, { body }) {
      const referee = await lockCustomer(ctx, body.refereeId);
      const referrer = await loadCustomer(ctx, body.referrerId);

      refuseIfErased(referee);
      refuseIfErased(referrer);

      return presentReferral(
        ctx,
        await recordReferral(ctx, referee, referrer.referralCode),
      );
    },
  }),

  route('GET /companies/:companyId/referrals/summary', {
    summary: 'Read both rewards, and what referrals have brought and cost',
    roles: OFFICE,

    handle: summarizeReferrals,
  }),

  route('PUT /companies/:companyId/referrals/rewards', {
    summary: 'Set both rewards, for friends who sign up from now on',
    roles: OWNER,
    body: rewardsInput,

    async handle(ctx, { body }) {
      await ctx.changed(['referrals', 'referrers', 'portal'], {
        roles: OFFICE_OR_CUSTOMER,
      });

      return referralRewards.change(ctx, body);
    },
  }),

  route('GET /companies/:companyId/referrers', {
    summary: "List each customer's code, conversions and rewards",
    roles: OFFICE,
    query: referrerQuery,

    handle: (ctx, { query }) => listReferrers(ctx, query),
  }),

  route('GET /companies/:companyId/customers/:id/referrals', {
    summary: "Read a customer's referral link, its results, and their referrer",
    roles: OFFICE_OR_CUSTOMER,

    async handle(ctx, { params }) {
      return describeReferrer(ctx, await loadCustomer(ctx, params.id));
    },
  }),
];
