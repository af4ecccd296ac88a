import { CUSTOMER, OFFICE } from '@curbloop/domain/roles';

const RESOURCES = [
  'jobs',
  'subscriptions',
  'calendar',
  'customers',
  'dashboard',
  'portal',
];

/** Past this many, it is cheaper to tell every customer who has the app open. */
const MOST_NAMED = 100;

/** Has open apps fetch again what they show of these jobs or subscriptions. */
export async function announce(ctx, records) {
  const customerIds = [...new Set(records.map((each) => each.customerId))];

  if (customerIds.length === 0) return;

  await ctx.changed(
    RESOURCES,
    customerIds.length > MOST_NAMED
      ? { roles: [...OFFICE, ...CUSTOMER] }
      : { roles: OFFICE, customerIds },
  );
}

export function publishJob(ctx, job) {
  const { id, customerId, date, status, routeId, completedAt, editedAt } = job;

  const audience = {
    roles: OFFICE,
    customerIds: [customerId],
    memberIds: [job.driverId, ...job.pastDriverIds],
  };

  return ctx.publish(audience, 'job.updated', {
    id,
    customerId,
    date,
    status,
    routeId,
    completedAt,
    editedAt,
  });
}
