import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

const { ARRAY, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const Campaign = defineTable('campaigns', {
  name: TEXT,
  kind: TEXT,
  trigger: TEXT,
  steps: JSONB,
  audienceFilter: JSONB,
  design: JSONB,
  status: TEXT,
});

export const CampaignRun = defineTable('campaign_runs', {
  campaignId: UUID,
  customerId: UUID,
  status: TEXT,
  startedAt: DATE,
  passedStepIds: ARRAY(UUID),
  stepIndex: INTEGER,
  nextAt: DATE,
});

export const Batch = defineTable('postcard_batches', {
  campaignId: UUID,
  number: INTEGER,
  audience: TEXT,
  metres: INTEGER,
  cardCount: INTEGER,
});

export const Recipient = defineTable('postcard_recipients', {
  batchId: UUID,
  position: INTEGER,
  customerId: UUID,
  name: TEXT,
  streetLine: TEXT,
  townLine: TEXT,
});
