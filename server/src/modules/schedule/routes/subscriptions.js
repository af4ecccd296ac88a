import { addDays } from '@curbloop/domain/dates';
import { OFFICE_OR_CUSTOMER } from '@curbloop/domain/roles';
import {
  cancelInput,
  pauseInput,
  subscriptionInput,
  subscriptionsQuery,
} from '@curbloop/domain/schemas/schedule';

import { conflict, fieldError, notFound, route, t } from '#platform';

import {
  customerScope,
  loadCustomer,
  lockCustomer,
} from '../../customers/index.js';
import { Subscription } from '../models.js';
import { presentSubscription } from '../presenters.js';
import { choosePlan, planOptions } from '../subscriptions/choose-plan.js';
import { lockLiveSubscription } from '../subscriptions/find.js';
import {
  cancelSubscription,
  pauseSubscription,
  resumeSubscription,
} from '../subscriptions/status.js';

const LONGEST_PAUSE_DAYS = 366;

/** Only paying, or the office, ends a pause that a failed payment caused. */
function refuseIfUnpaid({ actor }, { pauseCause }) {
  if (actor.role === 'customer' && pauseCause === 'payment') {
    throw conflict(
      'unpaid',
      t('Pay what is owed, and your visits start again by themselves'),
    );
  }
}

const statusRoute = (action, { act, ...declaration }) =>
  route(`POST /companies/:companyId/customers/:id/${action}`, {
    ...declaration,
    roles: OFFICE_OR_CUSTOMER,

    async handle(ctx, { params, body }) {
      const customer = await lockCustomer(ctx, params.id);
      const subscription = await lockLiveSubscription(ctx, customer.id);

      return presentSubscription(await act(ctx, subscription, body));
    },
  });

export const subscriptionRoutes = [
  route('GET /companies/:companyId/subscriptions', {
    summary: 'List subscriptions, newest first',
    roles: OFFICE_OR_CUSTOMER,
    query: subscriptionsQuery,

    async handle(ctx, { query: { customerId, cursor, limit, ...filters } }) {
      const page = await Subscription.of(ctx).page({
        where: { ...filters, ...customerScope(ctx, customerId) },
        by: [],
        descending: true,
        cursor,
        limit,
      });

      return { ...page, items: page.items.map(presentSubscription) };
    },
  }),

  route('GET /companies/:companyId/subscriptions/:id', {
    summary: 'Read a subscription',
    roles: OFFICE_OR_CUSTOMER,

    async handle(ctx, { params }) {
      const where = { id: params.id, ...customerScope(ctx) };
      const subscription = await Subscription.of(ctx).findOne({ where });

      if (!subscription) throw notFound();

      return presentSubscription(subscription);
    },
  }),

  route('GET /companies/:companyId/customers/:id/plan-options', {
    summary: "List the plans on offer, each with this home's price",
    roles: OFFICE_OR_CUSTOMER,

    async handle(ctx, { params }) {
      return planOptions(ctx, await loadCustomer(ctx, params.id));
    },
  }),

  route('POST /companies/:companyId/customers/:id/subscription', {
    summary: "Start or change a customer's plan. Only the owner sets a price",
    roles: OFFICE_OR_CUSTOMER,
    body: subscriptionInput,

    async handle(ctx, { params, body }) {
      const customer = await lockCustomer(ctx, params.id);

      return presentSubscription(await choosePlan(ctx, customer, body));
    },
  }),

  statusRoute('pause', {
    summary: "Pause a customer's plan, until a date or until it is resumed",
    body: pauseInput,

    act(ctx, subscription, { until }) {
      const today = ctx.today();

      refuseIfUnpaid(ctx, subscription);

      if (
        until &&
        (until <= today || until > addDays(today, LONGEST_PAUSE_DAYS))
      ) {
        throw fieldError(
          'until',
          'invalid',
          t('Choose a day after today, within a year'),
        );
      }

      const cause = ctx.actor.role === 'customer' ? 'customer' : 'office';

      return pauseSubscription(ctx, subscription, { cause, until });
    },
  }),

  statusRoute('resume', {
    summary: "Resume a customer's plan, and bring its visits back",

    act(ctx, subscription) {
      refuseIfUnpaid(ctx, subscription);

      return resumeSubscription(ctx, subscription);
    },
  }),

  statusRoute('cancel', {
    summary: "Cancel a customer's plan and its coming visits",
    body: cancelInput,
    act: cancelSubscription,
  }),
];
