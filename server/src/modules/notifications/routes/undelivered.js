import { OFFICE } from '@curbloop/domain/roles';
import {
  deliveryQuery,
  idChoice,
} from '@curbloop/domain/schemas/notifications';

import { conflict, route, t } from '#platform';

import { Login } from '../../accounts/index.js';
import { countHeldUp, dismissFailures, NEEDS_ATTENTION } from '../failures.js';
import { Delivery } from '../models.js';
import { retryDeliveries } from '../queueing.js';

async function presentDeliveries(ctx, deliveries) {
  const logins = await Login.of(ctx).byIds(
    deliveries.map(({ userId }) => userId),
  );

  return deliveries.map((delivery) => ({
    id: delivery.id,
    companyId: delivery.companyId,
    customerId: delivery.customerId,
    name: logins.get(delivery.userId)?.name ?? null,
    channel: delivery.channel,
    recipient: delivery.recipient,
    summary: delivery.subject ?? delivery.body,
    status: delivery.status,
    reason: delivery.reason,
    createdAt: delivery.createdAt,
  }));
}

export const undeliveredRoutes = [
  route('GET /companies/:companyId/deliveries/failed', {
    summary: 'List emails and texts that failed, and count those held up',
    roles: OFFICE,
    query: deliveryQuery,

    async handle(ctx, { query }) {
      const page = await Delivery.of(ctx).page({
        ...query,
        where: NEEDS_ATTENTION,
        by: ['createdAt'],
        descending: true,
      });

      return {
        ...page,
        items: await presentDeliveries(ctx, page.items),
        heldUp: await countHeldUp(ctx),
      };
    },
  }),

  route('POST /companies/:companyId/deliveries/:id/retry', {
    summary: "Send a failed email or text again, to the customer's address now",
    roles: OFFICE,

    async handle(ctx, { params }) {
      const { id, status } = await Delivery.of(ctx).find(params.id, {
        lock: true,
      });

      if (status !== 'failed') {
        throw conflict('not_failed', t('Only a failed message can be retried'));
      }

      const retried = await retryDeliveries(ctx, [id]);

      return (await presentDeliveries(ctx, retried))[0];
    },
  }),

  route('POST /companies/:companyId/deliveries/dismiss', {
    summary: 'Take some or all failed messages off the list',
    roles: OFFICE,
    body: idChoice,

    async handle(ctx, { body: { ids } }) {
      return { dismissed: await dismissFailures(ctx, ids && { id: ids }) };
    },
  }),
];
