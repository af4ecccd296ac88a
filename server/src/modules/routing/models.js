import { DEFAULT_START_TIME } from '@curbloop/domain/routing/estimates';
import { DataTypes } from 'sequelize';

import { defineSettings, defineTable } from '#platform';

const { ARRAY, BOOLEAN, DATE, DATEONLY, INTEGER, TEXT, UUID } = DataTypes;

/** A route's stops are the jobs that name it, in order of their `sequence`. */
export const Route = defineTable('routes', {
  date: DATEONLY,
  driverId: UUID,
  truckName: TEXT,
  status: TEXT,
  distanceM: INTEGER,
  durationS: INTEGER,
  needsReoptimize: BOOLEAN,
  orderedBy: TEXT,
  publishedAt: DATE,
});

export const PlannedDay = defineTable('planned_days', {
  date: DATEONLY,
  driverIds: ARRAY(UUID),
});

export const routeSettings = defineSettings('routing', {
  startTime: DEFAULT_START_TIME,
  plansTomorrow: true,
});
