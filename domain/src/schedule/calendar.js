/** Which days a zone is open on, and until when a customer may change one. */
import { addDays, dateIn, instantAt } from '../dates.js';
import { weekdayAfter } from './cadence.js';

const CUTOFF_TIME = '18:00';

export const RESCHEDULE_CHOICES = 4;

/** How long before a new price its notice goes out. */
export const PRICE_NOTICE_DAYS = { min: 7, max: 30 };

/** The earliest date that a customer may still change, or move a visit to. */
export function firstChangeableDate(now, timeZone) {
  const today = dateIn(now, timeZone);
  const isPastCutoff = now >= instantAt(today, CUTOFF_TIME, timeZone);

  return addDays(today, isPastCutoff ? 2 : 1);
}

const coversZone = ({ zoneIds }, zoneId) =>
  !zoneIds || zoneIds.includes(zoneId);

export const coversDate = ({ fromDate, toDate }, date) =>
  fromDate <= date && date <= toDate;

/** A late week's last visits spill into the day after it. */
const lastDayOf = ({ kind, toDate }) =>
  kind === 'late' ? addDays(toDate, 1) : toDate;

export const closuresOverlap = (one, other) =>
  one.fromDate <= lastDayOf(other) &&
  other.fromDate <= lastDayOf(one) &&
  (!one.zoneIds || one.zoneIds.some((id) => coversZone(other, id)));

/** Where a visit's day stands after a closure or a `moved` day. */
function afterChange(day, change) {
  if (!day) return null;

  if (change.kind === 'moved') {
    return change.date === day.date
      ? { date: change.toDate, closureId: null }
      : day;
  }

  if (!coversDate(change, day.date)) return day;

  return change.kind === 'late'
    ? { date: addDays(day.date, 1), closureId: change.id }
    : null;
}

/** One zone's days, given closures and moved days in the order they were made. */
export function zoneCalendar(zone, allChanges) {
  const changes = allChanges.filter((change) => coversZone(change, zone.id));

  /** The day on which a visit due on a date is made, or null if dropped. */
  const serve = (date) =>
    changes.reduce(afterChange, { date, closureId: null });

  /** Nobody drives in a dropped range, or on the holiday of a late week. */
  const isClosed = (date) =>
    changes.some((change) =>
      change.kind === 'dropped'
        ? coversDate(change, date)
        : change.fromDate === date,
    );

  /** The next service days, from a date on. */
  function serviceDays(from, count) {
    const days = new Set();
    const movedCount = changes.filter(({ kind }) => kind === 'moved').length;

    // The past week's round may be running late.
    let due = weekdayAfter(addDays(from, -8), zone.serviceWeekday);

    // A moved day may have passed the ones after it.
    for (; days.size < count + movedCount; due = addDays(due, 7)) {
      const date = serve(due)?.date;

      if (date >= from) days.add(date);
    }

    return [...days].sort().slice(0, count);
  }

  return { weekday: zone.serviceWeekday, serve, isClosed, serviceDays };
}
