/** What starting, completing and skipping a visit have in common. */
import { dateIn } from '@curbloop/domain/dates';

import { fieldError, t } from '#platform';

import { publishJob } from '../announce.js';
import { unrouteJobs } from './place.js';
import { withdrawReminders } from './reminders.js';

export const addAPhoto = () =>
  fieldError('photoPaths', 'photo_required', t('Add a photo'));

export const notInFuture = (ctx, at) => (at && at < ctx.now() ? at : ctx.now());

export const hasLostStop = ({ actor }, job) =>
  job.pastDriverIds.includes(actor?.memberId) &&
  job.driverId !== actor.memberId;

/** A stop made before its move reached the driver stays on the day it was made. */
export async function undoLateMove(ctx, job, at) {
  const day = dateIn(at, ctx.company.timeZone);

  if (job.date <= day || !job.movedFrom || !hasLostStop(ctx, job)) return null;

  const oldRoutes = await unrouteJobs(ctx, [job]);

  await withdrawReminders(ctx, [job]);
  await job.reload();
  await job.update({ date: day, movedFrom: null });

  return oldRoutes.get(job.id) ?? null;
}

/** Going back to a skipped stop first undoes the skip, and with it any fee. */
export async function saveEdit(ctx, job, changes) {
  if (job.status === 'skipped') {
    await job.update({ status: 'scheduled', skipFeeCents: 0 });
    await ctx.emit('job.reopened', { job });
  }

  await withdrawReminders(ctx, [job]);
  await job.update(changes);
  await publishJob(ctx, job);
}
