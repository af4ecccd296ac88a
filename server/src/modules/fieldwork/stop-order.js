import { isOpen, OPEN_STATUSES } from '@curbloop/domain/schedule/jobs';
import { Op } from 'sequelize';

import { sendStopToEnd } from '../routing/index.js';
import { Job, unstartJob } from '../schedule/index.js';

/** Takes a locked job. One that is finished, or now another's, stays as it is. */
export async function comeBackLater(ctx, job) {
  if (!isOpen(job) || job.driverId !== ctx.actor.memberId) return job;

  await unstartJob(ctx, job);
  await sendStopToEnd(ctx, job);

  return job.reload();
}

/**
 * How many stops the truck has to make before this one. It is null unless the
 * visit is still to be made, on a published route, today.
 */
export async function stopsAheadOf(ctx, job) {
  if (!isOpen(job) || !job.driverId || job.date !== ctx.today()) return null;
  if (job.status === 'in_progress') return 0;

  return Job.of(ctx).count({
    where: {
      routeId: job.routeId,
      [Op.or]: [
        { status: 'in_progress' },
        { status: 'scheduled', sequence: { [Op.lt]: job.sequence } },
      ],
    },
  });
}

/** Has the portals of those still waiting on today's route count again. */
export async function refreshWaitingCustomers(ctx, routeIds) {
  const routeId = routeIds.filter(Boolean);

  if (routeId.length === 0) return;

  const waiting = await Job.of(ctx).findAll({
    attributes: ['customerId'],
    where: { routeId, date: ctx.today(), status: OPEN_STATUSES },
    raw: true,
  });
  const customerIds = waiting.map(({ customerId }) => customerId);

  if (customerIds.length > 0) await ctx.changed(['portal'], { customerIds });
}
