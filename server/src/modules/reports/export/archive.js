import { Readable } from 'node:stream';

import pg from 'pg';
import { to as copyTo } from 'pg-copy-streams';
import { ZipFile } from 'yazl';

import { download } from '#platform';

import { exportedTables } from './tables.js';

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

const FASTEST = { compressionLevel: 1 };

async function* csvOf(client, { query }, onError) {
  yield BYTE_ORDER_MARK;
  yield* client
    .query(copyTo(`COPY (${query}) TO STDOUT (FORMAT csv, HEADER)`))
    .on('error', onError);
}

/** A zip with a CSV for each table, read only as fast as it is downloaded. */
export async function exportCompany(ctx) {
  const zip = new ZipFile();
  const fail = (error) => zip.outputStream.destroy(error);

  // A slow download would keep a pooled connection from everyone else.
  const client = new pg.Client(ctx.database.options);

  const openTable = (table) =>
    Readable.from(csvOf(client, table, fail), {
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

    for (const table of await exportedTables(client, ctx.company.id)) {
      zip.addReadStreamLazy(
        `${table.name}.csv`,
        { ...FASTEST, mtime: ctx.now() },
        (give) => give(null, openTable(table)),
      );
    }
  } catch (error) {
    zip.outputStream.destroy();

    throw error;
  }

  zip.end();

  return download(`${ctx.company.slug}-${ctx.today()}.zip`, zip.outputStream);
}
