import { LONGEST_SHIFT_MS } from '@curbloop/domain/fieldwork/shifts';
import { TEAM } from '@curbloop/domain/roles';
import { Op } from 'sequelize';

import { setShiftStart } from '../accounts/index.js';
import { notInFuture } from '../schedule/index.js';
import { Shift } from './models.js';

const NO_POSITION = { lat: null, lng: null, heading: null, seenAt: null };

export const announceShifts = (ctx) =>
  ctx.changed(['shifts', 'members'], { roles: TEAM });

/** The open shift, or else the one that ended last, or null. */
export const latestShift = (ctx, driverId) =>
  Shift.of(ctx).findOne({
    where: { driverId },
    order: [['endedAt', 'DESC NULLS FIRST']],
  });

/** Someone who is on shift already carries on with that one. */
export async function startShift(ctx, driverId, { at, locationOff }) {
  const shift = await Shift.of(ctx).createOnce({
    driverId,
    startedAt: notInFuture(ctx, at),
    locationOff,
  });

  if (!shift) return;

  await setShiftStart(ctx, driverId, shift.startedAt);
  await announceShifts(ctx);
}

/** An end that waited on a phone leaves alone a shift that began after it. */
export async function endShift(ctx, driverId, at) {
  const endedAt = notInFuture(ctx, at);

  const [shift] = await Shift.of(ctx).update(
    { endedAt, ...NO_POSITION },
    { where: { driverId, endedAt: null, startedAt: { [Op.lte]: endedAt } } },
  );

  if (!shift) return;

  await setShiftStart(ctx, driverId, null);
  await announceShifts(ctx);
}

export async function endForgottenShifts(ctx) {
  const startedBy = new Date(ctx.now() - LONGEST_SHIFT_MS);
  const forgotten = await Shift.of(ctx).findAll({
    where: { endedAt: null, startedAt: { [Op.lte]: startedBy } },
  });

  for (const { driverId, startedAt } of forgotten) {
    const at = new Date(startedAt.getTime() + LONGEST_SHIFT_MS);

    await ctx.transaction(() => endShift(ctx, driverId, at));
  }
}
