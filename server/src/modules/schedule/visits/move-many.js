/** Moves made in bulk, where nobody has looked at each customer's plan. */
import { stoppedCause } from '@curbloop/domain/schedule/jobs';

import { Subscription } from '../models.js';
import { settleAfter } from '../subscriptions/settle.js';
import { withdrawJobs } from './cancel.js';
import { moveJobs } from './move.js';

/** Takes the `date` from each move onto a day when the plan is not running. */
export async function respectStoppedPlans(ctx, moves) {
  const stopped = await Subscription.of(ctx).findAll({
    where: {
      id: moves.map(({ job }) => job.subscriptionId),
      status: ['paused', 'cancelled'],
    },
  });
  const planOf = new Map(stopped.map((each) => [each.id, each]));

  return moves.map(({ job, date }) => {
    const plan = job.kind === 'regular' && planOf.get(job.subscriptionId);
    const cancelCause = plan && stoppedCause(plan, date);

    return cancelCause ? { job, date: null, cancelCause } : { job, date };
  });
}

/** Like `moveJobs`, but a visit whose plan has stopped is cancelled instead. */
export async function moveMany(ctx, asked) {
  const changes = await respectStoppedPlans(ctx, asked);
  const dropped = changes.filter(({ date }) => !date);

  for (const cause of ['paused', 'ended']) {
    const jobs = dropped
      .filter(({ cancelCause }) => cancelCause === cause)
      .map(({ job }) => job);

    await settleAfter(ctx, await withdrawJobs(ctx, jobs, cause));
  }

  return moveJobs(
    ctx,
    changes.filter(({ date }) => date),
  );
}
