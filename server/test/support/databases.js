import { randomBytes } from 'node:crypto';

import { databaseUrl, withServer } from '@curbloop/dev/postgres';

/** A throwaway database: empty, or a copy of the migrated template. */
export async function createDatabase(template = process.env.TEST_TEMPLATE) {
  const name = `curbloop_test_${randomBytes(6).toString('hex')}`;

  await withServer(async (client) => {
    await client.query(
      `CREATE DATABASE ${name} TEMPLATE ${template ?? 'template0'} ENCODING 'UTF8'`,
    );
  });

  return {
    name,
    url: databaseUrl(name),
    drop: () =>
      withServer((client) =>
        client.query(`DROP DATABASE ${name} WITH (FORCE)`),
      ),
  };
}
