/** What a home is offered: its plans, and the days on which it could start. */
import { lastClosedDate } from '@curbloop/domain/enrollment/signup';
import { isOffice } from '@curbloop/domain/roles';
import { Op } from 'sequelize';

import { Plan } from '../catalog/index.js';
import { firstVisitDatesIn, Job } from '../schedule/index.js';
import { ownerChoices } from './models.js';

const DATES_OFFERED = 4;

/** Visits exist 8 weeks ahead, so a day beyond these would only seem empty. */
const DATES_SEARCHED = 7;

export const isPhoneOrder = (ctx) => isOffice(ctx.actor?.role);

export const offeredPlans = (ctx) =>
  Plan.of(ctx).findAll({
    where: { archived: false, ...(!isPhoneOrder(ctx) && { soldOnline: true }) },
    order: ['createdAt', 'id'],
  });

async function fullDays(ctx, zones, dates) {
  const capacities = new Map(
    zones
      .filter((zone) => zone.dailyCapacity)
      .map((zone) => [zone.id, zone.dailyCapacity]),
  );

  if (capacities.size === 0) return [];

  const days = await Job.of(ctx).count({
    where: {
      zoneId: [...capacities.keys()],
      date: [...new Set(dates)],
      status: { [Op.ne]: 'cancelled' },
    },
    group: ['zoneId', 'date'],
  });

  return days.filter(({ zoneId, count }) => count >= capacities.get(zoneId));
}

/** A list for each zone, empty if it is full. The cutoff does not bind the office. */
export async function offeredDatesIn(ctx, zones) {
  const { cutoff } = isPhoneOrder(ctx) ? {} : await ownerChoices.read(ctx);

  const open = await firstVisitDatesIn(ctx, zones, {
    count: DATES_SEARCHED,
    after: lastClosedDate(ctx.now(), ctx.company.timeZone, cutoff),
  });
  const full = await fullDays(ctx, zones, open.flat());

  const hasRoom = (zone, date) =>
    !full.some((day) => day.zoneId === zone.id && day.date === date);

  return zones.map((zone, index) =>
    open[index].filter((date) => hasRoom(zone, date)).slice(0, DATES_OFFERED),
  );
}

export const offeredDates = async (ctx, zone) =>
  (await offeredDatesIn(ctx, [zone]))[0];
