import { NIL } from 'uuid';

import { decodeCursor, toPage } from '#platform';

import { customerFilterSql, fewOrMany } from '../audiences/index.js';
import { Referral, referralRewards } from './models.js';
import { presentReferral } from './presenters.js';
import { referralLinkOf } from './record.js';
import { wasCustomer } from './returning.js';

const TALLIES = `
  count(*) AS signups,
  count(*) FILTER (WHERE status <> 'pending') AS conversions,
  coalesce(sum(reward_cents) FILTER (WHERE status = 'rewarded'), 0)
    AS "earnedCents"`;

const WHO = `customers.id, name, street_line AS "streetLine",
  referral_code AS code, sort_name AS "sortName"`;

const SORT_KEYS = ['rank', 'sortName', 'id'];

const BEFORE_EVERYONE = [Number.MIN_SAFE_INTEGER, '', NIL];

const REFERRERS = `
  SELECT referrer_id, -count(*) AS rank, ${TALLIES} FROM referrals
  WHERE company_id = $companyId`;

const FIRST_IN_ORDER = 'ORDER BY rank, "sortName", id LIMIT $limit';

const PAGE = `
  WHERE (rank, "sortName", id) > ($rank, $sortName, $id) ${FIRST_IN_ORDER}`;

const AMONG_FOUND = `
  SELECT * FROM (
    SELECT found.*, coalesce(rank, 0) AS rank, coalesce(signups, 0) AS signups,
      coalesce(conversions, 0) AS conversions,
      coalesce("earnedCents", 0) AS "earnedCents"
    FROM found LEFT JOIN (
      ${REFERRERS} AND referrer_id IN (SELECT id FROM found) GROUP BY referrer_id
    ) AS tallies ON referrer_id = id
  ) AS standings ${PAGE}`;

/** Referrers are read from the best down and the rest by name, up to a page. */
const walkDown = (where) => `
  (
    SELECT who.*, rank, signups, conversions, "earnedCents"
    FROM (
      ${REFERRERS} GROUP BY referrer_id HAVING -count(*) >= $rank ORDER BY rank
    ) AS tallies, LATERAL (
      SELECT ${WHO} FROM customers WHERE id = referrer_id AND ${where} LIMIT 1
    ) AS who ${PAGE}
  ) UNION ALL (
    SELECT ${WHO}, 0, 0, 0, 0 FROM customers
    WHERE ${where} AND ($rank < 0 OR (sort_name, id) > ($sortName, $id))
      AND NOT EXISTS (
        SELECT FROM referrals
        WHERE company_id = $companyId AND referrer_id = customers.id
      )
    ORDER BY sort_name, id LIMIT $limit
  ) ${FIRST_IN_ORDER}`;

/** Every customer's code: those who brought the most friends, then by name. */
export async function listReferrers(ctx, { q, cursor, limit }) {
  const { where, values } = customerFilterSql(ctx, { q });
  const [rank, sortName, id] =
    decodeCursor(cursor, SORT_KEYS.length) ?? BEFORE_EVERYONE;

  const search = fewOrMany({
    matches: `SELECT ${WHO} FROM customers WHERE ${where}`,
    few: AMONG_FOUND,
    many: walkDown(where),
  });

  const rows = await ctx.sql(
    q ? `${search} ${FIRST_IN_ORDER}` : walkDown(where),
    { ...values, rank, sortName, id, limit: limit + 1 },
  );

  const { items, nextCursor } = toPage(rows, limit, SORT_KEYS);

  return {
    items: items.map(({ rank: _rank, sortName: _sortName, ...row }) => row),
    nextCursor,
  };
}

export async function summarizeReferrals(ctx) {
  const [totals] = await ctx.sql(
    `SELECT ${TALLIES},
       coalesce(
         sum(reward_cents + referee_reward_cents)
           FILTER (WHERE status = 'rewarded'),
         0
       ) AS "givenCents"
     FROM referrals WHERE company_id = $companyId`,
  );

  return { ...totals, rewards: await referralRewards.read(ctx) };
}

/** One customer's link, what it has brought, and who referred them. */
export async function describeReferrer(ctx, customer) {
  const [tallies] = await ctx.sql(
    `SELECT ${TALLIES} FROM referrals
     WHERE company_id = $companyId AND referrer_id = $id`,
    { id: customer.id },
  );

  const own = await Referral.of(ctx).findOne({
    where: { refereeId: customer.id },
  });

  return {
    ...tallies,
    id: customer.id,
    code: customer.referralCode,
    link: referralLinkOf(ctx, customer),
    rewards: await referralRewards.read(ctx),
    ownReferral: own && (await presentReferral(ctx, own)),
    canBeReferred: !own && !(await wasCustomer(ctx, customer)),
  };
}
