import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify';
import pg from 'pg';
import QueryStream from 'pg-query-stream';
import { ZipFile } from 'yazl';

import { download } from '#platform';

import { exportedTables } from './tables.js';

const ROWS_AT_ONCE = 500;

const csvOf = (columns) =>
  stringify({
    bom: true,
    header: true,
    columns: columns.map((name) => ({ key: `record.${name}`, header: name })),
    escape_formulas: true,
    cast: { boolean: String },
  });

/** A zip with a CSV for each table, read only as fast as it is downloaded. */
export async function exportCompany(ctx) {
  const zip = new ZipFile();
  const fail = (error) => zip.outputStream.destroy(error);

  // A slow download would keep a pooled connection from everyone else.
  const client = new pg.Client(ctx.database.options);

  function openTable({ query, columns }) {
    const csv = csvOf(columns);
    const rows = new QueryStream(query, [ctx.company.id], {
      batchSize: ROWS_AT_ONCE,
    });

    pipeline(client.query(rows), csv).catch(fail);

    return csv;
  }

  client.on('error', fail);
  zip.on('error', fail);
  zip.outputStream
    .on('error', (error) => ctx.log.warn({ error }, 'An export was cut short'))
    .on('close', () => client.end());

  try {
    await client.connect();

    // One snapshot, so that the files agree with each other.
    await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
    await client.query("SET LOCAL TIME ZONE 'UTC'");

    for (const table of await exportedTables(client)) {
      zip.addReadStreamLazy(`${table.name}.csv`, { mtime: ctx.now() }, (give) =>
        give(null, openTable(table)),
      );
    }
  } catch (error) {
    zip.outputStream.destroy();

    throw error;
  }

  zip.end();

  return download(`${ctx.company.slug}-${ctx.today()}.zip`, zip.outputStream);
}
