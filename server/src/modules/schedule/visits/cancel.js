import { msg } from '@curbloop/domain/language';
import { isOpen } from '@curbloop/domain/schedule/jobs';

import { Job } from '../models.js';
import { settleAfter } from '../subscriptions/settle.js';
import { recordForJobs } from './history.js';
import { unrouteJobs } from './place.js';
import { withdrawReminders } from './reminders.js';

/** Cancels those that are open, and gives them. The caller settles. */
export async function withdrawJobs(ctx, jobs, cancelCause) {
  const open = jobs.filter(isOpen);

  if (open.length === 0) return [];

  const oldRoutes = await unrouteJobs(ctx, open);

  const cancelled = await Job.of(ctx).update(
    {
      status: 'cancelled',
      cancelCause,
      isFirst: false,
      startedAt: null,
      remindedFor: null,
      editedAt: ctx.now(),
    },
    { where: { id: open.map(({ id }) => id) } },
  );

  await withdrawReminders(ctx, open);
  await ctx.emit('jobs.cancelled', {
    cancellations: cancelled.map((job) => ({
      job,
      fromRouteId: oldRoutes.get(job.id) ?? null,
    })),
  });

  return cancelled;
}

/** Calls visits off for good, for the office or for the customer who asks. */
export async function cancelJobs(ctx, jobs) {
  const isCustomer = ctx.actor.role === 'customer';
  const cause = isCustomer ? 'customer' : 'office';
  const cancelled = await withdrawJobs(ctx, jobs, cause);

  await recordForJobs(
    ctx,
    cancelled,
    isCustomer
      ? msg('Asked to skip the visit on {{date}}')
      : msg('Cancelled the visit on {{date}}'),
  );
  await settleAfter(ctx, cancelled);

  return cancelled;
}
