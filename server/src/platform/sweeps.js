import pTimeout from 'p-timeout';

import { forgetOldAnswers } from './http/idempotency.js';

const INTERVAL_MS = 30_000;
const TURN_MS = 10_000;

/**
 * Runs each module's `sweeps` for each company. Processes take turns, but one
 * company's slow sweep is left to finish while the rest go on, so a sweep must
 * be safe to run twice at once. It acts on whatever the clock has made due, so
 * it also catches up.
 */
export function createSweeper({ ctx, modules, allCompanies }) {
  const sweeps = modules.flatMap(({ sweeps = [] }) => sweeps);
  const unfinished = new Map();

  let lastPass = Promise.resolve();
  let timer;
  let stopped = false;

  const report = (sweep) => (error) =>
    ctx.log.error({ error, sweep }, 'A sweep failed');

  async function sweepCompany(company) {
    for (const sweep of sweeps) {
      if (!stopped) await sweep(ctx.for(company)).catch(report(sweep.name));
    }
  }

  function takeTurn(company) {
    const companyId = company.id;
    const work = sweepCompany(company).finally(() =>
      unfinished.delete(companyId),
    );

    unfinished.set(companyId, work);

    return pTimeout(work, {
      milliseconds: TURN_MS,
      fallback: () => ctx.log.warn({ companyId }, 'A sweep is slow'),
    });
  }

  async function sweepCompanies() {
    await forgetOldAnswers(ctx);

    for (const company of await allCompanies(ctx)) {
      if (!unfinished.has(company.id)) await takeTurn(company);
    }
  }

  function pass() {
    lastPass = lastPass
      .then(() => ctx.database.exclusively('sweeps', sweepCompanies))
      .catch(report('all'));

    return lastPass;
  }

  async function finish() {
    await lastPass;
    await Promise.allSettled(unfinished.values());
  }

  function schedule(delay) {
    timer = setTimeout(async () => {
      await pass();

      if (!stopped) schedule(INTERVAL_MS);
    }, delay);
  }

  return {
    /** Sweeps every company from the start, and waits for the slow ones too. */
    run: () => finish().then(pass).then(finish),

    start: () => schedule(0),

    stop() {
      stopped = true;
      clearTimeout(timer);

      return finish();
    },
  };
}
