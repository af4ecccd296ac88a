import {
  isOffice,
  OFFICE_OR_CUSTOMER,
  SIGNED_IN,
} from '@curbloop/domain/roles';
import { OPEN_STATUSES } from '@curbloop/domain/schedule/jobs';
import { jobsQuery } from '@curbloop/domain/schemas/schedule';
import { Op } from 'sequelize';

import { route } from '#platform';

import { Member } from '../../accounts/index.js';
import { customerScope, listActivity } from '../../customers/index.js';
import { overdueVisits } from '../calendar/overview.js';
import { Job } from '../models.js';
import { presentJobs } from '../presenters.js';
import { loadJob } from '../visits/access.js';
import { rescheduleOptions } from '../visits/reschedule.js';

/** The outer list of statuses is there to match an index. */
const withAskedSkips = (statuses, date) => ({
  status: [...statuses, 'cancelled'],
  [Op.or]: [{ status: statuses }, { cancelCause: 'customer', date }],
});

const VIEWS = {
  upcoming: (today) => withAskedSkips(OPEN_STATUSES, { [Op.gte]: today }),
  history: (today) => withAskedSkips(['done', 'skipped'], { [Op.lt]: today }),
  stops: () => ({ status: { [Op.ne]: 'cancelled' } }),
};

function statusFilter(ctx, status) {
  if (status === 'overdue') return overdueVisits(ctx);

  return { status: status === 'pending' ? OPEN_STATUSES : status };
}

const scopeOf = (ctx, customerId) =>
  ctx.actor.role === 'driver'
    ? { driverId: ctx.actor.memberId, ...(customerId && { customerId }) }
    : customerScope(ctx, customerId);

async function officeDetails(ctx, job) {
  const workerId = job.completedBy ?? job.driverId;
  const members = await Member.of(ctx).byIds([workerId]);
  const history = await listActivity(ctx, {
    customerId: job.customerId,
    jobId: job.id,
  });

  return {
    workerName: members.get(workerId)?.name ?? null,
    history: history.items,
  };
}

export const jobReadRoutes = [
  route('GET /companies/:companyId/jobs', {
    summary: 'List visits in date order, or for the history view, newest first',
    roles: SIGNED_IN,
    query: jobsQuery,

    async handle(ctx, { query }) {
      const { date, customerId, status, view, cursor, limit } = query;

      const filters = [
        scopeOf(ctx, customerId),
        date && { date },
        status && statusFilter(ctx, status),
        view && VIEWS[view](ctx.today()),
      ];

      const page = await Job.of(ctx).page({
        where: { [Op.and]: filters.filter(Boolean) },
        by: ['date'],
        descending: view === 'history',
        cursor,
        limit,
      });

      return { ...page, items: await presentJobs(ctx, page.items) };
    },
  }),

  route('GET /companies/:companyId/jobs/:id', {
    summary: 'Read a visit, with its history for the office',
    roles: SIGNED_IN,

    async handle(ctx, { params }) {
      const job = await loadJob(ctx, params.id);
      const [presented] = await presentJobs(ctx, [job]);

      return isOffice(ctx.actor.role)
        ? { ...presented, ...(await officeDetails(ctx, job)) }
        : presented;
    },
  }),

  route('GET /companies/:companyId/jobs/:id/reschedule-options', {
    summary: "List the zone's next four service days that a visit can move to",
    roles: OFFICE_OR_CUSTOMER,

    async handle(ctx, { params }) {
      return rescheduleOptions(ctx, await loadJob(ctx, params.id));
    },
  }),
];
