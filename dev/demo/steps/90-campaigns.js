import { audienceOf, writeStep } from '@curbloop/domain/campaigns/drips';
import { startingDesign } from '@curbloop/domain/campaigns/postcards';
import { draftFrom, READY_MADE } from '@curbloop/domain/campaigns/ready-made';
import { msg } from '@curbloop/domain/language';
import { campaignInput } from '@curbloop/domain/schemas/campaigns';
import { Customer } from '@curbloop/server/modules/customers';
import { consentsOf, Delivery } from '@curbloop/server/modules/notifications';

import { createCampaign } from '../../../server/src/modules/campaigns/campaigns.js';
import {
  passDueSteps,
  planRuns,
  refOf,
} from '../../../server/src/modules/campaigns/drips/runs.js';
import { letterhead } from '../../../server/src/modules/campaigns/drips/sending.js';
import { CampaignRun } from '../../../server/src/modules/campaigns/models.js';
import { findHomes } from '../../../server/src/modules/campaigns/postcards/audiences.js';
import { createBatch } from '../../../server/src/modules/campaigns/postcards/batches.js';
import { presentBatches } from '../../../server/src/modules/campaigns/postcards/results.js';

const RUNNING_FOR_DAYS = 120;
const DAY_MS = 86_400_000;

const daysAfter = (instant, days) => new Date(+instant + days * DAY_MS);

const POSTCARDS = [
  {
    name: 'Come back offer',
    design: { layout: 'ticket', offer: 'Your bins miss us.' },
    batches: [],
  },
  {
    name: 'Nudge for leads',
    design: { layout: 'makeover' },
    batches: [{ daysAgo: 52, signUps: 1, audience: 'lead' }],
  },
  {
    name: 'Neighbors on our routes',
    design: { layout: 'street', offer: 'From $15 a visit' },
    batches: [
      {
        daysAgo: 40,
        signUps: 5,
        audience: 'neighbors',
        metres: 76,
        maxCards: 250,
      },
      {
        daysAgo: 14,
        signUps: 2,
        audience: 'neighbors',
        metres: 152,
        maxCards: 400,
      },
    ],
  },
];

function reasonToSkip({ channel }, customer, consent) {
  if (channel === 'email') return customer.email ? null : 'no_email';

  return consent.sms ? null : 'no_consent';
}

/** A drip that has run for a while. `since` is the field that says from when. */
async function addRunningDrip({ ctx }, readyMade, everyone, since) {
  const campaign = await createCampaign(ctx, {
    ...draftFrom(readyMade, msg),
    audienceFilter: {},
    status: 'active',
  });
  const customers = everyone.filter(
    (customer) =>
      customer.status === audienceOf(campaign).status &&
      customer.origin !== 'import' &&
      customer[since] > daysAfter(ctx.now(), -RUNNING_FOR_DAYS),
  );

  await CampaignRun.of(ctx).createMany(
    customers.map((customer) => ({
      campaignId: campaign.id,
      customerId: customer.id,
      status: 'running',
      startedAt: customer[since],
    })),
  );

  const passed = await passDueSteps(ctx, campaign, campaign.steps);
  const consents = await consentsOf(ctx, customers);
  const sender = letterhead(ctx);

  function pastDelivery(customer, step) {
    const { subject, text } = writeStep(step, customer, sender);
    const reason = reasonToSkip(step, customer, consents.get(customer.id));
    const at = daysAfter(customer[since], step.delayDays);

    return {
      userId: customer.userId,
      customerId: customer.id,
      channel: step.channel,
      lane: `bulk-${step.channel}`,
      marketing: true,
      subject,
      body: text,
      ref: refOf(campaign, step),
      status: reason ? 'skipped' : 'sent',
      reason,
      settledAt: at,
      createdAt: at,
    };
  }

  await Delivery.of(ctx).createMany(
    customers.flatMap((customer) =>
      campaign.steps
        .filter(({ id }) => passed.get(customer.id).includes(id))
        .map((step) => pastDelivery(customer, step)),
    ),
  );
  await planRuns(ctx, campaign);
}

async function addBatch({ ctx, at }, campaign, { daysAgo, signUps, ...input }) {
  const { homes } = await findHomes(ctx, input);

  // A very small demo company may have nobody to mail.
  if (homes.length === 0) return;

  const mailedAt = daysAfter(ctx.now(), -daysAgo);
  const batch = await at(mailedAt, () => createBatch(ctx, campaign, input));
  const [{ source }] = await presentBatches(ctx, [batch]);

  await ctx.sql(
    `UPDATE customers SET source = $source WHERE id IN (
       SELECT id FROM customers
       WHERE company_id = $companyId AND status = 'active' AND origin = 'online'
         AND created_at > $mailedAt AND coalesce(source, '') NOT LIKE 'postcard%'
       ORDER BY created_at LIMIT $signUps)`,
    { source, mailedAt, signUps },
  );
}

export async function garnish(demo) {
  const { ctx } = demo;
  const everyone = await Customer.of(ctx).findAll({ raw: true });

  await createCampaign(ctx, {
    ...draftFrom(READY_MADE.referral, msg),
    status: 'draft',
  });
  await addRunningDrip(demo, READY_MADE.winBack, everyone, 'statusChangedAt');
  await addRunningDrip(demo, READY_MADE.welcome, everyone, 'createdAt');

  for (const { name, design, batches } of POSTCARDS) {
    const campaign = await createCampaign(
      ctx,
      campaignInput.parse({
        name,
        kind: 'postcard',
        design: { ...startingDesign(design.layout, msg), ...design },
      }),
    );

    for (const batch of batches) await addBatch(demo, campaign, batch);
  }
}
