/** What a home is offered: its plans, and the days on which it could start. */
import { lastClosedDate } from '@curbloop/domain/enrollment/signup';
import { isOffice } from '@curbloop/domain/roles';
import { Op } from 'sequelize';

import { Plan } from '../catalog/index.js';
import { firstVisitDates, Job } from '../schedule/index.js';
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

async function fullDates(ctx, zone, dates) {
  if (!zone.dailyCapacity) return [];

  const days = await Job.of(ctx).count({
    where: { zoneId: zone.id, date: dates, status: { [Op.ne]: 'cancelled' } },
    group: ['date'],
  });

  return days
    .filter(({ count }) => count >= zone.dailyCapacity)
    .map(({ date }) => date);
}

/** None where the zone is full. The cutoff does not bind the office. */
export async function offeredDates(ctx, zone) {
  const { cutoff } = isPhoneOrder(ctx) ? {} : await ownerChoices.read(ctx);

  const dates = await firstVisitDates(ctx, zone, {
    count: DATES_SEARCHED,
    after: lastClosedDate(ctx.now(), ctx.company.timeZone, cutoff),
  });
  const full = await fullDates(ctx, zone, dates);

  return dates.filter((date) => !full.includes(date)).slice(0, DATES_OFFERED);
}
