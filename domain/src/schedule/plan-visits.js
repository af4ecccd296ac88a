/**
 * Compares the visits that a subscription has with those that it should have.
 * It keeps no state, so it can run after any change and any number of times.
 */
import { addDays } from '../dates.js';
import { cadenceDates, dueDate } from './cadence.js';
import { CANCEL_CAUSES, isOpen } from './jobs.js';

export const HORIZON_DAYS = 56;

/** A new weekday and a late week put a visit this far from its count, at most. */
export const MAX_DRIFT_DAYS = 7;

const mayReturn = (visit) =>
  visit.status === 'cancelled' && CANCEL_CAUSES[visit.cancelCause].returns;

const holdsItsDay = (visit) =>
  visit.status !== 'cancelled' ||
  (visit.kind === 'regular' && !mayReturn(visit));

const isMerged = (visit) => visit?.cancelCause === 'merged';

const isRunning = ({ status, pausedUntil }) =>
  status === 'paused' ? Boolean(pausedUntil) : status !== 'cancelled';

/**
 * Gives the `bookings` that are missing from the date `from` on, each with the
 * `id` of a cancelled visit where it brings one back, and the day `extendOn`
 * when the next visit comes within eight weeks.
 */
export function planVisits({ subscription, visits, calendar, today, from }) {
  const bookings = [];

  if (!isRunning(subscription)) return { bookings, extendOn: null };

  const { countedFrom, frequency, pausedUntil } = subscription;
  const isOneTime = frequency === 'one_time';
  const earliest = pausedUntil > from ? pausedUntil : from;
  const horizon = addDays(today, HORIZON_DAYS);

  const made = new Map(visits.map((visit) => [visit.madeFor, visit]));
  const taken = new Set(visits.filter(holdsItsDay).map(({ date }) => date));

  let hasNext = visits.some(
    (visit) => visit.madeFor && isOpen(visit) && visit.date >= today,
  );

  function book({ id, madeFor }, day) {
    if (!day || day.date < earliest || taken.has(day.date)) return;

    taken.add(day.date);
    bookings.push({ id, madeFor, ...day });
    hasNext ||= Boolean(madeFor);
  }

  function usualDay({ madeFor, datedByHand, date }) {
    if (!datedByHand) {
      return calendar.serve(dueDate(subscription, madeFor, calendar.weekday));
    }

    return calendar.isClosed(date)
      ? calendar.serve(date)
      : { date, closureId: null };
  }

  // A one-time clean has no later visit to fall back on, so it is put off.
  function dayFor(visit) {
    const day = usualDay(visit);
    const mustHappen = isOneTime && visit.madeFor && !isMerged(visit);

    return mustHappen && (!day || day.date < earliest)
      ? { date: calendar.serviceDays(earliest, 1)[0], closureId: null }
      : day;
  }

  // Dates that a person chose get their days first.
  visits
    .filter((visit) => visit.datedByHand && mayReturn(visit))
    .sort((one, other) => isMerged(one) - isMerged(other))
    .forEach((visit) => book(visit, dayFor(visit)));

  const start = isOneTime ? countedFrom : addDays(earliest, -MAX_DRIFT_DAYS);

  for (const madeFor of cadenceDates(subscription, start)) {
    const visit = made.get(madeFor);

    if (!visit && hasNext && madeFor > horizon) {
      return { bookings, extendOn: addDays(madeFor, -HORIZON_DAYS) };
    }

    if (!visit) {
      book({ madeFor }, dayFor({ madeFor }));
    } else if (mayReturn(visit) && !visit.datedByHand) {
      book(visit, dayFor(visit));
    }
  }

  return { bookings, extendOn: null };
}
