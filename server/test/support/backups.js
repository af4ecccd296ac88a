// Tables of folded sums are left to their triggers.
const TABLES = `
  SELECT table_name AS name,
    string_agg(quote_ident(column_name), ', ') AS columns
  FROM information_schema.columns
  JOIN information_schema.tables USING (table_schema, table_name)
  WHERE table_schema = 'public' AND table_type = 'BASE TABLE'
    AND is_generated = 'NEVER'
  GROUP BY table_name
  HAVING (table_name = 'companies' OR bool_or(column_name = 'company_id'))
    AND NOT bool_or(column_name = 'folded')`;

/**
 * Copies every company's rows, and gives a function that puts them back. The
 * stand-ins keep what they have seen, as vendors would.
 */
export async function backUp(server) {
  const { database } = server.ctx;

  await server.finishJobs();

  const tables = await database.sql(TABLES);
  const copies = tables.map(
    ({ name }) => `(SELECT json_agg(copy)::text FROM ${name} copy) AS ${name}`,
  );
  const inserts = tables.map(
    ({ name, columns }) => `put_${name} AS (
       INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
       SELECT ${columns} FROM json_populate_recordset(NULL::${name}, $${name}))`,
  );

  const [rows] = await database.sql(`SELECT ${copies}`);

  return async function restore() {
    await server.finishJobs();

    // In one statement, foreign keys are checked only once all is in.
    await database.transaction(async () => {
      await database.sql('DELETE FROM companies');
      await database.sql(`WITH ${inserts} SELECT`, rows);
    });
  };
}
