import { DataTypes } from 'sequelize';

import { defineTable } from '#platform';

const { BOOLEAN, DATE, DATEONLY, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const CustomerImport = defineTable('customer_imports', {
  fileName: TEXT,
  goLiveDate: DATEONLY,
  created: INTEGER,
  updated: INTEGER,
  unchanged: INTEGER,
  leftOut: INTEGER,
  undoneAt: DATE,
});

export const ImportedCustomer = defineTable('imported_customers', {
  importId: UUID,
  customerId: UUID,
  isNew: BOOLEAN,
  openedAccount: BOOLEAN,
  said: JSONB,
  replaced: JSONB,
});
