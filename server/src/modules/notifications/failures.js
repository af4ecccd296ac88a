import { Delivery } from './models.js';

export const NEEDS_ATTENTION = { status: 'failed', dismissed: false };

export const countFailedDeliveries = (ctx) =>
  Delivery.of(ctx).count({ where: NEEDS_ATTENTION });

/** Takes failed deliveries off the office's list, and counts them. */
export async function dismissFailures(ctx, where) {
  const { length } = await Delivery.of(ctx).update(
    { dismissed: true },
    { where: { ...where, ...NEEDS_ATTENTION } },
  );

  if (length > 0) await ctx.changed(['deliveries', 'dashboard']);

  return length;
}

export const countHeldUp = (ctx) =>
  ctx.sql(
    `SELECT channel, reason, count(*) FROM deliveries
     WHERE company_id = $companyId AND status = 'queued'
       AND reason IN ('outage', 'settings')
     GROUP BY channel, reason ORDER BY channel, reason`,
  );
