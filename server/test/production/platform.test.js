import { connectDatabase } from '@curbloop/server/platform/database/connect';
import { toRefusal } from '@curbloop/server/platform/http/error-answers';
import { createConsole, createLog } from '@curbloop/server/platform/log';
import { createSignals } from '@curbloop/server/platform/signals';
import { expect, it, onTestFinished, vi } from 'vitest';

import { signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { startDatabaseLink } from './support/proxies.js';

const server = useServer();
const log = createLog('silent');

it('gives up on a database that has gone silent, and uses it once it is back', async () => {
  const link = await startDatabaseLink(server.databaseUrl);
  const database = connectDatabase(link.url, log);
  const signals = createSignals(database, log);

  onTestFinished(() => signals.stop().then(database.close).then(link.close));

  const warn = vi.fn();

  onTestFinished(() => vi.useRealTimers().unstubAllGlobals());
  vi.stubGlobal('console', createConsole({ warn }));
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });

  await signals.start();

  const stuck = database.transaction(() => {
    link.silence();
    setImmediate(() => vi.advanceTimersByTime(20_000));

    return database.sql('SELECT 1');
  });

  expect(await stuck.catch((error) => toRefusal(error, log).status)).toBe(503);
  expect(warn).toHaveBeenCalledWith(expect.stringMatching(/^Rolling back/));

  link.restore();

  expect(await database.sql('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});

it('lets nothing that a failed transaction began write afterwards', async () => {
  const { database } = server.ctx;
  const owner = await signUp(server);

  let resume;
  let straggler;

  const failing = database.transaction(() => {
    straggler = new Promise((resolve) => (resume = resolve)).then(() =>
      database.sql(`UPDATE companies SET name = 'Half done'`),
    );

    throw new Error('Refused');
  });

  await expect(failing).rejects.toThrow('Refused');

  resume();

  await expect(straggler).rejects.toThrow('rollback');

  expect((await owner.get('C')).name).toBe('Sparkle Bins');
});

it('gives no sign-in to a repeated key that comes without the cookie', async () => {
  const { refreshToken } = await signUp(server);
  const headers = { 'Idempotency-Key': 'seen', 'X-Refresh-Cookie': '1' };

  const refresh = (cookie) =>
    server.nobody.try.post('/auth/refresh', {}, { ...headers, ...cookie });

  const first = await refresh({ Cookie: `curbloop_refresh=${refreshToken}` });

  expect([first.status, (await refresh()).status]).toEqual([200, 401]);
});
