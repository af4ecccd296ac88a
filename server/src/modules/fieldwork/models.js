import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

const { BOOLEAN, DATE, DOUBLE, UUID } = DataTypes;

export const Shift = defineTable('shifts', {
  driverId: UUID,
  startedAt: DATE,
  endedAt: DATE,
  locationOff: BOOLEAN,
  lat: DOUBLE,
  lng: DOUBLE,
  heading: DOUBLE,
  seenAt: DATE,
});
