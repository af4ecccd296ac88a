import { createServer } from 'node:http';

const REQUEST_GRACE_MS = 15_000;

export const createHttpServer = (app) =>
  createServer(
    {
      // Longer than a proxy's minute, so it never reuses a closing connection.
      keepAliveTimeout: 75_000,
      // As long as the app waits for an upload.
      requestTimeout: 600_000,
    },
    app,
  );

/**
 * Ends each connection once its request is answered. Closing the server alone
 * would wait for as long as a proxy kept one of them busy.
 */
export function releaseConnections(server) {
  server.prependListener('request', (_req, res) =>
    res.setHeader('Connection', 'close'),
  );

  const idle = setInterval(() => server.closeIdleConnections(), 50);
  const late = setTimeout(() => server.closeAllConnections(), REQUEST_GRACE_MS);

  server.once('close', () => {
    clearInterval(idle);
    clearTimeout(late);
  });
}
