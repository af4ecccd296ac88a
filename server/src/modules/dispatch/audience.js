import { OPEN_STATUSES } from '@curbloop/domain/schedule/jobs';

import { conflict, t } from '#platform';

import { messageCustomers } from '../messaging/index.js';
import { Route } from '../routing/index.js';
import { Job } from '../schedule/index.js';

/** The customers on a route or a day who are still to be served. */
export async function waitingCustomerIds(ctx, { routeId, date }) {
  if (routeId) await Route.of(ctx).find(routeId);

  const jobs = await Job.of(ctx).findAll({
    where: { ...(routeId ? { routeId } : { date }), status: OPEN_STATUSES },
    attributes: ['customerId'],
    raw: true,
  });

  return [...new Set(jobs.map(({ customerId }) => customerId))];
}

export async function messageWaiting(ctx, { text, channel, ...choice }) {
  const customerIds = await waitingCustomerIds(ctx, choice);

  if (customerIds.length === 0) {
    throw conflict('nobody_waiting', t('No stops are left to be served'));
  }

  return messageCustomers(ctx, { customerIds, text, channel });
}
