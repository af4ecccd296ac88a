import { msg } from '@curbloop/domain/language';
import { changesFrom } from '@curbloop/domain/schedule/job-merge';
import { describeSkipReason } from '@curbloop/domain/schedule/jobs';

import { requirePhotos } from '../../media/index.js';
import { Job } from '../models.js';
import { skippedNotice } from '../notices.js';
import { settleAfter } from '../subscriptions/settle.js';
import { tellCustomers } from '../tell-customers.js';
import {
  addAPhoto,
  notInFuture,
  saveEdit,
  undoLateMove,
} from './field-edits.js';
import { recordForJobs } from './history.js';
import { findSkipReason } from './skip-reasons.js';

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

async function reportSkips(ctx, skips) {
  const jobs = skips.map(({ job }) => job);

  await recordForJobs(
    ctx,
    jobs,
    msg('Skipped the visit on {{date}}: {{skipReason}}'),
    ({ skipReason }) => ({ skipReason }),
  );
  await settleAfter(ctx, jobs);
  await ctx.emit('jobs.skipped', { skips });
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

  const fromRouteId = await undoLateMove(ctx, job, changes.editedAt);

  await saveEdit(ctx, job, {
    ...changes,
    skipFeeCents: reason.feeCents,
    completedBy: ctx.actor?.memberId,
  });
  await reportSkips(ctx, [{ job, fromRouteId }]);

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

  await reportSkips(
    ctx,
    skipped.map((job) => ({ job })),
  );

  return skipped;
}
