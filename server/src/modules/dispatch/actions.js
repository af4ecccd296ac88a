import { addressTo } from '@curbloop/domain/messaging/messages';
import { REPORT_STEPS } from '@curbloop/domain/messaging/reports';

import { conflict, fieldError, refused, t } from '#platform';

import {
  changeCustomer,
  loadCustomer,
  lockCustomer,
  recordActivity,
} from '../customers/index.js';
import { lockCustomerThread, sendMessage } from '../messaging/index.js';
import { moveStops, Route, sendStopToEnd } from '../routing/index.js';
import { lockJob, requireOpen, skipJob } from '../schedule/index.js';
import { messageWaiting } from './audience.js';
import { redrawCard } from './cards.js';
import { claimReport } from './claims.js';

async function lockOpenJob(ctx, { jobId }) {
  const job = await lockJob(ctx, jobId);

  requireOpen(job);

  return job;
}

async function correctCustomer(ctx, { customerId }, changes) {
  const customer = await lockCustomer(ctx, customerId);

  await changeCustomer(ctx, customer, changes);
}

/** Each does its work, and may give more for the step that records it. */
const STOP_ACTIONS = {
  async message(ctx, { customerId }, { text, channel }) {
    const { name } = await loadCustomer(ctx, customerId);

    await sendMessage(ctx, await lockCustomerThread(ctx, customerId), {
      kind: 'text',
      text: addressTo(text, name),
      channel,
    });
  },

  async send_to_end(ctx, report) {
    const job = await lockOpenJob(ctx, report);

    if (!job.routeId) {
      throw conflict('unrouted', t('This stop is no longer on a route'));
    }

    await sendStopToEnd(ctx, job);
  },

  async move(ctx, report, { routeId }) {
    const job = await lockOpenJob(ctx, report);
    const { truckName } = await Route.of(ctx).find(routeId);

    if (job.routeId === routeId) {
      throw fieldError('routeId', 'invalid', t('Choose another route'));
    }

    await moveStops(ctx, [job.id], routeId);

    return { truck: truckName };
  },

  async skip(ctx, report, { reason }) {
    await skipJob(ctx, await lockOpenJob(ctx, report), { reason });
  },

  async correct_bins(ctx, report, { bins }) {
    await correctCustomer(ctx, report, { bins });

    return { bins };
  },

  // The code goes on the driver's stop, and never into a message.
  set_gate_code: (ctx, report, { gateCode }) =>
    correctCustomer(ctx, report, { gateCode }),
};

const ROUTE_ACTIONS = {
  async message(ctx, { routeId }, { text, channel }) {
    await messageWaiting(ctx, { routeId, text, channel });

    return { action: 'message_route' };
  },
};

export const markResolved = (ctx, report) =>
  report.update({ status: 'resolved', resolvedAt: ctx.now() });

export const showStep = (ctx, report, step) =>
  redrawCard(ctx, report, ({ steps }) => ({
    steps: [...steps, { ...step, by: ctx.actor?.name ?? null }],
  }));

/**
 * Answers a locked report, claiming it first if nobody has. Every answer but
 * a message settles it.
 */
export async function actOnReport(ctx, report, input) {
  const { action } = input;
  const { customerId, jobId } = report;
  const act = (jobId ? STOP_ACTIONS : ROUTE_ACTIONS)[action];

  if (!act && action !== 'close') {
    throw refused('no_stop', t('This report is not about one stop'));
  }

  await claimReport(ctx, report);

  // First, or a skip's own event would settle the report a second time.
  if (action !== 'message') await markResolved(ctx, report);

  const step = { action, ...(await act?.(ctx, report, input)) };

  await showStep(ctx, report, step);

  // Schedule writes a skip into the history itself, with its reason.
  if (jobId && action !== 'skip') {
    await recordActivity(ctx, [
      { customerId, jobId, text: REPORT_STEPS[action], values: step },
    ]);
  }
}
