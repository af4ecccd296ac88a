import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

const RETRY_DAYS = [1, 3, 7];
const OUTAGE_MINUTES = [1, 2, 5, 10];

/**
 * The first retry that is still ahead, or null where none is. One late try
 * stands for every retry that it overtook, so a card is never hammered.
 */
export function nextRetry(declinedAt, now, timeZone) {
  const retry = RETRY_DAYS.map((days) =>
    addDays(declinedAt, days, { in: tz(timeZone) }),
  ).find((instant) => instant > now);

  return retry ? new Date(retry.getTime()) : null;
}

/** An outage is waited out for as long as it lasts. */
export const afterOutage = (now, earlierOutages) =>
  addMinutes(now, OUTAGE_MINUTES[earlierOutages] ?? OUTAGE_MINUTES.at(-1));
