import { CUSTOMER, OFFICE } from '@curbloop/domain/roles';

const MAX_NAMED = 50;

/** Tells the office's open apps, and these customers' own, to look again. */
export function announceCustomers(ctx, customerIds, others = []) {
  const audience =
    customerIds.length > MAX_NAMED
      ? { roles: [...OFFICE, ...CUSTOMER] }
      : { roles: OFFICE, customerIds };

  return ctx.changed(['customers', 'dashboard', 'portal', ...others], audience);
}
