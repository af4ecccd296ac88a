import { timeIn } from '@curbloop/domain/dates';

import { withdrawNotices } from '../../notifications/index.js';
import { tomorrow } from '../calendar/service-days.js';
import { reminderNotice } from '../notices.js';
import { tellCustomers } from '../tell-customers.js';

/** Three hours before the cutoff, so that there is time to act on it. */
const REMINDER_TIME = '15:00';

// A visit that is moved away and back again needs a reminder of its own.
const keyOf = ({ id, date, editedAt }) => `${id} ${date} ${Number(editedAt)}`;

export async function sendReminders(ctx) {
  if (timeIn(ctx.now(), ctx.company.timeZone) < REMINDER_TIME) return;

  await ctx.transaction(async () => {
    const jobs = await ctx.sql(
      `UPDATE jobs SET reminded_for = date
       WHERE company_id = $companyId AND status = 'scheduled' AND date = $date
         AND reminded_for IS DISTINCT FROM date
       RETURNING id, customer_id AS "customerId", date::text,
         edited_at AS "editedAt"`,
      { date: tomorrow(ctx) },
    );

    await tellCustomers(
      ctx,
      reminderNotice,
      jobs.map((job) => ({
        customerId: job.customerId,
        key: keyOf(job),
        values: ({ format }) => ({ date: format.date(job.date) }),
      })),
    );
  });
}

/** Stops reminders that have not gone yet, for jobs about to leave their day. */
export async function withdrawReminders(ctx, jobs) {
  const keys = jobs.filter((job) => job.remindedFor === job.date).map(keyOf);

  if (keys.length > 0) await withdrawNotices(ctx, reminderNotice, keys);
}
