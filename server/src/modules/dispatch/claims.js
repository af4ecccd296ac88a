import { conflict, forbidden, t } from '#platform';

import { Member } from '../accounts/index.js';
import { redrawCard } from './cards.js';

function refuseIfResolved(report) {
  if (report.status === 'resolved') {
    throw conflict('resolved', t('This report has already been handled'));
  }
}

/** Takes a locked report, so that of two people claiming it, one wins. */
export async function claimReport(ctx, report) {
  const { memberId, name } = ctx.actor;

  refuseIfResolved(report);

  if (report.claimedBy === memberId) return;

  if (report.claimedBy) {
    const winner = await Member.of(ctx).find(report.claimedBy);

    throw conflict(
      'claimed',
      t('{{name}} is already on this report', { name: winner.name }),
    );
  }

  await report.update({ status: 'claimed', claimedBy: memberId });
  await redrawCard(ctx, report, () => ({ claimedByName: name }));
}

export async function reopenReport(ctx, report) {
  await report.update({ status: 'open', claimedBy: null });
  await redrawCard(ctx, report, () => ({ claimedByName: null }));
}

export async function releaseReport(ctx, report) {
  const { memberId, role } = ctx.actor;

  refuseIfResolved(report);

  if (report.claimedBy !== memberId && role !== 'owner') {
    throw forbidden(
      t('Only the owner, or whoever claimed a report, can release it'),
    );
  }

  await reopenReport(ctx, report);
}
