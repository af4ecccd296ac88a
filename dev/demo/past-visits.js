import { countBins } from '@curbloop/domain/plans';
import { visitPrice } from '@curbloop/domain/schedule/prices';
import { activeMembers } from '@curbloop/server/modules/accounts';

import { storeBinPhotos } from './bin-photos.js';

const HOMES_AT_ONCE = 2000;

const SKIP_REASONS = [
  'Bins not out',
  'Bins not out',
  'Bins not emptied',
  'No access',
];

// `luck` is a repeatable number below 1,000 that decides how each visit went.
const WRITE_VISITS = `
  INSERT INTO jobs (
    id, company_id, customer_id, subscription_id, zone_id, date, made_for,
    is_first, bin_count, amount_cents, created_at, status, skip_reason,
    photo_paths, before_photo_paths, completed_by, completed_at, edited_at
  )
  SELECT gen_random_uuid(), $companyId, "customerId", id, "zoneId", day, day,
    day = "firstDay" IS TRUE, "binCount", "amountCents",
    greatest("createdAt", day - 56), status,
    CASE status WHEN 'skipped' THEN ($reasons::text[])[1 + luck % 4] END,
    CASE status WHEN 'done' THEN ARRAY[before, after] ELSE '{}' END,
    CASE status WHEN 'done' THEN ARRAY[before] ELSE '{}' END,
    CASE WHEN status <> 'scheduled' THEN "driverId" END,
    CASE status WHEN 'done' THEN finished END,
    CASE WHEN status <> 'scheduled' THEN finished END
  FROM json_to_recordset($homes) AS home (
      id uuid, "customerId" uuid, "zoneId" uuid, "driverId" uuid, days date[],
      "firstDay" date, "binCount" int, "amountCents" int,
      "createdAt" timestamptz, before text, after text
    ),
    unnest(days) AS day,
    abs(hashtext("createdAt"::text || day) % 1000) AS luck,
    timezone($timeZone, day + time '08:10' + luck * interval '24 s') AS finished,
    LATERAL (
      SELECT CASE WHEN day = $today THEN 'scheduled'
        WHEN luck % 37 = 0 THEN 'skipped' ELSE 'done' END AS status
    ) AS outcome
  ORDER BY day
  ON CONFLICT (company_id, subscription_id, made_for) DO UPDATE SET
    (status, skip_reason, photo_paths, before_photo_paths, completed_by,
      completed_at, edited_at)
    = (excluded.status, excluded.skip_reason, excluded.photo_paths,
      excluded.before_photo_paths, excluded.completed_by,
      excluded.completed_at, excluded.edited_at)
  WHERE jobs.status IN ('scheduled', 'in_progress') AND jobs.date < $today`;

/** Records `{subscription, customer, days}` visits: today's open, the rest over. */
export async function writePastVisits({ ctx, pick, today }, histories) {
  const photos = await storeBinPhotos(ctx);
  const drivers = await activeMembers(ctx, { role: 'driver' });

  const homes = histories.map(({ subscription, customer, days }) => ({
    id: subscription.id,
    customerId: customer.id,
    zoneId: customer.zoneId,
    driverId: pick(drivers)?.id,
    days,
    firstDay: subscription.awaitsFirstVisit ? days[0] : null,
    binCount: countBins(customer.bins),
    amountCents: visitPrice(subscription, customer.bins, { date: days[0] }),
    createdAt: subscription.createdAt,
    ...pick(photos),
  }));

  for (let start = 0; start < homes.length; start += HOMES_AT_ONCE) {
    await ctx.sql(WRITE_VISITS, {
      homes: JSON.stringify(homes.slice(start, start + HOMES_AT_ONCE)),
      reasons: SKIP_REASONS,
      timeZone: ctx.company.timeZone,
      today,
    });
  }

  await ctx.sql(
    `UPDATE subscriptions SET awaits_first_visit = false
     WHERE company_id = $companyId AND awaits_first_visit AND EXISTS (
       SELECT FROM jobs WHERE company_id = $companyId
         AND subscription_id = subscriptions.id AND status = 'done'
     )`,
  );
}
