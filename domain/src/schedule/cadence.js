/** The dates on which a subscription's visits fall, before any closure. */
import { addDays, addMonths, daysBetween, weekdayOf } from '../dates.js';

const WEEKS_APART = {
  weekly: 1,
  biweekly: 2,
  every_4_weeks: 4,
  every_8_weeks: 8,
};

const MONTHS_APART = { monthly: 1, quarterly: 3 };

/** The first such weekday strictly after a date. */
export const weekdayAfter = (date, weekday) =>
  addDays(date, ((weekday - weekdayOf(date) + 6) % 7) + 1);

/** Such a weekday within three days of a date. */
export const weekdayNear = (date, weekday) =>
  weekdayAfter(addDays(date, -4), weekday);

const weekOfMonth = (date) => Math.ceil(Number(date.slice(8)) / 7);

/** The nth such weekday of a date's month. A fifth is the month's last. */
function nthWeekday(date, nth, weekday) {
  const first = `${date.slice(0, 8)}01`;
  const weekStart =
    nth === 5
      ? addDays(addMonths(first, 1), -7)
      : addDays(first, (nth - 1) * 7);

  return weekdayAfter(addDays(weekStart, -1), weekday);
}

function countedDate({ countedFrom, frequency }, count) {
  if (frequency in WEEKS_APART) {
    return addDays(countedFrom, count * WEEKS_APART[frequency] * 7);
  }

  return nthWeekday(
    addMonths(countedFrom, count * MONTHS_APART[frequency]),
    weekOfMonth(countedFrom),
    weekdayOf(countedFrom),
  );
}

/** The dates that visits are made for, from a date on and without end. */
export function* cadenceDates(cadence, from) {
  const { countedFrom, frequency } = cadence;

  if (frequency === 'one_time') {
    if (countedFrom >= from) yield countedFrom;

    return;
  }

  const longestGap = WEEKS_APART[frequency] * 7 || MONTHS_APART[frequency] * 31;
  const passed = Math.floor(daysBetween(countedFrom, from) / longestGap);

  for (let count = Math.max(0, passed); ; count += 1) {
    const date = countedDate(cadence, count);

    if (date >= from) yield date;
  }
}

export const isInCadence = (cadence, date) =>
  cadenceDates(cadence, date).next().value === date;

/** When a visit is due, in a zone whose weekday may not be the one it began on. */
export function dueDate({ countedFrom, frequency }, madeFor, weekday) {
  if (weekdayOf(madeFor) === weekday) return madeFor;

  return frequency in MONTHS_APART
    ? nthWeekday(madeFor, weekOfMonth(countedFrom), weekday)
    : weekdayNear(madeFor, weekday);
}
