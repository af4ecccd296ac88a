import { OFFICE } from '@curbloop/domain/roles';

import { lockMessage, Message, reviseMessage } from '../messaging/index.js';

export const announceReport = (ctx, { driverId }) =>
  ctx.changed(['stop-reports', 'dashboard'], {
    roles: OFFICE,
    memberIds: [driverId],
  });

/** Brings a report's card up to date. `change` gives more from its details. */
export async function redrawCard(ctx, report, change) {
  const locked = await lockMessage(ctx, report.id);
  const { details } = locked.message;
  const { status, claimedBy } = report;

  await reviseMessage(ctx, locked, {
    details: { ...details, status, claimedBy, ...change(details) },
  });
  await announceReport(ctx, report);
}

export async function presentReports(ctx, reports) {
  const cards = await Message.of(ctx).byIds(reports.map(({ id }) => id));

  return reports.map((report) => {
    const { threadId, seq, text, details } = cards.get(report.id);

    return {
      ...details,
      id: report.id,
      companyId: report.companyId,
      driverId: report.driverId,
      note: text,
      threadId,
      seq,
      createdAt: report.createdAt,
      resolvedAt: report.resolvedAt,
    };
  });
}

export const presentReport = async (ctx, report) =>
  (await presentReports(ctx, [report]))[0];
