import { access, constants, mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createServer } from './create-server.js';
import { connectDatabase } from './platform/database/connect.js';
import { serveAppLinks } from './platform/http/app-links.js';
import { isWebAppBuilt, serveWebApp } from './platform/http/web-app.js';
import { createConsole, createLog } from './platform/log.js';
import { checkBilling } from './ports/billing.js';
import { createFolderStorage } from './ports/files.js';
import { checkNotifier, createNotifier } from './ports/notifier.js';
import { createSmtpMail } from './ports/smtp-mail.js';
import { readEnvironment } from './settings.js';

// Inside the 30 seconds after which supervisors commonly kill a process.
const STOP_DEADLINE_MS = 25_000;

/** An adapter is a module whose default export builds it. */
async function loadAdapter(path, context) {
  const { default: build } = await import(pathToFileURL(resolve(path)).href);
  const adapter = typeof build === 'function' && (await build(context));

  if (!adapter) {
    throw new Error(`The default export of ${path} must build an adapter`);
  }

  return adapter;
}

/**
 * Once there are photos, a missing folder is a lost mount. One made in its place
 * would take uploads, and be hidden with them when the mount came back.
 */
async function prepareFolder(folder, { database, log }) {
  const check = () => access(folder, constants.R_OK | constants.W_OK);
  const photos = await database.sql('SELECT 1 FROM photos LIMIT 1');

  if (photos.length > 0) {
    await check().catch((error) =>
      log.error({ error }, 'FILES_DIR is out of reach, so photos wait for it'),
    );
  } else {
    await mkdir(folder, { recursive: true });
    await check();
  }
}

function stopOnSignal(log, close) {
  let isStopping = false;

  async function stop() {
    // Under `npm start`, Ctrl-C arrives from the terminal and again from npm.
    if (isStopping) return;

    isStopping = true;
    log.info('Stopping');

    setTimeout(() => {
      log.error('Stopped with work unfinished, which will be picked up again');
      process.exit(1);
    }, STOP_DEADLINE_MS);

    await close();

    log.info('Stopped');
    process.exit(0);
  }

  process.on('SIGTERM', stop).on('SIGINT', stop);
}

async function start() {
  const env = readEnvironment(process.env);
  const log = createLog(env.LOG_LEVEL);
  const appUrl = new URL(env.APP_URL).origin;
  const folder = resolve(env.FILES_DIR);

  globalThis.console = createConsole(log);

  // Node's own report prints every property, a query's values among them.
  process.on('uncaughtException', (error) => {
    log.fatal({ error }, 'Crashed');
    process.exit(1);
  });

  if (!isWebAppBuilt()) log.warn('The web app is missing. Run: npm run build');

  const [billing, notifier] = await Promise.all(
    [env.BILLING_ADAPTER, env.NOTIFIER_ADAPTER].map(
      (path) => path && loadAdapter(path, { appUrl, log }),
    ),
  );

  const database = connectDatabase(env.DATABASE_URL, log);
  const mail = createSmtpMail({ url: env.SMTP_URL, from: env.MAIL_FROM });

  const server = await createServer({
    settings: {
      secret: env.SECRET,
      appUrl,
      trustedProxies: env.TRUSTED_PROXIES,
      support: { email: env.SUPPORT_EMAIL, note: env.SUPPORT_NOTE },
    },
    database,
    clock: { now: () => new Date() },
    billing: billing ? checkBilling(billing) : null,
    notifier: createNotifier(mail, notifier && checkNotifier(notifier)),
    files: createFolderStorage(folder),
    log,
  });

  await prepareFolder(folder, { database, log });
  await database.sql(
    'INSERT INTO production_use DEFAULT VALUES ON CONFLICT DO NOTHING',
  );

  const appLinks = serveAppLinks({
    appId: env.CURBLOOP_APP_ID,
    appleTeamId: env.APPLE_TEAM_ID,
    androidFingerprints: env.ANDROID_CERT_FINGERPRINTS,
  });

  const httpServer = await server.listen({
    port: env.PORT,
    host: env.HOST,
    pages: [appLinks, serveWebApp()],
  });

  stopOnSignal(log, () => server.close().then(database.close));
  log.info({ port: httpServer.address().port }, 'Listening');
}

try {
  await start();
} catch (error) {
  // A refused connection to a name with several addresses has no message.
  const reason = error.message || error.errors?.[0].message;

  process.stderr.write(`Curbloop can't start. ${reason}\n`);
  process.exit(1);
}
