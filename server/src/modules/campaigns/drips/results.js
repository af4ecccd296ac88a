import { Customer } from '../../customers/index.js';
import { Delivery } from '../../notifications/index.js';
import { CampaignRun } from '../models.js';
import { refOf } from './runs.js';

const tally = (statuses, rows) =>
  Object.fromEntries(
    statuses.map((status) => [
      status,
      rows.find((row) => row.status === status)?.count ?? 0,
    ]),
  );

/** A function that gives each campaign's `runs`, and its `steps` with counts. */
export async function dripResults(ctx, campaigns) {
  const refs = campaigns.flatMap((campaign) =>
    campaign.steps.map((step) => refOf(campaign, step)),
  );

  const runs = await CampaignRun.of(ctx).count({
    where: { campaignId: campaigns.map(({ id }) => id) },
    attributes: ['campaignId', 'status'],
    group: ['campaign_id', 'status'],
  });
  const deliveries = await Delivery.of(ctx).count({
    where: { ref: refs },
    group: ['ref', 'status'],
  });

  return (campaign) => ({
    runs: tally(
      ['running', 'finished', 'stopped'],
      runs.filter(({ campaignId }) => campaignId === campaign.id),
    ),
    steps: campaign.steps.map((step) => ({
      ...step,
      counts: tally(
        ['queued', 'sent', 'skipped', 'failed'],
        deliveries.filter(({ ref }) => ref === refOf(campaign, step)),
      ),
    })),
  });
}

export async function listMessages(ctx, campaign, query) {
  const { stepId, status, cursor, limit } = query;
  const stepIds = new Map(
    campaign.steps
      .filter(({ id }) => !stepId || id === stepId)
      .map((step) => [refOf(campaign, step), step.id]),
  );

  const page = await Delivery.of(ctx).page({
    where: { ref: [...stepIds.keys()], ...(status && { status }) },
    by: ['createdAt'],
    descending: true,
    cursor,
    limit,
  });
  const customers = await Customer.of(ctx).byIds(
    page.items.map(({ customerId }) => customerId),
    { attributes: ['id', 'name'] },
  );

  const items = page.items.map((delivery) => ({
    id: delivery.id,
    stepId: stepIds.get(delivery.ref),
    customerId: delivery.customerId,
    name: customers.get(delivery.customerId)?.name,
    channel: delivery.channel,
    status: delivery.status,
    reason: delivery.reason,
    at: delivery.settledAt ?? delivery.createdAt,
  }));

  return { ...page, items };
}
