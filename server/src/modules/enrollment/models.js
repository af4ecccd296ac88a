import { DataTypes } from 'sequelize';

import { defineSettings, defineTable } from '#platform';

const { BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const Signup = defineTable('signups', {
  source: TEXT,
  step: INTEGER,
  isWaitlisted: BOOLEAN,
  customerId: UUID,
  form: JSONB,
  followUpAt: DATE,
});

export const ownerChoices = defineSettings('enrollment', {
  terms: '',
  cutoff: null,
});
