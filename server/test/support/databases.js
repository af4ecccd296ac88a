import { randomBytes } from 'node:crypto';

import { databaseUrl, withServer } from '@curbloop/dev/postgres';

// `WITH (FORCE)` is refused to an ordinary user while autovacuum is at work.
const dropDatabase = (name) =>
  withServer(async (client) => {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await client.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND backend_type = 'client backend'`,
      [name],
    );
    await client.query(`DROP DATABASE ${name}`);
  });

/** A throwaway database: empty, or a copy of the migrated template. */
export async function createDatabase(template = process.env.TEST_TEMPLATE) {
  const name = `curbloop_test_${randomBytes(6).toString('hex')}`;

  await withServer(async (client) => {
    await client.query(
      `CREATE DATABASE ${name} TEMPLATE ${template ?? 'template0'} ENCODING 'UTF8'`,
    );

    // Tests needn't wait for the disk. Benchmarks, which copy no template, do.
    if (template) {
      await client.query(`ALTER DATABASE ${name} SET synchronous_commit = off`);
    }
  });

  return { name, url: databaseUrl(name), drop: () => dropDatabase(name) };
}
