import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createMovableClock } from '@curbloop/dev/stand-ins/clock';
import { connectDatabase } from '@curbloop/server/platform/database/connect';
import { createLog } from '@curbloop/server/platform/log';
import { addMinutes } from 'date-fns/addMinutes';

import { createClient } from '../../support/client.js';
import { createDatabase } from '../../support/databases.js';
import { runScript } from './processes.js';
import { startDatabaseLink } from './proxies.js';
import { startVendors } from './vendors.js';

const SCRIPT = join(import.meta.dirname, 'server-process.js');

// These waits are on PostgreSQL's clock, which a test cannot move.
const END_WAITS = `
  UPDATE answers SET claimed_at = claimed_at - interval '20 seconds'
  WHERE answer IS NULL;
  COMMIT;
  UPDATE pgboss.job
  SET started_on = started_on - expire_in, start_after = now(), retry_delay = 0
  WHERE id IN (SELECT id FROM pgboss.job FOR UPDATE SKIP LOCKED)`;

/** Two server processes, with everything that they rely on within reach. */
export async function startCluster() {
  const { url, drop } = await createDatabase();
  const database = connectDatabase(url, createLog('silent'));
  const databaseLink = await startDatabaseLink(url);
  const vendors = await startVendors(database);
  const volume = await mkdtemp(join(tmpdir(), 'curbloop-'));
  const filesDir = join(volume, 'files');

  await mkdir(filesDir);

  const clock = createMovableClock();
  const servers = [];

  const endWaits = () => database.sidePool.query(END_WAITS);

  function startServer(number) {
    servers[number] = runScript(SCRIPT, {
      NUMBER: number,
      NOW: clock.now().toISOString(),
      DATABASE_URL: databaseLink.url,
      VENDORS_URL: vendors.url,
      SMTP_URL: vendors.mail.url,
      FILES_DIR: filesDir,
    });

    return servers[number].listening();
  }

  clock.set('2027-01-08T15:00:00Z');

  await Promise.all([0, 1].map(startServer));

  return {
    servers,
    databaseLink,
    vendors,
    filesDir,
    startServer,
    endWaits,

    /** Only time passes: nobody asks the servers to retry anything. */
    async passMinutes(minutes) {
      const now = addMinutes(clock.now(), minutes);

      clock.set(now);

      await endWaits();
      await Promise.all(
        servers.map(({ url }) => createClient(url).post('/clock', { now })),
      );
    },

    async close() {
      await Promise.all(servers.map((server) => server.stop()));

      databaseLink.close();

      await Promise.all([vendors.close(), database.close()]);
      await Promise.all([drop(), rm(volume, { recursive: true })]);
    },
  };
}
