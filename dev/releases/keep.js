/** Keeps a small demo company as this version stores it, for the upgrade test. */
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { bringDemoUpToDate } from '../demo/index.js';
import { createDevServer } from '../dev-server.js';
import { databaseUrl, prepareDatabase, withServer } from '../postgres.js';
import { hashMigrations } from './migrations.js';

const DATABASE = 'curbloop_release';

/** When the tests' clock starts. */
const KEPT_AT = new Date('2027-01-08T15:00:00Z');

const url = databaseUrl(DATABASE);
const file = join(import.meta.dirname, process.env.npm_package_version);
const filesDir = await mkdtemp(join(tmpdir(), 'curbloop-'));

/** Without psql's own commands, so that the test needs no PostgreSQL tools. */
const dump = () =>
  execFileSync('pg_dump', ['--no-owner', '--rows-per-insert=1000', url], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  }).replace(/^\\(un)?restrict .*$/gm, '');

await prepareDatabase(url);

const server = await createDevServer({ url, filesDir });

try {
  server.clock.set(KEPT_AT);

  await bringDemoUpToDate(server, { customers: 60, historyDays: 40 });
  await writeFile(`${file}.sql.gz`, gzipSync(dump()));
  await writeFile(
    `${file}.json`,
    `${JSON.stringify(hashMigrations(), null, 2)}\n`,
  );

  console.log(`Wrote ${file}.sql.gz and .json`);
} finally {
  await server.close();
  await withServer((client) => client.query(`DROP DATABASE ${DATABASE}`));
  await rm(filesDir, { recursive: true });
}
