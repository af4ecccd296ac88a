import { forgetOldAnswers } from './http/idempotency.js';

const INTERVAL_MS = 30_000;

/**
 * Runs each module's `sweeps` for each company, in one process at a time. A
 * sweep acts on whatever the clock has made due, so it also catches up.
 */
export function createSweeper({ ctx, modules, allCompanies }) {
  const sweeps = modules.flatMap(({ sweeps = [] }) => sweeps);

  let lastPass = Promise.resolve();
  let timer = null;

  const report = (sweep) => (error) =>
    ctx.log.error({ error, sweep }, 'A sweep failed');

  async function sweepCompanies() {
    await forgetOldAnswers(ctx);

    for (const company of await allCompanies(ctx)) {
      for (const sweep of sweeps) {
        await sweep(ctx.for(company)).catch(report(sweep.name));
      }
    }
  }

  function run() {
    lastPass = lastPass
      .then(() => ctx.database.exclusively('sweeps', sweepCompanies))
      .catch(report('all'));

    return lastPass;
  }

  function schedule(delay) {
    timer = setTimeout(async () => {
      await run();

      if (timer) schedule(INTERVAL_MS);
    }, delay);
  }

  return {
    run,

    start: () => schedule(0),

    async stop() {
      clearTimeout(timer);
      timer = null;

      await lastPass;
    },
  };
}
