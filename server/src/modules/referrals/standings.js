import { NIL } from 'uuid';

import { decodeCursor, toPage } from '#platform';

import { customerFilterSql } from '../audiences/index.js';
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

/** Every customer's code: those who brought the most friends, then by name. */
export async function listReferrers(ctx, { q, cursor, limit }) {
  const { where, values } = customerFilterSql(ctx, { q });
  const [rank, sortName, id] =
    decodeCursor(cursor, SORT_KEYS.length) ?? BEFORE_EVERYONE;

  // Referrers are read by id and the rest in index order, so nothing reads all.
  const rows = await ctx.sql(
    `WITH tallies AS (
       SELECT referrer_id, ${TALLIES} FROM referrals
       WHERE company_id = $companyId GROUP BY referrer_id
     )
     SELECT who.*, -signups AS rank, signups, conversions, "earnedCents"
     FROM tallies, LATERAL (
       SELECT ${WHO} FROM customers WHERE id = referrer_id AND ${where} LIMIT 1
     ) AS who
     WHERE (-signups, "sortName", id) > ($rank, $sortName, $id)
     UNION ALL (
       SELECT ${WHO}, 0, 0, 0, 0 FROM customers
       WHERE ${where} AND id NOT IN (SELECT referrer_id FROM tallies)
         AND ($rank < 0 OR (sort_name, id) > ($sortName, $id))
       ORDER BY sort_name, id LIMIT $limit
     )
     ORDER BY rank, "sortName", id LIMIT $limit`,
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
