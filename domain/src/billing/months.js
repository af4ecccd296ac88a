/** Billing months are counted from the anchor, so a short month shifts none. */
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { addDays, addMonths, toLocalNoon } from '../dates.js';

/** The first billing date on or after a date. */
export function billingDateFrom(anchorDate, date) {
  if (date <= anchorDate) return anchorDate;

  const months = differenceInCalendarMonths(
    toLocalNoon(date),
    toLocalNoon(anchorDate),
  );
  const sameMonth = addMonths(anchorDate, months);

  return sameMonth >= date ? sameMonth : addMonths(anchorDate, months + 1);
}

/** The months that have begun by today, and the date of the one after them. */
export function monthsDue({ anchorDate, nextDate }, today) {
  const months = [];

  let fromDate = nextDate;

  while (fromDate <= today) {
    const following = billingDateFrom(anchorDate, addDays(fromDate, 1));

    months.push({ fromDate, toDate: addDays(following, -1) });
    fromDate = following;
  }

  return { months, nextDate: fromDate };
}

/** Whether the ranges, which may meet or overlap, hold every day of a month. */
export function isCovered({ fromDate, toDate }, ranges) {
  const range = ranges.find(
    (each) => each.fromDate <= fromDate && fromDate <= each.toDate,
  );

  if (!range) return false;

  return (
    range.toDate >= toDate ||
    isCovered({ fromDate: addDays(range.toDate, 1), toDate }, ranges)
  );
}
