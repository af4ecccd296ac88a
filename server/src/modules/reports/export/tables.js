import pg from 'pg';

/** No column with one of these in its name ever leaves the server. */
const SECRET = /password|hash|token|secret|sealed/;

/** Copies of other columns, kept for searching and sorting. */
const SEARCH_COLUMNS = ['search_text', 'sort_name'];

/** These hold sign-ins and working state, and none of the company's records. */
const WORKING_TABLES = [
  'card_setups',
  'customer_counts',
  'daily_revenue',
  'devices',
  'invoice_totals',
  'sign_in_links',
  'ticket_links',
];

const TABLES = `
  SELECT table_name::text AS name,
    json_object_agg(column_name, data_type ORDER BY ordinal_position) AS types
  FROM information_schema.tables
  JOIN information_schema.columns USING (table_schema, table_name)
  WHERE table_schema = current_schema() AND table_type = 'BASE TABLE'
  GROUP BY table_name ORDER BY table_name`;

const ownerColumn = (name) => (name === 'companies' ? 'id' : 'company_id');

const mayLeave = (column) =>
  !SECRET.test(column) && !SEARCH_COLUMNS.includes(column);

/** A spreadsheet would run text that begins with one of these as a formula. */
const FORMULA_STARTS = [...'=+-@\t\r＝＋－＠'].map(pg.escapeLiteral);

/** These are written as JSON writes them, which more programs can read. */
const JSON_TYPES = ['ARRAY', 'boolean', 'timestamp with time zone'];

function cellOf([name, type]) {
  const column = pg.escapeIdentifier(name);

  if (/text|character/.test(type)) {
    return `CASE WHEN left(${column}, 1) IN (${FORMULA_STARTS})
      THEN '''' || ${column} ELSE ${column} END AS ${column}`;
  }

  return JSON_TYPES.includes(type)
    ? `btrim(to_json(${column})::text, '"') AS ${column}`
    : column;
}

function queryFor({ name, types }, companyId) {
  const cells = Object.entries(types)
    .filter(([column]) => mayLeave(column))
    .map(cellOf);

  return `SELECT ${cells} FROM ${pg.escapeIdentifier(name)}
    WHERE ${ownerColumn(name)} = ${pg.escapeLiteral(companyId)}`;
}

/**
 * Asks the database which tables belong to companies, so that a new one is
 * exported with no change here.
 */
export async function exportedTables(client, companyId) {
  const { rows } = await client.query(TABLES);

  return rows
    .filter(({ name, types }) => ownerColumn(name) in types)
    .filter(({ name }) => !WORKING_TABLES.includes(name))
    .map((table) => ({ name: table.name, query: queryFor(table, companyId) }));
}
