/** A server process on a database that another has made. See `forkServer`. */
import { createDevServer } from '@curbloop/dev/dev-server';
import { createLog } from '@curbloop/server/platform/log';

const [url, filesDir, now] = process.argv.slice(2);
const server = await createDevServer({
  url,
  filesDir,
  log: createLog('silent'),
});

server.clock.set(new Date(now));

process.once('disconnect', () => process.exit());
process.send(await server.listen());
