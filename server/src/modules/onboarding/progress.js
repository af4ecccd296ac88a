/** A customer's progress: what the records say, and what that adds up to. */
import { isServed } from '@curbloop/domain/customers';
import {
  assess,
  isGap,
  isSettled,
  leftForCustomer,
} from '@curbloop/domain/onboarding/checklist';

import { isNoticeOn } from '../notifications/index.js';
import { WELCOME } from './notices.js';

const factsWhere = (condition) => `
  SELECT c.id, c.user_id AS "userId", c.name, c.email, c.phone, c.status,
    c.street_line AS "streetLine", c.pin_source AS "pinSource",
    num_nonnulls(c.placement, c.placement_note, c.placement_photo_path) > 0
      AS "hasPlacement",
    o.started_on AS "startedOn", o.completed_at AS "completedAt",
    o.checked_on AS "checkedOn", o.reminded_on AS "remindedOn",
    o.snoozed_until AS "snoozedUntil", o.note,
    coalesce(o.waivers, '{}') AS waivers,
    o.rating, o.rating_comment AS "ratingComment",
    visits.*,
    (SELECT true FROM cards
     WHERE company_id = $companyId AND customer_id = c.id) AS "hasCard",
    EXISTS (SELECT FROM address_files
            WHERE company_id = $companyId
              AND points_by_postcode -> c.postcode IS NOT NULL)
      AS "hasAddressFile",
    (SELECT true FROM invoices
     WHERE company_id = $companyId AND customer_id = c.id
       AND status IN ('paid', 'refunded') AND kind IN ('visit', 'monthly')
     LIMIT 1) AS "hasPaid",
    (SELECT bool_and(total_cents = 0) FROM subscriptions
     WHERE company_id = $companyId AND customer_id = c.id) AS "isFree",
    ARRAY(SELECT status FROM deliveries
          WHERE company_id = $companyId AND notice_id = o.welcome_id)
      AS "welcomeStatuses"
  FROM customers c
  LEFT JOIN onboardings o ON o.company_id = $companyId AND o.customer_id = c.id
  CROSS JOIN LATERAL (
    SELECT min(date) FILTER (WHERE status = 'done') AS "cleanedOn",
      max(date) FILTER (WHERE status = 'skipped'
        AND date >= coalesce(o.started_on, date)) AS "skippedOn",
      min(date) FILTER (WHERE status IN ('scheduled', 'in_progress'))
        AS "nextVisit"
    FROM jobs WHERE company_id = $companyId AND customer_id = c.id
  ) visits
  WHERE c.company_id = $companyId AND ${condition}`;

async function findProgress(ctx, condition, values) {
  const rows = await ctx.sql(factsWhere(condition), values);
  const isWelcomeOn = await isNoticeOn(ctx, WELCOME);
  const today = ctx.today();

  // Copying rows this wide would cost as much as reading them.
  for (const row of rows) {
    row.takesCards = Boolean(ctx.billing);
    row.sendsWelcome = isWelcomeOn && Boolean(row.startedOn);
    row.snoozedUntil = row.snoozedUntil > today ? row.snoozedUntil : null;
    row.firstVisitDate = row.cleanedOn ?? row.skippedOn ?? row.nextVisit;

    Object.assign(row, assess(row, today));
  }

  return rows;
}

export const progressOf = (ctx, ids) =>
  findProgress(ctx, 'c.id = ANY($ids::uuid[])', { ids });

const UNDER_WAY = `o.started_on IS NOT NULL AND o.completed_at IS NULL
  AND c.status IN ('active', 'paused')`;

/** Every new customer who is still being followed. */
export const progressUnderWay = (ctx) => findProgress(ctx, UNDER_WAY);

export const progressOfSnoozed = (ctx) =>
  findProgress(ctx, `${UNDER_WAY} AND o.snoozed_until > $today`, {
    today: ctx.today(),
  });

/** Someone imported or complete is known already, and is asked only for a card. */
export function tasksOf(progress) {
  const { startedOn, stage, states } = progress;

  if (!isServed(progress)) return [];
  if (startedOn && stage !== 'complete') return leftForCustomer(progress);

  return isGap(states.card) ? ['card'] : [];
}

/** By customer id, their `stage` and whether each item is settled. */
export async function checklistsOf(ctx, customers) {
  const all = await progressOf(
    ctx,
    customers.map(({ id }) => id),
  );

  return new Map(
    all.map(({ id, states, stage, startedOn }) => {
      const items = Object.entries(states).map(([item, state]) => [
        item,
        isSettled(state),
      ]);

      return [id, { ...Object.fromEntries(items), stage: startedOn && stage }];
    }),
  );
}
