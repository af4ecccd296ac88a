/** What starting, completing and skipping a visit have in common. */
import { fieldError, t } from '#platform';

import { publishJob } from '../announce.js';
import { withdrawReminders } from './reminders.js';

export const addAPhoto = () =>
  fieldError('photoPaths', 'photo_required', t('Add a photo'));

export const notInFuture = (ctx, at) => (at && at < ctx.now() ? at : ctx.now());

export const hasLostStop = ({ actor }, job) =>
  job.pastDriverIds.includes(actor?.memberId) &&
  job.driverId !== actor.memberId;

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
