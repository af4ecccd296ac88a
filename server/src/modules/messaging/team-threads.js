import { ROLE_THREADS } from '@curbloop/domain/messaging/threads';
import { OFFICE, TEAM } from '@curbloop/domain/roles';

import { notFound, refused, t } from '#platform';

import { activeMembers } from '../accounts/index.js';
import { excuseLeavers } from './announcements.js';
import { Thread } from './models.js';
import { advanceMarks } from './reading.js';

export const newTeamThread = (ctx, fields) => ({
  kind: 'team',
  activeAt: ctx.now(),
  ...fields,
});

/** Locks the one thread with this key, making it first if need be. */
async function lockKeyed(ctx, fields) {
  await Thread.of(ctx).createOnce(newTeamThread(ctx, fields));

  return Thread.of(ctx).findOne({ where: { key: fields.key }, lock: true });
}

export const openRoleThreads = (ctx) =>
  Thread.of(ctx).createMany(
    Object.entries(ROLE_THREADS).map(([type, { name, roles }]) =>
      newTeamThread(ctx, { type, key: type, name, roles }),
    ),
  );

/** Where one driver and the office talk, and that driver's reports arrive. */
export const lockRouteThread = (ctx, { userId }) =>
  lockKeyed(ctx, {
    type: 'route',
    key: `route ${userId}`,
    roles: OFFICE,
    userIds: [userId],
  });

export async function openDirectThread(ctx, memberId) {
  const [other] = await activeMembers(ctx, { id: memberId });

  if (!other) throw notFound();

  if (other.id === ctx.actor.memberId) {
    throw refused('own_thread', t('Choose someone else on the team'));
  }

  const userIds = [ctx.actor.userId, other.userId].sort();

  return lockKeyed(ctx, { type: 'direct', key: `direct ${userIds}`, userIds });
}

/** Someone new to a thread can read its past, but none of it is unread. */
export async function followRole(ctx, { member, previousRole }) {
  const { role, userId } = member;

  const threads = await Thread.of(ctx).findAll({
    where: { key: Object.keys(ROLE_THREADS) },
  });
  const joined = threads.filter(
    ({ roles }) => roles.includes(role) && !roles.includes(previousRole),
  );

  for (const thread of joined) await advanceMarks(ctx, thread, [userId]);

  if (role === 'driver') await lockRouteThread(ctx, member);

  await followTeam(ctx, { member });
}

export async function followTeam(ctx, { member }) {
  await excuseLeavers(ctx, [member.userId]);
  await ctx.changed(['threads', 'members'], { roles: TEAM });
}
