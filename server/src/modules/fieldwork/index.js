import { refreshDriversOf } from './own-routes.js';
import { learnPin } from './pins.js';
import { positionReport, routes } from './routes.js';
import { endForgottenShifts, endShift } from './shifts.js';
import { refreshWaitingCustomers } from './stop-order.js';

export { stopsAheadOf } from './stop-order.js';

const followJobs = (ctx, changes) =>
  refreshWaitingCustomers(
    ctx,
    changes.map(({ job }) => job.routeId),
  );

const followRoute = (ctx, { route }) =>
  refreshWaitingCustomers(ctx, [route.id]);

export const fieldworkModule = {
  name: 'fieldwork',
  routes,
  socket: { position: positionReport },
  listeners: {
    'customer.updated': refreshDriversOf,
    'customer.erased': refreshDriversOf,
    'member.removed': (ctx, { member }) => endShift(ctx, member.id),
    'route.published': followRoute,
    'route.changed': followRoute,
    'jobs.skipped': (ctx, { skips }) => followJobs(ctx, skips),
    'job.reopened': (ctx, change) => followJobs(ctx, [change]),

    async 'job.completed'(ctx, { job, position }) {
      if (position) await learnPin(ctx, job, position);

      await followJobs(ctx, [{ job }]);
    },
  },
  sweeps: [endForgottenShifts],
};
