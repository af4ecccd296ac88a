import { DataTypes } from 'sequelize';
import { v7 as newId } from 'uuid';

import { CompanyRows } from './company-rows.js';

/** A table whose rows belong to no company. `of` gives its Sequelize model. */
export function defineSharedTable(tableName, columns) {
  const define = (sequelize) =>
    sequelize.define(
      tableName,
      {
        id: {
          type: DataTypes.UUID,
          primaryKey: true,
          defaultValue: () => newId(),
        },
        createdAt: DataTypes.DATE,
        ...columns,
      },
      { tableName },
    );

  return {
    of: ({ database: { sequelize } }) =>
      sequelize.models[tableName] ?? define(sequelize),
  };
}

/**
 * A table of company records, each with `id`, `companyId` and `createdAt`.
 * Defaults and constraints are the migration's business.
 */
export function defineTable(tableName, columns) {
  const table = defineSharedTable(tableName, {
    companyId: DataTypes.UUID,
    ...columns,
  });

  return {
    of: (ctx) => new CompanyRows(table.of(ctx), ctx),

    /** The bare model, for finding the company that a token belongs to. */
    acrossCompanies: table.of,
  };
}
