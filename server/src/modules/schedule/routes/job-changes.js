import { OFFICE, OFFICE_OR_CUSTOMER, TEAM } from '@curbloop/domain/roles';
import {
  completeInput,
  extraVisitInput,
  overdueInput,
  rebookInput,
  rescheduleInput,
  skipInput,
  skipOverdueInput,
  startInput,
} from '@curbloop/domain/schemas/schedule';

import { route } from '#platform';

import { loadCustomer } from '../../customers/index.js';
import { publishJob } from '../announce.js';
import { overdueVisits } from '../calendar/overview.js';
import { presentJob } from '../presenters.js';
import {
  lockJob,
  lockJobs,
  requireBeforeCutoff,
  requireOpen,
} from '../visits/access.js';
import { addExtraVisit } from '../visits/add.js';
import { cancelJobs } from '../visits/cancel.js';
import { rebookMissedJob, reopenJob } from '../visits/reopen.js';
import { rebookJobs, rescheduleJob } from '../visits/reschedule.js';
import { skipJob, skipJobs } from '../visits/skip.js';
import { completeJob, startJob } from '../visits/work.js';

/** Reads the job again, since listeners may have put it on a route. */
async function publishAndPresent(ctx, job) {
  await publishJob(ctx, await job.reload());

  return presentJob(ctx, job);
}

const fieldRoute = (action, { act, ...declaration }) =>
  route(`POST /companies/:companyId/jobs/:id/${action}`, {
    ...declaration,
    roles: TEAM,

    async handle(ctx, { params, body }) {
      return presentJob(
        ctx,
        await act(ctx, await lockJob(ctx, params.id), body),
      );
    },
  });

const planningRoute = (action, { act, ...declaration }) =>
  route(`POST /companies/:companyId/jobs/:id/${action}`, {
    roles: OFFICE_OR_CUSTOMER,
    ...declaration,

    async handle(ctx, { params, body }) {
      const job = await lockJob(ctx, params.id);

      await act(ctx, job, body);

      return publishAndPresent(ctx, job);
    },
  });

/** Visits that someone has dealt with in the meantime are left as they are. */
const overdueRoute = (action, { act, ...declaration }) =>
  route(`POST /companies/:companyId/overdue-jobs/${action}`, {
    ...declaration,
    roles: OFFICE,

    async handle(ctx, { body }) {
      const jobs = await lockJobs(ctx, {
        id: body.jobIds,
        ...overdueVisits(ctx),
      });

      return { visitCount: (await act(ctx, jobs, body)).length };
    },
  });

export const jobChangeRoutes = [
  route('POST /companies/:companyId/jobs', {
    summary: 'Add an extra visit or a free re-clean',
    roles: OFFICE,
    body: extraVisitInput,
    status: 201,

    async handle(ctx, { body }) {
      const customer = await loadCustomer(ctx, body.customerId);

      return publishAndPresent(ctx, await addExtraVisit(ctx, customer, body));
    },
  }),

  fieldRoute('start', {
    summary: 'Start work on a visit',
    body: startInput,
    act: startJob,
  }),

  fieldRoute('complete', {
    summary: 'Complete a visit, with at least one photo',
    body: completeInput,
    act: completeJob,
  }),

  fieldRoute('skip', {
    summary: 'Skip a visit, with a reason',
    body: skipInput,
    act: skipJob,
  }),

  planningRoute('reschedule', {
    summary: 'Move a visit. A customer may until 6 pm on the day before',
    body: rescheduleInput,
    act: (ctx, job, { date }) => rescheduleJob(ctx, job, date),
  }),

  planningRoute('cancel', {
    summary: 'Call off one visit. A customer may until 6 pm on the day before',

    async act(ctx, job) {
      requireOpen(job);
      requireBeforeCutoff(ctx, job.date);

      await cancelJobs(ctx, [job]);
    },
  }),

  planningRoute('reopen', {
    summary: 'Put a done, skipped or cancelled visit back on the schedule',
    act: reopenJob,
  }),

  planningRoute('rebook', {
    summary: 'Book a skipped or overdue visit again, without any skip fee',
    roles: OFFICE,
    body: rescheduleInput,
    act: (ctx, job, { date }) => rebookMissedJob(ctx, job, date),
  }),

  overdueRoute('rebook', {
    summary: 'Move overdue visits to a date, or to their next service days',
    body: rebookInput,
    act: (ctx, jobs, { date }) => rebookJobs(ctx, jobs, date),
  }),

  overdueRoute('skip', {
    summary: 'Skip overdue visits, and tell their customers why',
    body: skipOverdueInput,
    act: (ctx, jobs, { reason }) => skipJobs(ctx, jobs, reason),
  }),

  overdueRoute('cancel', {
    summary: 'Cancel overdue visits',
    body: overdueInput,
    act: cancelJobs,
  }),
];
