import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

import { unavailable } from '#platform';

const TIMEOUT_MS = 60_000;

// Threads start when there is work, and an idle one keeps no process alive.
const pool = new Piscina({
  filename: new URL('worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: Math.min(3, availableParallelism()),
  maxQueue: 500,
  idleTimeout: 60_000,
});

/** Runs one of the worker's searches, while requests go on being answered. */
export async function search(ctx, name, input) {
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);

    return await pool.run(input, { name, signal });
  } catch (error) {
    ctx.log.error({ error }, 'Route planning failed');

    throw unavailable();
  }
}
