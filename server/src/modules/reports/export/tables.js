import pg from 'pg';

/** No column with one of these in its name ever leaves the server. */
const SECRET = /password|hash|token|secret|sealed/;

/** Copies of other columns, kept for searching and sorting. */
const SEARCH_COLUMNS = ['search_text', 'sort_name'];

/** These hold sign-ins and working state, and none of the company's records. */
const WORKING_TABLES = [
  'card_setups',
  'daily_revenue',
  'devices',
  'invoice_totals',
  'sign_in_links',
  'ticket_links',
];

const TABLES = `
  SELECT table_name::text AS name,
    array_agg(column_name::text ORDER BY ordinal_position) AS columns
  FROM information_schema.tables
  JOIN information_schema.columns USING (table_schema, table_name)
  WHERE table_schema = current_schema() AND table_type = 'BASE TABLE'
  GROUP BY table_name ORDER BY table_name`;

const ownerColumn = (name) => (name === 'companies' ? 'id' : 'company_id');

const mayLeave = (column) =>
  !SECRET.test(column) && !SEARCH_COLUMNS.includes(column);

function toExport({ name, columns: all }) {
  const columns = all.filter(mayLeave);

  return {
    name,
    columns,
    // As JSON, dates stay the text that they are and lists keep their shape.
    query: `
      SELECT to_json(kept) AS record FROM (
        SELECT ${columns.map(pg.escapeIdentifier).join(', ')}
        FROM ${pg.escapeIdentifier(name)} WHERE ${ownerColumn(name)} = $1
      ) AS kept`,
  };
}

/**
 * Asks the database which tables belong to companies, so that a new one is
 * exported with no change here. Each `query` takes the company's id.
 */
export async function exportedTables(client) {
  const { rows } = await client.query(TABLES);

  return rows
    .filter(({ name, columns }) => columns.includes(ownerColumn(name)))
    .filter(({ name }) => !WORKING_TABLES.includes(name))
    .map(toExport);
}
