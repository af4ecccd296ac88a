import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

export const Photo = defineTable('photos', {
  path: DataTypes.TEXT,
  uploaderId: DataTypes.UUID,
  attached: DataTypes.BOOLEAN,
});
