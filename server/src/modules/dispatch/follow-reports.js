import { REPORT_REASONS } from '@curbloop/domain/messaging/reports';
import { isOffice } from '@curbloop/domain/roles';

import { lockMessage, reviseMessage } from '../messaging/index.js';
import { markResolved, showStep } from './actions.js';
import { announceReport } from './cards.js';
import { reopenReport } from './claims.js';
import { StopReport, UNRESOLVED } from './models.js';

const BLOCKING = Object.keys(REPORT_REASONS).filter(
  (reason) => REPORT_REASONS[reason].blocks,
);

const lockReports = (ctx, where) =>
  StopReport.of(ctx).findAll({ where, order: ['id'], lock: true });

async function settleReports(ctx, action, where) {
  for (const report of await lockReports(ctx, { ...UNRESOLVED, ...where })) {
    await markResolved(ctx, report);
    await showStep(ctx, report, { action });
  }
}

/** What held up a stop needs no answer once the stop has been dealt with. */
const settleBlockers = (ctx, action, changes) =>
  settleReports(ctx, action, {
    reason: BLOCKING,
    jobId: changes.map(({ job }) => job.id),
  });

export const settleDelays = (ctx, route) =>
  settleReports(ctx, 'finish_route', {
    reason: 'running_late',
    routeId: route.id,
  });

async function releaseClaims(ctx, { member }) {
  const held = await lockReports(ctx, { ...UNRESOLVED, claimedBy: member.id });

  for (const report of held) await reopenReport(ctx, report);
}

async function forgetCustomer(ctx, { customer }) {
  for (const report of await lockReports(ctx, { customerId: customer.id })) {
    const locked = await lockMessage(ctx, report.id);
    const { photoPath, details } = locked.message;

    await markResolved(ctx, report);
    await reviseMessage(ctx, locked, {
      text: '',
      searchText: null,
      photoPath: null,
      details: { reason: details.reason, status: 'resolved', steps: [] },
    });
    await announceReport(ctx, report);

    if (photoPath) {
      await ctx.enqueue('remove-message-photos', { paths: [photoPath] });
    }
  }
}

export const reportListeners = {
  'job.completed': (ctx, change) => settleBlockers(ctx, 'complete', [change]),
  'jobs.skipped': (ctx, { skips }) => settleBlockers(ctx, 'skip', skips),
  'jobs.moved': (ctx, { moves }) => settleBlockers(ctx, 'leave_day', moves),
  'jobs.cancelled': (ctx, { cancellations }) =>
    settleBlockers(ctx, 'leave_day', cancellations),
  'member.removed': releaseClaims,

  async 'member.updated'(ctx, change) {
    if (!isOffice(change.member.role)) await releaseClaims(ctx, change);
  },

  'customer.erased': forgetCustomer,
};
