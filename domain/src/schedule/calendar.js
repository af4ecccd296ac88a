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

export const coversZone = ({ zoneIds }, zoneId) =>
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

/** One zone's days, given the company's closures. */
export function zoneCalendar(zone, allClosures) {
  const closures = allClosures.filter((each) => coversZone(each, zone.id));
  const closureOn = (date) => closures.find((each) => coversDate(each, date));

  /** The day on which a visit due on a date is made, or null if dropped. */
  function serve(due) {
    const closure = closureOn(due);

    if (!closure) return { date: due, closureId: null };

    return closure.kind === 'late'
      ? { date: addDays(due, 1), closureId: closure.id }
      : null;
  }

  /** Nobody drives in a dropped range, or on the holiday of a late week. */
  function isClosed(date) {
    const closure = closureOn(date);

    return closure?.kind === 'dropped' || closure?.fromDate === date;
  }

  /** The next service days, from a date on. */
  function serviceDays(from, count) {
    const days = [];

    // Yesterday's round may be running a day late.
    let due = weekdayAfter(addDays(from, -2), zone.serviceWeekday);

    for (; days.length < count; due = addDays(due, 7)) {
      const date = serve(due)?.date;

      if (date >= from) days.push(date);
    }

    return days;
  }

  return { weekday: zone.serviceWeekday, serve, isClosed, serviceDays };
}
