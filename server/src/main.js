import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createServer } from './create-server.js';
import { connectDatabase } from './platform/database/connect.js';
import { serveWebApp } from './platform/http/web-app.js';
import { createLog } from './platform/log.js';
import { checkBilling } from './ports/billing.js';
import { createFolderStorage } from './ports/files.js';
import { createNotifier } from './ports/notifier.js';
import { createSmtpMail } from './ports/smtp-mail.js';
import { readEnvironment } from './settings.js';

/** An adapter is a module whose default export builds it. */
async function loadAdapter(path, context) {
  const { default: build } = await import(pathToFileURL(resolve(path)).href);

  return build(context);
}

async function start() {
  const env = readEnvironment(process.env);
  const log = createLog(env.LOG_LEVEL);
  const appUrl = new URL(env.APP_URL).origin;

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
    notifier: createNotifier(mail, notifier),
    files: createFolderStorage(resolve(env.FILES_DIR)),
    log,
  });

  await database.sql(
    'INSERT INTO production_use DEFAULT VALUES ON CONFLICT DO NOTHING',
  );

  const httpServer = await server.listen({
    port: env.PORT,
    host: env.HOST,
    pages: [serveWebApp()],
  });

  async function stop() {
    await server.close();
    await database.close();

    log.info('Stopped');
    process.exit(0);
  }

  process.once('SIGTERM', stop).once('SIGINT', stop);
  log.info({ port: httpServer.address().port }, 'Listening');
}

try {
  await start();
} catch (error) {
  process.stderr.write(`Curbloop can't start. ${error.message}\n`);
  process.exit(1);
}
