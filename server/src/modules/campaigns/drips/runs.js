import { audienceOf } from '@curbloop/domain/campaigns/drips';
import { Op } from 'sequelize';

import { customerFilterSql } from '../../audiences/index.js';
import { withdrawDeliveries } from '../../notifications/index.js';

const refPrefix = (campaign) => `campaign:${campaign.id}:`;

/** Marks a step's deliveries, and as their key makes each go once. */
export const refOf = (campaign, step) => refPrefix(campaign) + step.id;

const RUNNING = `
  company_id = $companyId AND campaign_id = $campaignId AND status = 'running'
  AND ($customerIds::uuid[] IS NULL OR customer_id = ANY($customerIds))`;

const STEPS = `
  unnest($stepIds::uuid[], $delays::int[])
    WITH ORDINALITY AS step (id, days, place)`;

const DUE_AT = `started_at + step.days * interval '24 hours'`;

const whose = (campaign, customers) => ({
  campaignId: campaign.id,
  customerIds: customers?.map(({ id }) => id) ?? null,
});

const stepValues = (steps) => ({
  stepIds: steps.map(({ id }) => id),
  delays: steps.map(({ delayDays }) => delayDays),
});

/** Points runs at their next step, or finishes them: all, or these customers'. */
export const planRuns = (ctx, campaign, customers) =>
  ctx.sql(
    `UPDATE campaign_runs SET (step_index, next_at, status) = (
       SELECT coalesce(min(place) - 1, cardinality($stepIds::uuid[])),
         min(${DUE_AT}),
         CASE count(*) WHEN 0 THEN 'finished' ELSE 'running' END
       FROM ${STEPS} WHERE step.id <> ALL(passed_step_ids))
     WHERE ${RUNNING}`,
    { ...whose(campaign, customers), ...stepValues(campaign.steps) },
  );

/**
 * Puts behind each run those of the steps whose time has come. Gives a Map, by
 * customer id, of the ids of the steps that were not behind it already.
 */
export async function passDueSteps(ctx, campaign, steps, customers) {
  const rows = await ctx.sql(
    `UPDATE campaign_runs SET passed_step_ids = passed_step_ids || due.ids
     FROM (
       SELECT id, ARRAY(
         SELECT step.id FROM ${STEPS}
         WHERE step.id <> ALL(passed_step_ids) AND ${DUE_AT} <= $now) AS ids
       FROM campaign_runs WHERE ${RUNNING} FOR NO KEY UPDATE
     ) AS due
     WHERE campaign_runs.id = due.id
     RETURNING customer_id AS "customerId", due.ids`,
    { ...whose(campaign, customers), ...stepValues(steps), now: ctx.now() },
  );

  return new Map(rows.map(({ customerId, ids }) => [customerId, ids]));
}

/**
 * Starts the campaign for its whole audience, or for those of these customers
 * who are in it. A run that was stopped starts again, less the steps it had.
 */
export async function startRuns(ctx, campaign, customers) {
  const { campaignId, customerIds } = whose(campaign, customers);
  const { where, values } = customerFilterSql(ctx, {
    ...audienceOf(campaign),
    customerIds,
  });

  await ctx.sql(
    `INSERT INTO campaign_runs
       (id, company_id, campaign_id, customer_id, status, started_at, created_at)
     SELECT gen_random_uuid(), company_id, $campaignId::uuid, id, 'running',
       $now::timestamptz, $now::timestamptz
     FROM customers WHERE ${where}
     ON CONFLICT (company_id, campaign_id, customer_id) DO UPDATE
     SET status = 'running', started_at = excluded.started_at
     WHERE campaign_runs.status = 'stopped'`,
    { ...values, campaignId, now: ctx.now() },
  );

  await planRuns(ctx, campaign, customers);
  await ctx.enqueue('send-drip-steps', { campaignId });
  await ctx.changed(['campaigns']);
}

/** Ends all runs, or these customers', and takes back what has yet to go. */
export async function stopRuns(ctx, campaign, customers) {
  if (customers?.length === 0) return;

  await ctx.sql(
    `UPDATE campaign_runs SET status = 'stopped', next_at = NULL
     WHERE ${RUNNING}`,
    whose(campaign, customers),
  );

  await withdrawDeliveries(ctx, {
    ref: { [Op.startsWith]: refPrefix(campaign) },
    ...(customers && { userId: customers.map(({ userId }) => userId) }),
  });
  await ctx.changed(['campaigns']);
}

/** After an edit. An added step reaches only those who have yet to pass its day. */
export async function followSteps(ctx, campaign, previous) {
  const missingFrom = (steps) => (step) =>
    steps.every(({ id }) => id !== step.id);

  const added = campaign.steps.filter(missingFrom(previous));
  const removed = previous.filter(missingFrom(campaign.steps));

  if (added.length > 0) await passDueSteps(ctx, campaign, added);

  await planRuns(ctx, campaign);
  await withdrawDeliveries(ctx, {
    ref: removed.map((step) => refOf(campaign, step)),
  });
}
