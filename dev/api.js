/** The development entry point: the API with stand-ins and the demo company. */
import { fileURLToPath } from 'node:url';

import { bringDemoUpToDate } from './demo/index.js';
import { DEMO } from './demo/logins.js';
import { keepTrucksReporting } from './demo/trucks.js';
import { createDevServer } from './dev-server.js';
import { databaseUrl, prepareDatabase, SetupError } from './postgres.js';

const port = Number(process.env.PORT || 4000);
const hasDemo = process.env.DEV_SEED !== 'none';

function printWelcome(appUrl) {
  const row = (label, value) => `  ${label.padEnd(16)} ${value}`;

  const demoLines = [
    row('Sign-up page', `${appUrl}/join/${DEMO.slug}`),
    '',
    `Test logins, all with the password ${DEMO.password}`,
    ...DEMO.logins.map(({ title, email }) => row(title, email)),
  ];

  const lines = [
    'Curbloop is running',
    row('App and API', appUrl),
    row('Dev console', `${appUrl}/dev`),
    ...(hasDemo ? demoLines : []),
  ];

  console.log(`\n${lines.join('\n')}\n`);
}

async function start() {
  const url = databaseUrl();

  await prepareDatabase(url);

  const server = await createDevServer({
    url,
    filesDir: fileURLToPath(new URL('../.data/files', import.meta.url)),
    appUrl: process.env.APP_URL || `http://localhost:${port}`,
  });

  const { offsetMs = 0 } = (await server.store.get('state', 'clock')) ?? {};

  server.clock.set(Date.now() + offsetMs);

  if (hasDemo) {
    console.log('Bringing the demo company up to today…');

    await bringDemoUpToDate(server);
    await keepTrucksReporting(server);
  }

  printWelcome(await server.listen({ port }));

  const stop = () => server.close().then(() => process.exit(0));

  process.once('SIGTERM', stop).once('SIGINT', stop);
}

try {
  await start();
} catch (error) {
  if (error.code === 'EADDRINUSE') {
    console.error(`Port ${port} is in use. Choose another with PORT=4001.`);
  } else {
    console.error(error instanceof SetupError ? error.message : error);
  }

  process.exit(1);
}
