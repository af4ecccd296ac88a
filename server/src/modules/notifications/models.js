import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

const { ARRAY, BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const Notice = defineTable('notices', {
  userId: UUID,
  customerId: UUID,
  kind: TEXT,
  title: TEXT,
  body: TEXT,
  path: TEXT,
  photoPaths: ARRAY(TEXT),
  key: TEXT,
  topic: TEXT,
  about: ARRAY(UUID),
  readAt: DATE,
});

export const Delivery = defineTable('deliveries', {
  userId: UUID,
  customerId: UUID,
  noticeId: UUID,
  channel: TEXT,
  lane: TEXT,
  recipient: TEXT,
  subject: TEXT,
  body: TEXT,
  extras: JSONB,
  sealed: TEXT,
  marketing: BOOLEAN,
  keepsHours: BOOLEAN,
  key: TEXT,
  ref: TEXT,
  status: TEXT,
  reason: TEXT,
  attempts: INTEGER,
  nextTryAt: DATE,
  expiresAt: DATE,
  inFlight: BOOLEAN,
  settledAt: DATE,
  dismissed: BOOLEAN,
});

export const Consent = defineTable('consents', {
  userId: UUID,
  channel: TEXT,
  address: TEXT,
  granted: BOOLEAN,
  source: TEXT,
  wording: TEXT,
});
