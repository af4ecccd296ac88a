import { instantAt, timeIn } from '@curbloop/domain/dates';
import chunk from 'lodash/chunk.js';

import { withdrawNotices } from '../../notifications/index.js';
import { tomorrow } from '../calendar/service-days.js';
import { reminderNotice } from '../notices.js';
import { tellCustomers } from '../tell-customers.js';

/** Three hours before the cutoff, so that there is time to act on it. */
const REMINDER_TIME = '15:00';

/** On the day itself, by when the truck may have been. */
const TOO_LATE = '08:00';

const BATCH_SIZE = 200;

const NOT_YET_REMINDED = `company_id = $companyId AND status = 'scheduled'
  AND date = $date AND reminded_for IS DISTINCT FROM date`;

// A visit that is moved away and back again needs a reminder of its own.
const keyOf = ({ id, date, editedAt }) => `${id} ${date} ${Number(editedAt)}`;

async function remind(ctx, date, batch) {
  const expiresAt = instantAt(date, TOO_LATE, ctx.company.timeZone);
  const jobs = await ctx.sql(
    `UPDATE jobs SET reminded_for = date
     WHERE ${NOT_YET_REMINDED} AND id = ANY($ids)
     RETURNING id, customer_id AS "customerId", date::text,
       edited_at AS "editedAt"`,
    { date, ids: batch.flatMap(({ ids }) => ids) },
  );

  await tellCustomers(
    ctx,
    reminderNotice,
    jobs.map((job) => ({
      customerId: job.customerId,
      key: keyOf(job),
      expiresAt,
      values: ({ format }) => ({ date: format.date(job.date) }),
    })),
  );
}

/** Sweep. A customer's visits stay in one batch, so that two get one reminder. */
export async function sendReminders(ctx) {
  if (timeIn(ctx.now(), ctx.company.timeZone) < REMINDER_TIME) return;

  const date = tomorrow(ctx);
  const due = await ctx.sql(
    `SELECT array_agg(id::text) AS ids FROM jobs
     WHERE ${NOT_YET_REMINDED} GROUP BY customer_id`,
    { date },
  );

  for (const batch of chunk(due, BATCH_SIZE)) {
    await ctx.transaction(() => remind(ctx, date, batch));
  }
}

/** Stops reminders that have not gone yet, for jobs about to leave their day. */
export async function withdrawReminders(ctx, jobs) {
  const keys = jobs.filter((job) => job.remindedFor === job.date).map(keyOf);

  if (keys.length > 0) await withdrawNotices(ctx, reminderNotice, keys);
}
