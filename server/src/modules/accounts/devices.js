import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';

import { digest, randomToken, unauthorized } from '#platform';

import { access } from './access.js';
import { Device, Login, Member } from './models.js';

export const DEVICE_IDLE_DAYS = 90;

// Two tabs of one browser may refresh at the same moment.
const OVERLAP_SECONDS = 20;

const idleLimit = (ctx) => subDays(ctx.now(), DEVICE_IDLE_DAYS);

async function presentSignIn(ctx, login, device, refreshToken) {
  const member = await Member.of(ctx).findOne({ where: { userId: login.id } });
  const claims = {
    companyId: ctx.company.id,
    deviceId: device.id,
    generation: device.generation,
  };

  return {
    accessToken: await ctx.signer.sign('access', claims, '15m'),
    refreshToken,
    role: login.role,
    companyId: ctx.company.id,
    userId: login.id,
    ...(member ? { memberId: member.id } : { customerId: login.customerId }),
  };
}

/** Signs in a login that has been proved, on the device that made `req`. */
export async function openSignIn(anyCtx, login, req) {
  const ctx = await access.enter(anyCtx, login.companyId);
  const refreshToken = randomToken();

  await Device.of(ctx).destroy({
    where: { userId: login.id, lastSeenAt: { [Op.lt]: idleLimit(ctx) } },
  });

  const device = await Device.of(ctx).create({
    userId: login.id,
    userAgent: (req.get('User-Agent') ?? '').slice(0, 400),
    tokenHash: digest(refreshToken),
    lastSeenAt: ctx.now(),
  });

  return presentSignIn(ctx, login, device, refreshToken);
}

function findDevice(ctx, refreshToken = '') {
  const hash = digest(refreshToken);

  return Device.acrossCompanies(ctx).findOne({
    where: { [Op.or]: [{ tokenHash: hash }, { previousHash: hash }] },
    lock: true,
  });
}

/** A replaced token works until its successor is known to have arrived. */
const mayRepeat = (ctx, device) =>
  device.usedGeneration < device.generation ||
  ctx.now() < addSeconds(device.lastSeenAt, OVERLAP_SECONDS);

/**
 * Swaps a refresh token for the next one. The next is derived from it, so a
 * repeat after a lost answer gets the same token and signs no one out.
 */
export async function refreshSignIn(rootCtx, refreshToken) {
  const device = await findDevice(rootCtx, refreshToken);

  if (!device || device.lastSeenAt < idleLimit(rootCtx)) {
    throw unauthorized();
  }

  const ctx = await access.enter(rootCtx, device.companyId);
  const nextToken = ctx.signer.mac('refresh', refreshToken);

  if (device.tokenHash === digest(refreshToken)) {
    await device.update({
      previousHash: device.tokenHash,
      tokenHash: digest(nextToken),
      generation: device.generation + 1,
      lastSeenAt: ctx.now(),
    });
  } else if (!mayRepeat(ctx, device)) {
    throw unauthorized();
  }

  const login = await Login.of(ctx).find(device.userId);

  return presentSignIn(ctx, login, device, nextToken);
}

/** Ends the matching devices' access, and closes their sockets. */
export async function signOutDevices(ctx, where) {
  const devices = await Device.of(ctx).findAll({ where });
  const ids = devices.map((device) => device.id);

  if (ids.length > 0) {
    await Device.of(ctx).destroy({ where: { id: ids } });
    await ctx.disconnect(ids);
  }

  return ids.length;
}

export async function signOut(rootCtx, refreshToken) {
  const device = await findDevice(rootCtx, refreshToken);

  if (!device) return;

  const ctx = await access.enter(rootCtx, device.companyId);

  await signOutDevices(ctx, { id: device.id });
}
