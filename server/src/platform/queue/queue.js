import { setTimeout as pause } from 'node:timers/promises';

import PgBoss from 'pg-boss';

import { startWorker } from './worker.js';

const DEFAULTS = {
  concurrency: 4,
  // The waits double, so these tries are spread over more than a week.
  retryLimit: 24,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 120,
};

/**
 * Work that is slow or reaches outside. A job may run more than once: it is
 * retried when it throws, and when its process dies and it expires.
 */
export function createQueue({ database, signals, modules, log }) {
  const definitions = new Map(
    modules
      .flatMap(({ jobs = {} }) => Object.entries(jobs))
      .map(([name, job]) => [name, { ...DEFAULTS, ...job }]),
  );
  const workers = new Map();

  let sent = 0;

  const boss = new PgBoss({
    db: { executeSql: (text, values) => database.sidePool.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: 5,
  });

  const callersTransaction = {
    async executeSql(text, values) {
      const bind = values.map((value) => value ?? null);

      return { rows: await database.sql(text, bind) };
    },
  };

  boss.on('error', (error) => log.warn({ error }, 'Queue upkeep failed'));
  signals.on('queued', (name) => workers.get(name)?.wake());

  async function hasDueJobs() {
    const rows = await database.sql(
      `SELECT 1 FROM pgboss.job
       WHERE state <= 'active' AND start_after <= now() AND name = ANY($names)
       LIMIT 1`,
      { names: [...definitions.keys()] },
    );

    return rows.length > 0;
  }

  return {
    open: () =>
      database.exclusively('queues', async () => {
        await boss.start();

        const existing = (await boss.getQueues()).map((queue) => queue.name);

        for (const name of definitions.keys()) {
          if (!existing.includes(name)) await boss.createQueue(name);
        }
      }),

    startWorkers(contextFor) {
      for (const [name, { concurrency, handle }] of definitions) {
        const run = async ({ data, retryCount, retryLimit }) =>
          handle(await contextFor(data.companyId), data.input, {
            isLastTry: retryCount >= retryLimit,
          });

        workers.set(name, startWorker({ boss, name, concurrency, run, log }));
      }
    },

    /** The options are pg-boss's, such as `priority`. */
    async send(name, companyId, inputs, options) {
      if (!definitions.has(name)) throw new Error(`No module runs ${name}`);
      if (inputs.length === 0) return;

      const { handle, concurrency, ...retries } = definitions.get(name);
      const jobs = inputs.map((input) => ({
        ...retries,
        ...options,
        name,
        data: { companyId, input },
      }));

      await boss.insert(jobs, { db: callersTransaction });
      await signals.send('queued', name);

      sent += jobs.length;
    },

    countSent: () => sent,

    /** Resolves once no job is due or running, in any process. */
    async drain() {
      while (await hasDueJobs()) {
        const rests = [...workers.values()].map((worker) => worker.rest());

        await Promise.all([pause(10), ...rests]);
      }
    },

    async stop() {
      await Promise.all([...workers.values()].map((worker) => worker.stop()));
      await boss.stop({ graceful: false });
    },
  };
}
