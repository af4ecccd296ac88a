import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

const { ARRAY, BOOLEAN, DATE, DOUBLE, JSONB, TEXT, UUID } = DataTypes;

export const Customer = defineTable('customers', {
  userId: UUID,
  name: TEXT,
  email: TEXT,
  phone: TEXT,
  address: TEXT,
  streetLine: TEXT,
  unit: TEXT,
  city: TEXT,
  state: TEXT,
  postcode: TEXT,
  addressKey: TEXT,
  lat: DOUBLE,
  lng: DOUBLE,
  pinSource: TEXT,
  zoneId: UUID,
  status: TEXT,
  statusChangedAt: DATE,
  bins: JSONB,
  tags: ARRAY(TEXT),
  notes: TEXT,
  referralCode: TEXT,
  referredBy: UUID,
  placement: TEXT,
  placementNote: TEXT,
  placementPhotoPath: TEXT,
  gateCode: TEXT,
  hasDog: BOOLEAN,
  taxExempt: BOOLEAN,
  origin: TEXT,
  source: TEXT,
  erasedAt: DATE,
  sortName: TEXT,
  searchText: TEXT,
});

export const Activity = defineTable('customer_activity', {
  customerId: UUID,
  jobId: UUID,
  text: TEXT,
  details: JSONB,
  actorName: TEXT,
  actorRole: TEXT,
});
