import { OFFICE } from '@curbloop/domain/roles';
import { Op } from 'sequelize';

import { conflict, t } from '#platform';

import { notInFuture } from '../schedule/index.js';
import { Shift } from './models.js';
import { presentPosition } from './presenters.js';
import { announceShifts, latestShift } from './shifts.js';

/** Changes the open shift, unless its truck has been seen since that time. */
async function updateUnlessSeenSince(ctx, driverId, at, changes) {
  const seenAt = { [Op.or]: [{ [Op.is]: null }, { [Op.lte]: at }] };

  const [shift] = await Shift.of(ctx).update(changes, {
    where: { driverId, endedAt: null, seenAt },
  });

  return shift;
}

/** Gives the driver's latest position, which a late arrival doesn't replace. */
export async function recordPosition(ctx, driverId, { lat, lng, heading, at }) {
  const seenAt = notInFuture(ctx, at);
  const changes = { lat, lng, heading, seenAt, locationOff: false };

  const moved = await updateUnlessSeenSince(ctx, driverId, seenAt, changes);
  const shift = moved ?? (await latestShift(ctx, driverId));
  const position = shift && presentPosition(shift);

  if (!position) {
    throw conflict('off_shift', t('Start your shift to share your location'), {
      endedAt: shift?.endedAt,
    });
  }

  if (moved) await ctx.publish({ roles: OFFICE }, 'position.update', position);

  return position;
}

export async function markLocationOff(ctx, driverId, at) {
  const shift = await updateUnlessSeenSince(
    ctx,
    driverId,
    notInFuture(ctx, at),
    { locationOff: true },
  );

  if (shift) await announceShifts(ctx);
}
