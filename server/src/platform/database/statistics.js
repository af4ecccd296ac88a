const MANY_ROWS = 200;

/**
 * Tells the planner of the tables that this transaction has grown, which
 * autovacuum cannot see until the commit. Taking a company to have no rows, it
 * may check each foreign key by reading all of them.
 */
export async function refreshStatistics({ database }) {
  const tables = await database.sql(
    `SELECT relid::regclass::text AS name FROM pg_stat_xact_user_tables
     WHERE n_tup_ins >= ${MANY_ROWS}`,
  );

  for (const { name } of tables) {
    await database.sql(`ANALYZE (SKIP_LOCKED) ${name}`);
  }
}
