import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts a second process beside a test server, and gives `{url, stop}`. */
export async function forkServer({ databaseUrl, filesDir, clock }) {
  const child = fork(
    new URL('server-process.js', import.meta.url),
    [databaseUrl, filesDir, clock.now().toISOString()],
    { execArgv: [] },
  );
  const exit = once(child, 'exit');

  const url = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    exit.then(() => reject(new Error('The second server did not start')));
  });

  return {
    url,

    async stop() {
      child.kill();
      await exit;
    },
  };
}
