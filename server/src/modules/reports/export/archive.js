import { Readable } from 'node:stream';

import { stringify } from 'csv-stringify/sync';
import pg from 'pg';
import { ZipFile } from 'yazl';

import { download } from '#platform';

import { exportedTables } from './tables.js';

const ROWS_AT_ONCE = 500;

const CSV = { escape_formulas: true, cast: { boolean: String } };

/** A table's CSV, in pieces large enough to compress quickly. */
async function* csvOf(client, { query, columns }, companyId) {
  await client.query(`DECLARE records NO SCROLL CURSOR FOR ${query}`, [
    companyId,
  ]);

  yield stringify([columns], { bom: true });

  for (;;) {
    const { rows } = await client.query(`FETCH ${ROWS_AT_ONCE} FROM records`);

    if (rows.length === 0) break;

    yield stringify(
      rows.map(({ record }) => columns.map((name) => record[name])),
      CSV,
    );
  }

  await client.query('CLOSE records');
}

/** A zip with a CSV for each table, read only as fast as it is downloaded. */
export async function exportCompany(ctx) {
  const zip = new ZipFile();
  const fail = (error) => zip.outputStream.destroy(error);

  // A slow download would keep a pooled connection from everyone else.
  const client = new pg.Client(ctx.database.options);

  const openTable = (table) =>
    Readable.from(csvOf(client, table, ctx.company.id), {
      objectMode: false,
    }).on('error', fail);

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
