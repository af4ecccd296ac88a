import { throughOutage } from '../database/outages.js';

const POLL_MS = 2000;

/**
 * Keeps up to `concurrency` jobs of one queue running. It stands in for
 * pg-boss's `work()`, which waits for a whole batch, and leaves a rejection
 * unhandled when the database drops just as a job ends.
 */
export function startWorker({ boss, name, concurrency, run, log }) {
  const running = new Set();

  let fetching = null;
  let wanted = false;
  let stopped = false;

  const report = (error) => log.error({ error, queue: name }, 'A job failed');

  async function finish(job) {
    try {
      await run(job);
      await throughOutage(() => boss.deleteJob(name, job.id));
    } catch (error) {
      report(error);

      if (job.retryCount >= job.retryLimit) {
        log.error({ queue: name, jobId: job.id }, 'A job was given up');
      }

      // Where even this fails, the job expires and is run again.
      await throughOutage(() => boss.fail(name, job.id)).catch(report);
    }
  }

  function begin(job) {
    const work = finish(job).then(() => {
      running.delete(work);
      wake();
    });

    running.add(work);
  }

  function wake() {
    const batchSize = concurrency - running.size;

    wanted = true;

    if (fetching || stopped || batchSize === 0) return;

    wanted = false;
    fetching = boss
      .fetch(name, { batchSize, includeMetadata: true })
      .then((jobs) => jobs.forEach(begin), report)
      .then(() => {
        fetching = null;

        if (wanted) wake();
      });
  }

  const poll = setInterval(wake, POLL_MS);

  wake();

  return {
    wake,

    /** Resolves once it has run all the jobs that it has found. */
    async rest() {
      while (fetching || running.size > 0) {
        await Promise.all([fetching, ...running]);
      }
    },

    async stop() {
      stopped = true;
      clearInterval(poll);

      await fetching;
      await Promise.all(running);
    },
  };
}
