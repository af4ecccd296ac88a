import { dateIn } from '@curbloop/domain/dates';
import { msg } from '@curbloop/domain/language';
import { changesFrom } from '@curbloop/domain/schedule/job-merge';

import { requirePhotos } from '../../media/index.js';
import { announce } from '../announce.js';
import { Subscription } from '../models.js';
import { doneNotice } from '../notices.js';
import { settleAfter } from '../subscriptions/settle.js';
import { tellCustomers } from '../tell-customers.js';
import {
  addAPhoto,
  hasLostStop,
  notInFuture,
  saveEdit,
  undoLateMove,
} from './field-edits.js';
import { recordForJobs } from './history.js';

export async function startJob(ctx, job, { at } = {}) {
  const changes = changesFrom(job, {
    action: 'start',
    at: notInFuture(ctx, at),
  });

  if (changes && !hasLostStop(ctx, job)) {
    const wasSkipped = job.status === 'skipped';

    await saveEdit(ctx, job, changes);

    if (wasSkipped) await settleAfter(ctx, [job]);

    await ctx.emit('job.started', { job });
    await announce(ctx, [job]);
  }

  return job;
}

/** Leaves `editedAt` alone, so that edits queued behind this still count. */
export async function unstartJob(ctx, job) {
  if (job.status === 'in_progress') {
    await saveEdit(ctx, job, { status: 'scheduled', startedAt: null });
    await announce(ctx, [job]);
  }

  return job;
}

/** Whether this is the first visit that the customer has had done. */
async function claimFirstVisit(ctx, job) {
  const waiting = await Subscription.of(ctx).update(
    { awaitsFirstVisit: false },
    { where: { id: job.subscriptionId, awaitsFirstVisit: true } },
  );

  return waiting.length > 0;
}

/** The office records an overdue visit after the fact, and a driver on the spot. */
function dayOfWork({ actor, company }, job) {
  const day = dateIn(job.completedAt, company.timeZone);

  return actor?.memberId !== job.driverId && job.date < day ? job.date : day;
}

/** Takes a locked job. A repeat changes nothing. */
export async function completeJob(ctx, job, input) {
  const { photoPaths = [], beforePhotoPaths = [], position } = input;

  if (photoPaths.length + beforePhotoPaths.length === 0) throw addAPhoto();

  const at = notInFuture(ctx, input.completedAt);
  const edit = { action: 'complete', at, photoPaths, beforePhotoPaths };
  const changes = changesFrom(job, edit);

  if (!changes) return job;

  await requirePhotos(ctx, changes.photoPaths);

  const wasCancelled = job.status === 'cancelled';
  const fromRouteId = await undoLateMove(ctx, job, at);

  await saveEdit(ctx, job, {
    ...changes,
    completedBy: ctx.actor?.memberId,
    isFirst: await claimFirstVisit(ctx, job),
  });
  await recordForJobs(ctx, [job], msg('Completed the visit on {{date}}'));
  await settleAfter(ctx, [job]);
  await ctx.emit('job.completed', { job, wasCancelled, position, fromRouteId });

  // A first clean has a message of its own, which asks for a rating.
  if (!job.isFirst) {
    await tellCustomers(ctx, doneNotice, [
      {
        customerId: job.customerId,
        photoPaths: job.photoPaths,
        values: ({ format }) => ({
          date: format.date(dayOfWork(ctx, job)),
        }),
      },
    ]);
  }

  return job;
}
