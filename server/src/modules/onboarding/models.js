import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

const { DATE, DATEONLY, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const Onboarding = defineTable('onboardings', {
  customerId: UUID,
  startedOn: DATEONLY,
  missedOn: DATEONLY,
  completedAt: DATE,
  welcomeId: UUID,
  waivers: JSONB,
  note: JSONB,
  snoozedUntil: DATEONLY,
  checkedOn: DATEONLY,
  remindedOn: DATEONLY,
  rating: INTEGER,
  ratingComment: TEXT,
});
