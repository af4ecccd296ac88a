import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

export const GiftCard = defineTable('gift_cards', {
  batchId: UUID,
  code: TEXT,
  kind: TEXT,
  status: TEXT,
  initialCents: INTEGER,
  balanceCents: INTEGER,
  recipientEmail: TEXT,
  recipientName: TEXT,
  senderName: TEXT,
  message: TEXT,
  issuedBy: TEXT,
  activatedAt: DATE,
  activatedBy: TEXT,
  customerId: UUID,
  claimedAt: DATE,
  claimedBy: TEXT,
  voidedAt: DATE,
  voidedBy: TEXT,
  voidReason: TEXT,
});

export const GiftCardBatch = defineTable('gift_card_batches', {
  name: TEXT,
  count: INTEGER,
  initialCents: INTEGER,
  startsInactive: BOOLEAN,
});
