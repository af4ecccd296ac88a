import { OFFICE, OWNER } from '@curbloop/domain/roles';
import {
  catalogQuery,
  planChanges,
  planInput,
} from '@curbloop/domain/schemas/catalog';

import { fieldError, route, t } from '#platform';

import { Plan } from './models.js';
import { presentPlan } from './presenters.js';

async function acceptPlan(ctx, plan) {
  if (plan.frequency === 'one_time' && plan.billingMode === 'monthly') {
    throw fieldError(
      'billingMode',
      'invalid',
      t("A one-time clean can't be charged monthly"),
    );
  }

  await ctx.changed(['plans', 'dashboard']);

  return presentPlan(plan);
}

export const planRoutes = [
  route('GET /companies/:companyId/plans', {
    summary: 'List plans',
    roles: OFFICE,
    query: catalogQuery,

    async handle(ctx, { query: { cursor, limit, ...where } }) {
      const by = ['createdAt'];
      const page = await Plan.of(ctx).page({ where, by, cursor, limit });

      return { ...page, items: page.items.map(presentPlan) };
    },
  }),

  route('GET /companies/:companyId/plans/:id', {
    summary: 'Read a plan',
    roles: OFFICE,

    async handle(ctx, { params }) {
      return presentPlan(await Plan.of(ctx).find(params.id));
    },
  }),

  route('POST /companies/:companyId/plans', {
    summary: 'Create a plan',
    roles: OWNER,
    body: planInput,
    status: 201,

    async handle(ctx, { body }) {
      return acceptPlan(ctx, await Plan.of(ctx).create(body));
    },
  }),

  route('PATCH /companies/:companyId/plans/:id', {
    summary: 'Edit or archive a plan, for new sign-ups only',
    roles: OWNER,
    body: planChanges,

    async handle(ctx, { params, body }) {
      const plan = await Plan.of(ctx).find(params.id, { lock: true });

      return acceptPlan(ctx, await plan.update(body));
    },
  }),
];
