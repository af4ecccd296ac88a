import { recordActivity } from '../../customers/index.js';

/** Adds the same line to each job's history, with `valuesOf(job)` filled in. */
export const recordForJobs = (ctx, jobs, text, valuesOf) =>
  recordActivity(
    ctx,
    jobs.map((job) => ({
      customerId: job.customerId,
      jobId: job.id,
      text,
      values: { date: job.date, ...valuesOf?.(job) },
    })),
  );
