/** What a visit can be, in the words that screens and messages use. */
import { msg } from '../language.js';

export const OPEN_STATUSES = ['scheduled', 'in_progress'];

export const isOpen = (job) => OPEN_STATUSES.includes(job.status);

export const isOverdue = (job, today) => isOpen(job) && job.date < today;

export const JOB_KINDS = {
  regular: msg('Regular visit'),
  extra: msg('Extra visit'),
  reclean: msg('Free re-clean'),
};

/** A visit that `returns` comes back by itself once its cause has gone. */
export const CANCEL_CAUSES = {
  office: { label: msg('Cancelled by the office') },
  customer: { label: msg('Skipped on request') },
  ended: { label: msg('The plan was cancelled') },
  paused: { label: msg('The plan was paused'), returns: true },
  closure: { label: msg('Closed that day'), returns: true },
  merged: { label: msg('Merged with another visit'), returns: true },
  replanned: { label: msg('The plan was changed'), returns: true },
};

/** The cause for which a plan has no visit on a date, or null if it runs. */
export function stoppedCause({ status, pausedUntil }, date) {
  if (status === 'cancelled') return 'ended';

  const isInPause = status === 'paused' && (!pausedUntil || date < pausedUntil);

  return isInPause ? 'paused' : null;
}

export const BINS_NOT_OUT = msg('Bins not out');

export const DEFAULT_SKIP_REASONS = [
  BINS_NOT_OUT,
  msg('Bins not emptied'),
  msg('No access'),
  msg('Unsafe contents'),
  msg('Weather'),
  msg('Other'),
];

/** The stock reasons are translated. An owner's own stay as they were typed. */
export const describeSkipReason = (reason, t) =>
  DEFAULT_SKIP_REASONS.includes(reason) ? t(reason) : reason;
