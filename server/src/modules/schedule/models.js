import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

const { ARRAY, BOOLEAN, DATE, DATEONLY, INTEGER, JSONB, TEXT, UUID } =
  DataTypes;

export const Subscription = defineTable('subscriptions', {
  customerId: UUID,
  planId: UUID,
  planName: TEXT,
  frequency: TEXT,
  billingMode: TEXT,
  binsIncluded: INTEGER,
  priceCents: INTEGER,
  extraBinCents: INTEGER,
  totalCents: INTEGER,
  hasOwnPrice: BOOLEAN,
  comingPrice: JSONB,
  status: TEXT,
  isPastDue: BOOLEAN,
  anchorDate: DATEONLY,
  countedFrom: DATEONLY,
  prepaidUntil: DATEONLY,
  nextVisit: DATEONLY,
  awaitsFirstVisit: BOOLEAN,
  reviewOn: DATEONLY,
  goLiveDate: DATEONLY,
  termsWording: TEXT,
  pausedAt: DATE,
  pausedUntil: DATEONLY,
  pauseCause: TEXT,
  cancelledAt: DATE,
  cancelReason: TEXT,
});

export const Job = defineTable('jobs', {
  customerId: UUID,
  subscriptionId: UUID,
  zoneId: UUID,
  date: DATEONLY,
  madeFor: DATEONLY,
  movedFrom: DATEONLY,
  datedByHand: BOOLEAN,
  closureId: UUID,
  kind: TEXT,
  isFirst: BOOLEAN,
  routeId: UUID,
  sequence: INTEGER,
  placedByHand: BOOLEAN,
  driverId: UUID,
  pastDriverIds: ARRAY(UUID),
  status: TEXT,
  cancelCause: TEXT,
  skipReason: TEXT,
  skipNote: TEXT,
  skipFeeCents: INTEGER,
  photoPaths: ARRAY(TEXT),
  beforePhotoPaths: ARRAY(TEXT),
  startedAt: DATE,
  completedAt: DATE,
  completedBy: UUID,
  editedAt: DATE,
  reopenedAt: DATE,
  remindedFor: DATEONLY,
  binCount: INTEGER,
  amountCents: INTEGER,
});

export const Closure = defineTable('closures', {
  name: TEXT,
  kind: TEXT,
  fromDate: DATEONLY,
  toDate: DATEONLY,
  zoneIds: ARRAY(UUID),
});

export const DayMove = defineTable('day_moves', {
  date: DATEONLY,
  toDate: DATEONLY,
  zoneIds: ARRAY(UUID),
});

export const PriceChange = defineTable('price_changes', {
  planId: UUID,
  priceCents: INTEGER,
  extraBinCents: INTEGER,
  date: DATEONLY,
  customerCount: INTEGER,
});
