/** A server whose vendors are in the test's process. See `startCluster`. */
import { createMovableClock } from '@curbloop/dev/stand-ins/clock';
import { createServer } from '@curbloop/server/create-server';
import { connectDatabase } from '@curbloop/server/platform/database/connect';
import { createConsole, createLog } from '@curbloop/server/platform/log';
import { createFolderStorage } from '@curbloop/server/ports/files';
import { createNotifier } from '@curbloop/server/ports/notifier';
import { createSmtpMail } from '@curbloop/server/ports/smtp-mail';
import { Router } from 'express';

import { createClient } from '../../support/client.js';

const { env } = process;
const vendors = createClient(env.VENDORS_URL);
const clock = createMovableClock();
const log = createLog('info');

function adapterFor(vendor, methods) {
  const call = async (method, ...values) =>
    (await vendors.post(`/${vendor}/${method}`, { values, caller: env.NUMBER }))
      .result;

  return Object.fromEntries(
    methods.map((method) => [method, call.bind(null, method)]),
  );
}

globalThis.console = createConsole(log);

clock.set(env.NOW);

const server = await createServer({
  settings: { secret: 'shared', appUrl: 'http://localhost', trustedProxies: 0 },
  database: connectDatabase(env.DATABASE_URL, log),
  clock,
  billing: adapterFor('billing', [
    'saveCard',
    'confirmCard',
    'charge',
    'lookup',
  ]),
  notifier: createNotifier(
    createSmtpMail({ url: env.SMTP_URL, from: 'mail@example.com' }),
    { ...adapterFor('notifier', ['sendSms']), dropsRepeats: true },
  ),
  files: createFolderStorage(env.FILES_DIR),
  log,
});

const clockRoute = Router().post('/clock', async (req, res) => {
  clock.set(req.body.now);

  await server.runDueWork();

  res.json({});
});

const httpServer = await server.listen({
  port: 0,
  host: '127.0.0.1',
  pages: [clockRoute],
});

log.info({ port: httpServer.address().port }, 'Listening');
