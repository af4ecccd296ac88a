import { msg } from '@curbloop/domain/language';
import { REPORT_REASONS } from '@curbloop/domain/messaging/reports';
import { isOffice } from '@curbloop/domain/roles';
import { isOpen } from '@curbloop/domain/schedule/jobs';

import { conflict, notFound, t } from '#platform';

import { Customer, recordActivity } from '../customers/index.js';
import { requirePhotos } from '../media/index.js';
import { lockRouteThread, postMessage } from '../messaging/index.js';
import { Route } from '../routing/index.js';
import { lockJob } from '../schedule/index.js';
import { announceReport } from './cards.js';
import { StopReport } from './models.js';

async function aboutStop(ctx, { jobId, reason, bins }) {
  const job = await lockJob(ctx, jobId);
  const { customerId, routeId, sequence, date } = job;
  const { name, streetLine } = await Customer.of(ctx).find(customerId);
  const { label, blocks } = REPORT_REASONS[reason];

  await recordActivity(ctx, [
    {
      customerId,
      jobId,
      text: msg('Reported from the stop: {{reasonLabel}}'),
      values: { reasonLabel: label },
    },
  ]);

  return {
    jobId,
    customerId,
    routeId,
    date,
    stop: { sequence, name, streetLine },
    ...(reason === 'bin_count' && { bins }),
    // One that waited offline may arrive after its stop was dealt with.
    ...(blocks && !isOpen(job) && { status: 'resolved' }),
  };
}

async function aboutRoute(ctx, { routeId }) {
  const { role, memberId } = ctx.actor;
  const route = await Route.of(ctx).find(routeId);
  const isOwn = route.driverId === memberId && route.publishedAt;

  if (!isOwn && !isOffice(role)) throw notFound();

  return { routeId, date: route.date, truckName: route.truckName };
}

/** Files a report, and posts its card where only its driver and the office are. */
export async function fileReport(ctx, input) {
  const { id, reason, note, photoPath } = input;
  const { memberId: driverId, userId, name } = ctx.actor;

  const earlier =
    id && (await StopReport.of(ctx).findOne({ where: { id, driverId } }));

  if (earlier) return earlier;

  const about =
    REPORT_REASONS[reason].about === 'stop' ? aboutStop : aboutRoute;
  const details = { reason, status: 'open', ...(await about(ctx, input)) };

  const report = await StopReport.of(ctx).createOnce({
    ...details,
    id,
    driverId,
  });

  if (!report) throw conflict('id_taken', t('Another message has this id'));

  await requirePhotos(ctx, [photoPath]);
  await postMessage(ctx, await lockRouteThread(ctx, ctx.actor), {
    id: report.id,
    kind: 'report',
    senderId: userId,
    text: note,
    photoPath,
    details: { ...details, driverName: name, steps: [] },
  });
  await announceReport(ctx, report);

  return report;
}
