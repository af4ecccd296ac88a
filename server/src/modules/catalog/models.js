import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

const { ARRAY, BOOLEAN, INTEGER, TEXT, UUID } = DataTypes;

export const Plan = defineTable('plans', {
  name: TEXT,
  frequency: TEXT,
  billingMode: TEXT,
  binsIncluded: INTEGER,
  priceCents: INTEGER,
  extraBinCents: INTEGER,
  soldOnline: BOOLEAN,
  archived: BOOLEAN,
});

export const Zone = defineTable('zones', {
  name: TEXT,
  postcodes: ARRAY(TEXT),
  serviceWeekday: INTEGER,
  dailyCapacity: INTEGER,
  usualDriverId: UUID,
  archived: BOOLEAN,
});
