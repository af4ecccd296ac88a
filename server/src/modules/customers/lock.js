import { loadCustomer } from './access.js';

/**
 * Loads a customer and holds them until the commit. Their plans are locked
 * first, as work on a visit does, since the other order would deadlock.
 */
export async function lockCustomer(ctx, id) {
  await ctx.emit('customer.locking', { customerId: id });

  return loadCustomer(ctx, id, { lock: true });
}
