import { mkdir } from 'node:fs/promises';

import { createServer } from '@curbloop/server/create-server';
import { connectDatabase } from '@curbloop/server/platform/database/connect';
import { serveWebApp } from '@curbloop/server/platform/http/web-app';
import { createLog } from '@curbloop/server/platform/log';
import { createFolderStorage } from '@curbloop/server/ports/files';
import { createNotifier } from '@curbloop/server/ports/notifier';
import { createSmtpMail } from '@curbloop/server/ports/smtp-mail';

import { proxyToBundler } from './bundler-proxy.js';
import { createDevRoutes } from './console/routes.js';
import { BillingStandIn } from './stand-ins/billing.js';
import { createMovableClock } from './stand-ins/clock.js';
import { startMailCatcher } from './stand-ins/mail-catcher.js';
import { NotifierStandIn } from './stand-ins/notifier.js';
import { openStore } from './stand-ins/store.js';

/**
 * The real server with the stand-ins handed in, for development, tests and
 * benchmarks. With `connected: false` it gets no Billing or SMS adapter.
 */
export async function createDevServer({
  url,
  filesDir,
  appUrl,
  connected = true,
  log = createLog('warn'),
}) {
  const settings = {
    secret: 'a-development-secret-that-guards-nothing',
    appUrl: appUrl ?? 'http://localhost',
    trustedProxies: 0,
    support: { email: 'support@curbloop.test' },
  };

  const database = connectDatabase(url, log);
  const store = await openStore(database);
  const standIns = {
    store,
    clock: createMovableClock(),
    mail: await startMailCatcher(),
    notifier: new NotifierStandIn(),
    billing: new BillingStandIn(store, settings),
  };

  const smtp = createSmtpMail({
    url: standIns.mail.url,
    from: 'mail@curbloop.test',
  });

  await mkdir(filesDir, { recursive: true });

  const server = await createServer({
    settings,
    database,
    log,
    clock: standIns.clock,
    billing: connected ? standIns.billing : null,
    notifier: createNotifier(smtp, connected ? standIns.notifier : {}),
    files: createFolderStorage(filesDir),
  });

  return {
    ...server,
    ...standIns,

    /** Gives its address. The app comes from `BUNDLER_URL`, or else the build. */
    async listen({ port = 0, ...options } = {}) {
      const { BUNDLER_URL } = process.env;
      const pages = [
        createDevRoutes({ server, ...standIns }),
        BUNDLER_URL ? proxyToBundler(BUNDLER_URL) : serveWebApp(),
      ];

      const httpServer = await server.listen({ ...options, port, pages });

      settings.appUrl =
        appUrl ?? `http://localhost:${httpServer.address().port}`;

      return settings.appUrl;
    },

    async close() {
      await server.close();

      smtp.close();

      await Promise.all([standIns.mail.close(), database.close()]);
    },
  };
}
