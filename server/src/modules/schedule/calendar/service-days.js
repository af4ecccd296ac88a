import { addDays, weekdayOf } from '@curbloop/domain/dates';
import {
  firstChangeableDate,
  zoneCalendar,
} from '@curbloop/domain/schedule/calendar';
import { MAX_DRIFT_DAYS } from '@curbloop/domain/schedule/plan-visits';
import { Op } from 'sequelize';

import { fieldError, t } from '#platform';

import { Zone } from '../../catalog/index.js';
import { Closure, DayMove } from '../models.js';

export const tomorrow = (ctx) => addDays(ctx.today(), 1);

/** The first date that is not yet past a customer's cutoff. */
export const cutoffDate = (ctx) =>
  firstChangeableDate(ctx.now(), ctx.company.timeZone);

/** What bears on the coming days, oldest first, as ids grow with time. */
async function currentChanges(ctx) {
  const recently = { [Op.gte]: addDays(ctx.today(), -MAX_DRIFT_DAYS) };
  const closures = await Closure.of(ctx).findAll({
    where: { toDate: recently },
    raw: true,
  });
  const moves = await DayMove.of(ctx).findAll({
    where: { date: recently },
    raw: true,
  });

  return [
    ...closures,
    ...moves.map((move) => ({ ...move, kind: 'moved' })),
  ].sort((one, other) => one.id.localeCompare(other.id));
}

/** Whoever changes the open days waits for those who are booking them. */
export const lockCalendar = (ctx) => ctx.lock('calendar');

export const shareCalendar = (ctx) =>
  ctx.sql(
    `SELECT pg_advisory_xact_lock_shared(
       hashtext($companyId), hashtext('calendar')
     )`,
  );

/**
 * Gives `calendarOf(zoneId, usualDate)`. A home outside every zone keeps to the
 * weekday of its usual date.
 */
export async function loadCalendars(ctx) {
  const changes = await currentChanges(ctx);
  const zones = await Zone.of(ctx).findAll({ raw: true });

  const calendars = new Map(
    zones.map((zone) => [zone.id, zoneCalendar(zone, changes)]),
  );

  return (zoneId, usualDate) =>
    calendars.get(zoneId) ??
    zoneCalendar({ serviceWeekday: weekdayOf(usualDate) }, changes);
}

/** For each zone, the open days on which a new customer could start. */
export async function firstVisitDatesIn(ctx, zones, { count, after }) {
  const today = ctx.today();
  const from = addDays(after > today ? after : today, 1);
  const changes = await currentChanges(ctx);

  return zones.map((zone) =>
    zoneCalendar(zone, changes).serviceDays(from, count),
  );
}

export const firstVisitDates = async (ctx, zone, options) =>
  (await firstVisitDatesIn(ctx, [zone], options))[0];

/** Every `{fromDate, toDate, zoneIds}` without service. Null is every zone. */
export const droppedRanges = (ctx) =>
  Closure.of(ctx).findAll({
    attributes: ['fromDate', 'toDate', 'zoneIds'],
    where: { kind: 'dropped' },
    order: ['fromDate'],
    raw: true,
  });

export function refuseIfPast(ctx, date, field) {
  if (date < ctx.today()) {
    throw fieldError(field, 'past_date', t('Choose today or a later day'));
  }
}

/** Refuses a day that has passed, or on which one of these zones is closed. */
export async function requireOpenDay(ctx, date, zoneIds, field = 'date') {
  refuseIfPast(ctx, date, field);

  const calendarOf = await loadCalendars(ctx);

  if (zoneIds.some((zoneId) => calendarOf(zoneId, date).isClosed(date))) {
    throw fieldError(
      field,
      'closed',
      t('A closure covers that day. Choose another.'),
    );
  }
}
