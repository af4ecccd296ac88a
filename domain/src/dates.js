/**
 * A calendar date is a `YYYY-MM-DD` string and has no time zone, so dates
 * compare with `<`. An instant is a Date. These convert between the two.
 */
import { TZDate } from '@date-fns/tz';
import { addMonths as plusMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

const partsOf = (date) => date.split('-').map(Number);

/** Noon on this device, which no clock change can push into another day. */
export function toLocalNoon(date) {
  const [year, month, day] = partsOf(date);

  return new Date(year, month - 1, day, 12);
}

export const fromLocalDay = (day) => lightFormat(day, 'yyyy-MM-dd');

// A date alone parses as midnight UTC, where every day has the same length.
export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * millisecondsInDay)
    .toISOString()
    .slice(0, 10);

/** Clamped to the month's end: January 31 plus one month is February 28. */
export const addMonths = (date, months) =>
  fromLocalDay(plusMonths(toLocalNoon(date), months));

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

const wallClock = (instant, timeZone) =>
  new TZDate(new Date(instant).getTime(), timeZone);

/** The calendar date in a time zone at an instant. */
export const dateIn = (instant, timeZone) =>
  fromLocalDay(wallClock(instant, timeZone));

/** The time of day in a time zone at an instant, as `HH:mm`. */
export const timeIn = (instant, timeZone) =>
  lightFormat(wallClock(instant, timeZone), 'HH:mm');

/** The instant at which a time zone's clocks show `HH:mm` on a date. */
export function instantAt(date, time, timeZone) {
  const [year, month, day] = partsOf(date);
  const [hours, minutes] = time.split(':').map(Number);
  const zoned = new TZDate(year, month - 1, day, hours, minutes, timeZone);

  return new Date(zoned.getTime());
}
