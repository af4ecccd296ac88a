/** A position is `{lat, lng, heading, at}`. Times are Dates or ISO text. */

const POSITION_EVERY_MS = 30_000;
const STALE_AFTER_MS = 4 * POSITION_EVERY_MS;

const FRESH_FIX_MS = 20_000;
const WALKING_M_PER_S = 2;

/** A shift that nobody ends is over after this long. */
export const LONGEST_SHIFT_MS = 12 * 60 * 60_000;

const msBetween = (from, to) => new Date(to) - new Date(from);

export const isForgotten = (shift, now) =>
  msBetween(shift.startedAt, now) >= LONGEST_SHIFT_MS;

/** iOS reports as often as it likes, so the app keeps the pace itself. */
export const isPositionDue = (lastSentAt, now) =>
  !lastSentAt || Math.abs(msBetween(lastSentAt, now)) >= POSITION_EVERY_MS;

/** Positions can arrive out of order, and a marker never moves back. */
export const withPosition = (shift, position) =>
  shift.position && msBetween(shift.position.at, position.at) < 0
    ? shift
    : { ...shift, position, locationOff: false };

/** What the office knows of where a truck is. */
export function signalOf(shift, now) {
  if (!shift || shift.endedAt) return 'off_shift';
  if (shift.locationOff) return 'location_off';
  if (!shift.position) return 'waiting';

  return msBetween(shift.position.at, now) > STALE_AFTER_MS ? 'stale' : 'live';
}

/** A fix that is old, or taken while driving off, is not where the home is. */
export const isFixAtCurb = (fix, now) =>
  msBetween(fix.at, now) <= FRESH_FIX_MS && (fix.speed ?? 0) <= WALKING_M_PER_S;

/** The open shift, or null, once a `start` or an `end` has been made. */
export function shiftAfter(shift, { action, at }) {
  if (action === 'start') return shift ?? { startedAt: at };

  return action === 'end' ? null : shift;
}
