import { msg } from '@curbloop/domain/language';
import { isOpen } from '@curbloop/domain/schedule/jobs';

import { Job } from '../models.js';
import { settleAfter } from '../subscriptions/settle.js';
import { withdrawJobs } from './cancel.js';
import { recordForJobs } from './history.js';
import { unrouteJobs } from './place.js';
import { withdrawReminders } from './reminders.js';

/**
 * A home gets one visit a day. Gives the `kept` moves, and the jobs `merged`
 * into them: those already on a new day, and all but the last to arrive on it.
 */
export async function findMerges(ctx, wanted) {
  const arrivals = new Map(
    wanted.map((move) => [`${move.job.customerId} ${move.date}`, move]),
  );
  const kept = new Set(arrivals.values());
  const moving = new Set(wanted.map(({ job }) => job.id));

  const rows = await ctx.sql(
    `SELECT id FROM unnest($customerIds::uuid[], $dates::date[])
       AS arrival (customer_id, date)
     JOIN jobs USING (customer_id, date)
     WHERE company_id = $companyId AND status = 'scheduled'`,
    {
      customerIds: [...kept].map(({ job }) => job.customerId),
      dates: [...kept].map(({ date }) => date),
    },
  );
  const staying = await Job.of(ctx).byIds(
    rows.map(({ id }) => id).filter((id) => !moving.has(id)),
    { raw: true },
  );

  return {
    kept: [...kept],
    merged: [
      ...staying.values(),
      ...wanted.filter((move) => !kept.has(move)).map(({ job }) => job),
    ],
  };
}

function movedRow({ job, date, byHand = true, closureId = null }, editedAt) {
  const firstDate = job.movedFrom ?? job.date;

  return {
    id: job.id,
    date,
    closureId,
    datedByHand: byHand,
    movedFrom: (byHand || closureId) && firstDate !== date ? firstDate : null,
    status: 'scheduled',
    startedAt: null,
    remindedFor: null,
    editedAt,
  };
}

/**
 * Makes `{job, date, byHand?, closureId?}` moves of locked jobs, and gives a
 * `{job, fromDate, fromRouteId}` for each that moved. It sends no notice.
 */
export async function moveJobs(ctx, asked) {
  const wanted = asked.filter(
    ({ job, date }) => isOpen(job) && job.date !== date,
  );

  if (wanted.length === 0) return [];

  const { kept, merged } = await findMerges(ctx, wanted);
  const before = kept.map(({ job }) => job);

  await withdrawJobs(ctx, merged, 'merged');
  await recordForJobs(
    ctx,
    merged,
    msg('Merged the visit on {{date}} with one that was moved'),
  );

  const oldRoutes = await unrouteJobs(ctx, before);

  await withdrawReminders(ctx, before);
  await Job.of(ctx).updateEach(kept.map((move) => movedRow(move, ctx.now())));

  const after = await Job.of(ctx).byIds(
    before.map(({ id }) => id),
    { raw: true },
  );
  const moves = before.map(({ id, date }) => ({
    job: after.get(id),
    fromDate: date,
    fromRouteId: oldRoutes.get(id) ?? null,
  }));

  await recordForJobs(
    ctx,
    before,
    msg('Moved the visit from {{date}} to {{toDate}}'),
    ({ id }) => ({ toDate: after.get(id).date }),
  );
  await ctx.emit('jobs.moved', { moves });
  await settleAfter(ctx, [...before, ...merged]);

  return moves;
}
