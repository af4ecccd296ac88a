/** Asking imported customers for the card that could not move with them. */
import { msg } from '@curbloop/domain/language';

import { conflict, decodeCursor, t, toPage } from '#platform';

import { recordActivity } from '../customers/index.js';
import {
  notifyCustomers,
  refuseIfSwitchedOff,
} from '../notifications/index.js';
import { WE_MOVED } from './notices.js';
import { announce, ensureOnboardings } from './records.js';
import { reachableAmong, SETUP_LINK, trackWelcomes } from './welcome.js';

// With IS NULL for `num_nulls`, the planner would expect next to no rows.
const IMPORTED = `(
  SELECT c.id, c.user_id AS "userId", c.name, c.sort_name AS "sortName",
    c.street_line AS "streetLine", c.email, c.phone, o.welcome_id AS "noticeId",
    o.started_on AS "startedOn",
    CASE WHEN o.waivers -> 'card' IS NOT NULL THEN 'done'
         WHEN o.welcome_id IS NULL THEN 'untold'
         ELSE 'waiting' END AS "stateWithoutCard"
  FROM customers c
  LEFT JOIN onboardings o ON o.company_id = $companyId AND o.customer_id = c.id
  WHERE c.company_id = $companyId AND c.origin = 'import'
    AND c.status IN ('active', 'paused') AND num_nulls(o.started_on) > 0
) imported`;

const THEIR_CARD = `
  SELECT FROM cards WHERE company_id = $companyId AND customer_id = imported.id`;

const WITHOUT_CARD = `(
  SELECT *, "stateWithoutCard" AS state FROM ${IMPORTED}
  WHERE NOT EXISTS (${THEIR_CARD})
) without_card`;

// With OFFSET 0 a page looks up the cards that it passes, and not every one.
const HAS_CARD = `EXISTS (${THEIR_CARD} OFFSET 0)`;

/** The planner can't see into a state, so the wording tells it which are common. */
const IN_STATE = {
  untold: `NOT ${HAS_CARD} AND "stateWithoutCard" NOT IN ('waiting', 'done')`,
  waiting: `NOT ${HAS_CARD} AND "stateWithoutCard" <> 'done'
    AND "noticeId" IS NOT NULL AND "startedOn" IS NULL`,
  done: `(${HAS_CARD} OR "stateWithoutCard" = 'done')`,
};

/** By state, how many of those with no card only a phone call can reach. */
async function countUnreachable(ctx) {
  const withoutEmail = await ctx.sql(
    `SELECT * FROM ${WITHOUT_CARD} WHERE email IS NULL AND state <> 'done'`,
  );
  const textable = new Set(await reachableAmong(ctx, withoutEmail));
  const counts = { untold: 0, waiting: 0 };

  for (const row of withoutEmail) {
    if (!textable.has(row)) counts[row.state] += 1;
  }

  return counts;
}

export async function countImported(ctx) {
  const [[{ everyone }], [{ untold, waiting }], unreachable] =
    await Promise.all([
      ctx.sql(`SELECT count(*) AS everyone FROM ${IMPORTED}`),
      ctx.sql(
        `SELECT count(*) FILTER (WHERE state = 'untold') AS untold,
         count(*) FILTER (WHERE state = 'waiting') AS waiting
       FROM ${WITHOUT_CARD}`,
      ),
      countUnreachable(ctx),
    ]);

  return { untold, waiting, done: everyone - untold - waiting, unreachable };
}

export async function listImported(ctx, { state, cursor, limit }) {
  const [name = '', id = ''] = decodeCursor(cursor, 2)?.map(String) ?? [];

  const rows = await ctx.sql(
    `SELECT page.*, notices.created_at AS "toldAt",
       (SELECT bool_or(status = 'failed') AND NOT bool_or(status = 'sent')
        FROM deliveries WHERE company_id = $companyId AND notice_id = notices.id)
         AS "hasFailed"
     FROM (
       SELECT *, ${HAS_CARD} AS "hasCard" FROM ${IMPORTED}
       WHERE ${IN_STATE[state] ?? 'true'} AND "sortName" >= $name
         AND ("sortName", id::text) > ($name, $id)
       ORDER BY "sortName", id LIMIT $limit
     ) page
     LEFT JOIN notices ON notices.id = page."noticeId"
     ORDER BY "sortName", page.id`,
    { name, id, limit: limit + 1 },
  );

  const page = toPage(rows, limit, ['sortName', 'id']);
  const reachable = new Set(await reachableAmong(ctx, page.items));

  const present = (row) => ({
    id: row.id,
    customerId: row.id,
    name: row.name,
    streetLine: row.streetLine,
    phone: row.phone,
    state: row.hasCard ? 'done' : row.stateWithoutCard,
    hasCard: row.hasCard,
    toldAt: row.toldAt,
    hasFailed: Boolean(row.hasFailed),
    isReachable: reachable.has(row),
  });

  return { ...page, items: page.items.map(present) };
}

/** Tells everyone in a state, or those of them picked. Once a day at most. */
export async function sendMoveNotices(ctx, { state, customerIds = null }) {
  if (!ctx.billing) {
    throw conflict('no_processor', t("Card payments aren't connected"));
  }

  await refuseIfSwitchedOff(ctx, WE_MOVED);

  const chosen = await ctx.sql(
    `SELECT * FROM ${WITHOUT_CARD}
     WHERE state = $state AND ($customerIds::uuid[] IS NULL OR id = ANY($customerIds))`,
    { state, customerIds },
  );
  const reachable = await reachableAmong(ctx, chosen);

  const key = ctx.today();
  const notices = await notifyCustomers(
    ctx,
    WE_MOVED,
    reachable.map((customer) => ({ ...SETUP_LINK, customer, key })),
  );
  const told = notices.map(({ customerId }) => customerId);

  await ensureOnboardings(ctx, told);
  await trackWelcomes(ctx, notices);
  await recordActivity(
    ctx,
    told.map((customerId) => ({
      customerId,
      text: msg('Asked for a card after the move'),
    })),
  );
  await announce(ctx, []);

  return {
    sent: told.length,
    alreadyToday: reachable.length - told.length,
    unreachable: chosen.length - reachable.length,
  };
}
