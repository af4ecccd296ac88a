import { addDays, instantAt } from '@curbloop/domain/dates';
import { OFFICE } from '@curbloop/domain/roles';
import { firstChangeableDate } from '@curbloop/domain/schedule/calendar';

import { alertUsers } from '../notifications/index.js';
import { autoAssign } from './auto-assign.js';
import { PlannedDay, routeSettings } from './models.js';

/**
 * Tomorrow, once customers can no longer move its visits. A server that was
 * down all evening catches up until the trucks are due to leave.
 */
function dateToPlan(ctx, startTime) {
  const { timeZone } = ctx.company;
  const date = addDays(firstChangeableDate(ctx.now(), timeZone), -1);

  return ctx.now() < instantAt(date, startTime, timeZone) ? date : null;
}

export async function queueEveningPlan(ctx) {
  const { startTime, plansTomorrow } = await routeSettings.read(ctx);
  const date = plansTomorrow && dateToPlan(ctx, startTime);

  if (!date) return;

  const [isDue] = await ctx.sql(
    `SELECT 1 FROM jobs
     WHERE company_id = $companyId AND date = $date AND status = 'scheduled'
       AND NOT EXISTS (
         SELECT FROM planned_days WHERE company_id = $companyId AND date = $date
       )
     LIMIT 1`,
    { date },
  );

  if (!isDue) return;

  await ctx.transaction(async () => {
    if (await PlannedDay.of(ctx).createOnce({ date })) {
      await ctx.enqueue('evening-plan', { date });
    }
  });
}

export async function makeEveningPlan(ctx, { date }) {
  if (!(await autoAssign(ctx, { date, isUnattended: true }))) return;

  await ctx.transaction(() =>
    alertUsers(
      ctx,
      { roles: OFFICE },
      {
        kind: 'route',
        title: ({ t, format }) =>
          t('Routes for {{date}} are drafted', { date: format.date(date) }),
        body: ({ t }) => t('Look them over, then publish them to the drivers.'),
        path: `/routes?date=${date}`,
      },
    ),
  );
}
