/** `npm run dev`: the API, and Metro for the browser and for phones. */
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { databaseUrl, prepareDatabase, SetupError } from './postgres.js';

const apiPort = process.env.PORT || 4000;
const bundlerPort = process.env.BUNDLER_PORT || 8081;

const localAddress =
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ??
  'localhost';

try {
  await prepareDatabase(databaseUrl());
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}

console.log(
  `A phone's development build opens http://${localAddress}:${bundlerPort}`,
);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'node dev/api.js',
      env: { BUNDLER_URL: `http://localhost:${bundlerPort}` },
    },
    {
      name: 'app',
      command: `npm start --silent -w mobile -- --port ${Number(bundlerPort)}`,
      env: { CURBLOOP_API_URL: `http://${localAddress}:${apiPort}` },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'blue'] },
);

await result.catch(() => process.exit(1));
