import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

// A file's points come by the hundred thousand, so they have SQL and no model.
export const AddressFile = defineTable('address_files', {
  name: DataTypes.TEXT,
  pointsByPostcode: DataTypes.JSONB,
});
