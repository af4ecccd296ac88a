import { once } from 'node:events';

import { access } from './modules/accounts/index.js';
import { modules } from './modules/index.js';
import { Context } from './platform/context.js';
import { migrate } from './platform/database/migrate.js';
import { createEvents } from './platform/events.js';
import { createApp } from './platform/http/app.js';
import {
  createHttpServer,
  releaseConnections,
} from './platform/http/http-server.js';
import { createQueue } from './platform/queue/queue.js';
import { createRateLimits } from './platform/rate-limits.js';
import { createRealtime } from './platform/realtime.js';
import { createSigner } from './platform/secrets.js';
import { createSignals } from './platform/signals.js';
import { createSweeper } from './platform/sweeps.js';
import { routes } from './routes.js';

const MAX_PASSES = 6;

/**
 * Builds the server on a migrated database, from what the entry point hands in:
 * `settings` ({secret, appUrl, trustedProxies, support}), `database`, `clock`,
 * `billing` (null where no processor is connected), `notifier`, `files`, `log`.
 */
export async function createServer(services) {
  const { settings, database, log } = services;

  const signals = createSignals(database, log);
  const queue = createQueue({ database, signals, modules, log });
  const realtime = createRealtime({ signals, modules, log });

  const ctx = new Context({
    ...services,
    queue,
    realtime,
    events: createEvents(modules),
    rateLimits: createRateLimits(database),
    signer: createSigner(settings.secret),
  });

  const sweeper = createSweeper({
    ctx,
    modules,
    allCompanies: access.allCompanies,
  });

  await migrate(database);
  await queue.open();

  const moduleStops = modules.map((module) => module.start?.(ctx));

  let httpServer;

  return {
    ctx,

    /** Starts answering, with `pages` after the API, and starts due work. */
    async listen({ port, host, pages = [], sweepsOnTimer = true }) {
      httpServer = createHttpServer(createApp({ ctx, routes, access, pages }));

      realtime.attach(httpServer, (token) => access.authenticate(ctx, token));

      await signals.start();
      await once(httpServer.listen(port, host), 'listening');

      queue.startWorkers((id) => (id ? access.enter(ctx, id) : ctx));

      if (sweepsOnTimer) sweeper.start();

      return httpServer;
    },

    /** Resolves once every queued job that is due has run. */
    finishJobs: queue.drain,

    /** The same, after sweeping for whatever the clock has made due. */
    async runDueWork() {
      // What a job records can make a sweep due, such as a further retry.
      for (let pass = 0; pass < MAX_PASSES; pass += 1) {
        await queue.drain();

        const sentBefore = queue.countSent();

        await sweeper.run();

        if (queue.countSent() === sentBefore) break;
      }

      await queue.drain();
    },

    /** Takes no new work, and resolves once what had begun is finished. */
    async close() {
      if (httpServer) releaseConnections(httpServer);

      await Promise.all([realtime.close(), sweeper.stop(), queue.stop()]);
      await Promise.all([
        signals.stop(),
        ...moduleStops.map((stop) => stop?.()),
      ]);
    },
  };
}
