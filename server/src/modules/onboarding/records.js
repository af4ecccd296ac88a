import { OFFICE } from '@curbloop/domain/roles';

import { Onboarding } from './models.js';
import { progressOf } from './progress.js';

export const announce = (ctx, customerIds) =>
  ctx.changed(['onboarding', 'dashboard', 'portal'], {
    roles: OFFICE,
    customerIds,
  });

export const ensureOnboardings = (ctx, customerIds) =>
  Onboarding.of(ctx).createManyOnce(
    customerIds.map((customerId) => ({ customerId })),
  );

export async function lockOnboarding(ctx, customerId) {
  await ensureOnboardings(ctx, [customerId]);

  return Onboarding.of(ctx).findOne({ where: { customerId }, lock: true });
}

/** Takes a customer out of the queue, or puts them back, as the records say. */
export async function reviewCompletion(ctx, where) {
  // The lock makes a clean and a payment that land together see each other.
  const onboarding = await Onboarding.of(ctx).findOne({ where, lock: true });

  if (!onboarding) return;

  const [{ stage }] = await progressOf(ctx, [onboarding.customerId]);
  const completedAt = onboarding.completedAt ?? ctx.now();

  await onboarding.update({
    completedAt: stage === 'complete' ? completedAt : null,
  });
  await announce(ctx, [onboarding.customerId]);
}
