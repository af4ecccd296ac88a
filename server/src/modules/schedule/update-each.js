import { Utils } from 'sequelize';

/** Gives each `{id, …}` row its own values, in one query. All have the same keys. */
export async function updateEach(ctx, table, rows) {
  if (rows.length === 0) return;

  const attributes = Object.keys(rows[0]);
  const columns = attributes.map((name) => Utils.underscore(name));
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = new.${column}`);

  const records = rows.map((row) =>
    Object.fromEntries(
      attributes.map((name, index) => [columns[index], row[name]]),
    ),
  );

  await ctx.sql(
    `UPDATE ${table} SET ${assignments}
     FROM json_populate_recordset(NULL::${table}, $records) AS new
     WHERE ${table}.company_id = $companyId AND ${table}.id = new.id`,
    { records: JSON.stringify(records) },
  );
}
