import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

const { BOOLEAN, DATE, DATEONLY, DOUBLE, INTEGER, JSONB, TEXT, UUID } =
  DataTypes;

export const Card = defineTable('cards', {
  customerId: UUID,
  customerRef: TEXT,
  brand: TEXT,
  last4: { type: TEXT, field: 'last4' },
  expMonth: INTEGER,
  expYear: INTEGER,
  warnOn: DATEONLY,
});

export const CardSetup = defineTable('card_setups', {
  customerId: UUID,
  card: JSONB,
  checkAt: DATE,
  usedAt: DATE,
});

export const BillingCycle = defineTable('billing_cycles', {
  subscriptionId: UUID,
  nextDate: DATEONLY,
});

export const Invoice = defineTable('invoices', {
  customerId: UUID,
  zoneId: UUID,
  jobId: UUID,
  kind: TEXT,
  sourceKey: TEXT,
  number: INTEGER,
  status: TEXT,
  lines: JSONB,
  serviceDate: DATEONLY,
  serviceEndDate: DATEONLY,
  issuedAt: DATE,
  dueDate: DATEONLY,
  paidDate: DATEONLY,
  taxPercent: DOUBLE,
  taxCents: INTEGER,
  amountCents: INTEGER,
  giftCents: INTEGER,
  creditCents: INTEGER,
  paidCents: INTEGER,
  refundedCents: INTEGER,
  paymentRef: TEXT,
  chargeAt: DATE,
  queuedAt: DATE,
  pendingAttemptId: UUID,
  attempts: INTEGER,
  outages: INTEGER,
  declinedAt: DATE,
  declineReason: TEXT,
  retryAt: DATE,
  jobReopened: BOOLEAN,
  withdrawn: BOOLEAN,
  issuedBy: TEXT,
  voidedAt: DATE,
  voidedBy: TEXT,
  voidReason: TEXT,
});

export const PaymentAttempt = defineTable('payment_attempts', {
  customerId: UUID,
  invoiceId: UUID,
  kind: TEXT,
  key: TEXT,
  cents: INTEGER,
  status: TEXT,
  sends: INTEGER,
  checkAt: DATE,
  customerRef: TEXT,
  paymentRef: TEXT,
  paymentId: UUID,
  reason: TEXT,
  note: TEXT,
  actorName: TEXT,
  requestKey: TEXT,
});

export const LedgerEntry = defineTable('ledger_entries', {
  customerId: UUID,
  invoiceId: UUID,
  zoneId: UUID,
  kind: TEXT,
  source: TEXT,
  target: TEXT,
  cents: INTEGER,
  taxCents: INTEGER,
  date: DATEONLY,
  giftCardId: UUID,
  paymentId: UUID,
  reference: TEXT,
  note: TEXT,
  actorName: TEXT,
  key: TEXT,
});
