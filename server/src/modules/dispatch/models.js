import { DataTypes, Op } from 'sequelize';

import { defineTable } from '#platform';

const { DATE, JSONB, TEXT, UUID } = DataTypes;

export const StopReport = defineTable('stop_reports', {
  reason: TEXT,
  driverId: UUID,
  routeId: UUID,
  jobId: UUID,
  customerId: UUID,
  bins: JSONB,
  status: TEXT,
  claimedBy: UUID,
  resolvedAt: DATE,
});

export const UNRESOLVED = { status: { [Op.ne]: 'resolved' } };
