import { REPORT_REASONS } from '@curbloop/domain/messaging/reports';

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

/** What held up a stop needs no answer once the stop has been dealt with. */
async function settleBlockers(ctx, action, changes) {
  const reports = await lockReports(ctx, {
    ...UNRESOLVED,
    reason: BLOCKING,
    jobId: changes.map(({ job }) => job.id),
  });

  for (const report of reports) {
    await markResolved(ctx, report);
    await showStep(ctx, report, { action });
  }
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
  'job.skipped': (ctx, change) => settleBlockers(ctx, 'skip', [change]),
  'jobs.moved': (ctx, { moves }) => settleBlockers(ctx, 'leave_day', moves),
  'jobs.cancelled': (ctx, { cancellations }) =>
    settleBlockers(ctx, 'leave_day', cancellations),

  async 'member.removed'(ctx, { member }) {
    const held = await lockReports(ctx, {
      ...UNRESOLVED,
      claimedBy: member.id,
    });

    for (const report of held) await reopenReport(ctx, report);
  },

  'customer.erased': forgetCustomer,
};
