import { addDays, dateIn, timeIn } from '../dates.js';

/** The pages of the sign-up form, in order. The funnel counts who reached each. */
export const STEPS = ['address', 'plan', 'details', 'review', 'done'];

/** A larger job is priced by a person. The office has no such limit. */
export const MAX_ONLINE_BINS = 20;

export const MAX_SOURCE_LENGTH = 100;

export const joinPath = (slug) => `/join/${slug}`;

/**
 * The last day that can no longer be booked. Sign-ups for a day close at `hour`
 * o'clock, `days` before it, or with no cutoff when that day begins.
 */
export function lastClosedDate(now, timeZone, cutoff) {
  const today = dateIn(now, timeZone);

  if (!cutoff) return today;

  const isPastHour = parseInt(timeIn(now, timeZone), 10) >= cutoff.hour;

  return addDays(today, isPastHour ? cutoff.days : cutoff.days - 1);
}
