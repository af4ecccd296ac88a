import { createServer as createHttpServer, request } from 'node:http';
import { connect, createServer as createTcpServer } from 'node:net';

import { connectionOptions } from '@curbloop/server/platform/database/connect';

import { listenLocally } from './processes.js';

/** Sends each request to the next server, as coming from `clientAddress`. */
export async function startWebProxy(servers, clientAddress) {
  let turn = 0;

  const proxy = createHttpServer((req, res) => {
    const { url } = servers[(turn += 1) % servers.length];
    const hops = [req.headers['x-forwarded-for'] ?? [], clientAddress].flat();
    const headers = { ...req.headers, 'x-forwarded-for': hops.join(', ') };

    const onward = request(url + req.url, { method: req.method, headers })
      .on('response', (answer) =>
        answer.pipe(res.writeHead(answer.statusCode, answer.headers)),
      )
      .on('error', () => res.destroy());

    req.pipe(onward);
  });

  return {
    url: `http://127.0.0.1:${await listenLocally(proxy)}`,
    close: () => proxy.close().closeAllConnections(),
  };
}

/** The cable to a test's database, to pull while PostgreSQL itself runs on. */
export async function startDatabaseLink(databaseUrl) {
  const { host, port = 5432, ...login } = connectionOptions(databaseUrl);
  const target = host?.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };

  const sockets = new Set();

  let state = 'up';

  function relay(from, to) {
    sockets.add(from);

    from
      .setNoDelay()
      .on('data', (bytes) => state === 'up' && to.write(bytes))
      .on('error', () => from.destroy())
      .on('close', () => {
        sockets.delete(from);
        to.destroy();
      });
  }

  const proxy = createTcpServer((client) => {
    if (state === 'cut') return client.destroy();

    const database = connect(target);

    relay(client, database);
    relay(database, client);
  });

  const url = new URL(`postgres://127.0.0.1:${await listenLocally(proxy)}`);

  url.pathname = login.database;
  url.username = encodeURIComponent(login.user);
  url.password = encodeURIComponent(login.password ?? '');

  function cut() {
    state = 'cut';
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: url.href,
    cut,

    /** Leaves every connection open, and carries nothing. */
    silence: () => (state = 'silent'),

    restore: () => (state = 'up'),

    close() {
      cut();
      proxy.close();
    },
  };
}
