import { addDays, timeIn } from '../dates.js';
import { RISK_DAYS } from './checklist.js';

const DAYS_AFTER_SIGN_UP = [1, 3];
const EARLIEST = '09:00';
const LATEST = '20:00';

/** A server that comes back at night leaves its reminders for the morning. */
export function isReminderTime(now, timeZone) {
  const time = timeIn(now, timeZone);

  return time >= EARLIEST && time < LATEST;
}

/**
 * Whether a reminder day has come since the day last checked. Several such
 * days make one reminder, and nobody gets two in a day.
 */
export function isReminderDue(
  { startedOn, nextVisit, checkedOn, remindedOn },
  today,
) {
  const days = DAYS_AFTER_SIGN_UP.map((count) => addDays(startedOn, count));

  if (nextVisit) days.push(addDays(nextVisit, -RISK_DAYS));

  return (
    remindedOn !== today && days.some((day) => day > checkedOn && day <= today)
  );
}
