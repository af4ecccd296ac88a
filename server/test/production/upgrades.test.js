import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { withClient } from '@curbloop/dev/postgres';
import { hashMigrations } from '@curbloop/dev/releases/migrations';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { routes } from '../../src/routes.js';
import { openDemo, sampleRequest } from '../every-route/requests.js';
import { createDatabase } from '../support/databases.js';
import { startTestServer } from '../support/test-server.js';

const FOLDER = new URL('../../../dev/releases/', import.meta.url);

const versions = readdirSync(FOLDER)
  .filter((name) => name.endsWith('.json'))
  .map((name) => basename(name, '.json'));

const read = (name) => readFileSync(new URL(name, FOLDER));

async function rowsByTable(client) {
  const tables = {};
  const { rows: names } = await client.query(
    `SELECT table_name AS name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = 'id'`,
  );

  for (const { name } of names) {
    tables[name] = (await client.query(`TABLE ${name} ORDER BY id`)).rows;
  }

  return tables;
}

describe.each(versions)('a database of release %s', (version) => {
  let stored;
  let migrated;
  let demo;

  beforeAll(async () => {
    const database = await createDatabase(null);
    const dump = gunzipSync(read(`${version}.sql.gz`)).toString();

    await withClient(database.url, (client) => client.query(dump));

    stored = await withClient(database.url, rowsByTable);

    const server = await startTestServer({
      database,
      sweepsOnTimer: false,
      async beforeListening() {
        migrated = await withClient(database.url, rowsByTable);
      },
    });

    demo = await openDemo(server);
  });

  afterAll(() => demo.server.close());

  it('was made by migrations that are unchanged, and still come first', () => {
    const released = Object.entries(JSON.parse(read(`${version}.json`)));
    const current = Object.entries(hashMigrations());

    expect(current.slice(0, released.length)).toEqual(released);
  });

  it('keeps every record through the newer ones', () => {
    expect(stored.invoices).not.toEqual([]);
    expect(migrated).toMatchObject(stored);
  });

  it.each(['owner', 'customer'])("answers the %s's reads", async (role) => {
    const client = await demo.signIn(role);
    const reads = routes.filter(
      ({ method, roles }) => method === 'GET' && roles?.[0] === role,
    );

    expect(reads).not.toEqual([]);

    for (const route of reads) {
      const { path, data } = sampleRequest(route, { ...client, ...demo });
      const { status } = await client.try.get(path, data);

      expect([200, 404, 422], route.address).toContain(status);
    }
  });

  it('finishes its queued work, and goes on billing', async () => {
    const { server } = demo;

    await server.travelTo('2027-01-22 10:00');

    const { invoices } = await withClient(server.databaseUrl, rowsByTable);

    expect(invoices.length).toBeGreaterThan(stored.invoices.length);
    expect(server.takeErrors()).toEqual([]);
  });
});
