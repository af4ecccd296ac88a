/** What happens at the curb: starting, completing and skipping a visit. */
import { dateIn } from '@curbloop/domain/dates';
import { msg } from '@curbloop/domain/language';
import { changesFrom } from '@curbloop/domain/schedule/job-merge';
import { describeSkipReason } from '@curbloop/domain/schedule/jobs';

import { fieldError, t } from '#platform';

import { requirePhotos } from '../../media/index.js';
import { announce, publishJob } from '../announce.js';
import { Job, Subscription } from '../models.js';
import { doneNotice, skippedNotice } from '../notices.js';
import { tellCustomers } from '../tell-customers.js';
import { settleAfter } from '../subscriptions/settle.js';
import { recordForJobs } from './history.js';
import { unrouteJobs } from './place.js';
import { withdrawReminders } from './reminders.js';
import { findSkipReason } from './skip-reasons.js';

const addAPhoto = () =>
  fieldError('photoPaths', 'photo_required', t('Add a photo'));

const notInFuture = (ctx, at) => (at && at < ctx.now() ? at : ctx.now());

const hasLostStop = ({ actor }, job) =>
  job.pastDriverIds.includes(actor?.memberId) &&
  job.driverId !== actor.memberId;

/** Going back to a skipped stop first undoes the skip, and with it any fee. */
async function saveEdit(ctx, job, changes) {
  if (job.status === 'skipped') {
    await job.update({ status: 'scheduled', skipFeeCents: 0 });
    await ctx.emit('job.reopened', { job });
  }

  await withdrawReminders(ctx, [job]);
  await job.update(changes);
  await publishJob(ctx, job);
}

export async function startJob(ctx, job, { at } = {}) {
  const changes = changesFrom(job, {
    action: 'start',
    at: notInFuture(ctx, at),
  });

  if (changes && !hasLostStop(ctx, job)) {
    await saveEdit(ctx, job, changes);
    await ctx.emit('job.started', { job });
    await announce(ctx, [job]);
  }

  return job;
}

/** Work done before a move reached the driver stays on the day it was done. */
async function undoLateMove(ctx, job, at) {
  const day = dateIn(at, ctx.company.timeZone);

  if (job.date <= day || !job.movedFrom || !hasLostStop(ctx, job)) return null;

  const oldRoutes = await unrouteJobs(ctx, [job]);

  await withdrawReminders(ctx, [job]);
  await job.reload();
  await job.update({ date: day, movedFrom: null });

  return oldRoutes.get(job.id) ?? null;
}

/** Whether this is the first visit that the customer has had done. */
async function claimFirstVisit(ctx, job) {
  const waiting = await Subscription.of(ctx).update(
    { awaitsFirstVisit: false },
    { where: { id: job.subscriptionId, awaitsFirstVisit: true } },
  );

  return waiting.length > 0;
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
          date: format.date(dateIn(at, ctx.company.timeZone)),
        }),
      },
    ]);
  }

  return job;
}

const skipLetter = (job) => ({
  customerId: job.customerId,
  photoPaths: job.photoPaths,
  values: ({ format, t: say }) => ({
    date: format.date(job.date),
    reason: describeSkipReason(job.skipReason, say),
    charge: job.skipFeeCents
      ? say(msg('A fee of {{fee}} applies.'), {
          fee: format.money(job.skipFeeCents),
        })
      : say(msg('There is no charge for this visit.')),
  }),
});

async function reportSkips(ctx, jobs) {
  await recordForJobs(
    ctx,
    jobs,
    msg('Skipped the visit on {{date}}: {{reason}}'),
    (job) => ({ reason: job.skipReason }),
  );
  await settleAfter(ctx, jobs);

  for (const job of jobs) {
    await ctx.emit('job.skipped', { job, feeCents: job.skipFeeCents });
  }

  await tellCustomers(ctx, skippedNotice, jobs.map(skipLetter));
}

/** Takes a locked job. A skip that a later change has overtaken does nothing. */
export async function skipJob(ctx, job, { photoPaths = [], note, ...input }) {
  const reason = await findSkipReason(ctx, input.reason);

  const changes = changesFrom(job, {
    action: 'skip',
    at: notInFuture(ctx, input.at),
    reason: reason.label,
    note,
    photoPaths,
  });

  if (!changes) return job;

  // The office is not at the curb, so it has no photo to give.
  if (reason.photoRequired && ctx.actor?.role === 'driver') {
    if (photoPaths.length === 0) throw addAPhoto();
  }

  await requirePhotos(ctx, photoPaths);
  await saveEdit(ctx, job, {
    ...changes,
    skipFeeCents: reason.feeCents,
    completedBy: ctx.actor?.memberId,
  });
  await reportSkips(ctx, [job]);

  return job;
}

/** Skips locked, open jobs for the office, all for one reason. */
export async function skipJobs(ctx, jobs, label) {
  const reason = await findSkipReason(ctx, label);

  const skipped = await Job.of(ctx).update(
    {
      status: 'skipped',
      skipReason: reason.label,
      skipFeeCents: reason.feeCents,
      completedBy: ctx.actor.memberId,
      editedAt: ctx.now(),
    },
    { where: { id: jobs.map(({ id }) => id) } },
  );

  await reportSkips(ctx, skipped);
}
