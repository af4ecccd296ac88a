/**
 * What an edit made in the field does to a job that may have changed since.
 * The server decides with this, and the driver's app lays the edits in its
 * outbox over its cached stops with it, so both come to the same answer.
 *
 * An edit is `{action, at, …}`, with the body of the route of that name:
 * `start`, `complete {photoPaths, beforePhotoPaths?}` or
 * `skip {reason, note?, photoPaths?}`.
 */

const isBefore = (at, other) =>
  Boolean(other) && new Date(at) < new Date(other);

const isOvertaken = (job, at) =>
  job.status === 'cancelled' || isBefore(at, job.editedAt);

const NOT_SKIPPED = { skipReason: null, skipNote: null };

const ACTIONS = {
  start(job, { at }) {
    if (job.status === 'in_progress' || isOvertaken(job, at)) return null;

    return { status: 'in_progress', startedAt: at, ...NOT_SKIPPED };
  },

  // The bins are clean whatever else was decided, so only a reopening wins.
  complete(job, { at, photoPaths = [], beforePhotoPaths = [] }) {
    if (isBefore(at, job.reopenedAt)) return null;

    return {
      status: 'done',
      completedAt: at,
      photoPaths: [...new Set([...beforePhotoPaths, ...photoPaths])],
      beforePhotoPaths,
      cancelCause: null,
      ...NOT_SKIPPED,
    };
  },

  skip(job, { at, reason, note = null, photoPaths = [] }) {
    const isRepeat = job.status === 'skipped' && job.skipReason === reason;

    if (isRepeat || isOvertaken(job, at)) return null;

    return {
      status: 'skipped',
      skipReason: reason,
      skipNote: note,
      photoPaths,
      beforePhotoPaths: [],
    };
  },
};

/** The fields that an edit changes, or null where it is stale or a repeat. */
export function changesFrom(job, edit) {
  const changes = job.status !== 'done' && ACTIONS[edit.action](job, edit);

  return changes ? { ...changes, editedAt: edit.at } : null;
}

export const mergeEdit = (job, edit) => ({ ...job, ...changesFrom(job, edit) });
