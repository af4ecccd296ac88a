import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a script with only these settings, and keeps all that it prints. */
export function runScript(path, env) {
  const child = spawn(process.execPath, [path], { env });

  const script = {
    output: '',
    exitCode: once(child, 'close').then(([code]) => code),
    isRunning: () => child.exitCode === null && child.signalCode === null,

    stop(signal = 'SIGKILL') {
      child.kill(signal);

      return script.exitCode;
    },

    async printed(pattern) {
      while (!pattern.test(script.output)) {
        if (!script.isRunning()) throw new Error(`It ended: ${script.output}`);

        await Promise.race([once(child.stdout, 'data'), script.exitCode]);
      }

      return pattern.exec(script.output);
    },

    async listening() {
      const [, port] = await script.printed(/"port":(\d+),"msg":"Listening"/);

      script.url = `http://127.0.0.1:${port}`;
    },
  };

  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (script.output += text));
  }

  return script;
}

/** Listens on a free local port, and gives it. */
export async function listenLocally(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return server.address().port;
}
