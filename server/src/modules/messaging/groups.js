import { canManageGroup } from '@curbloop/domain/messaging/threads';

import { conflict, forbidden, notFound, t } from '#platform';

import { activeMembers } from '../accounts/index.js';
import { teamIn } from './access.js';
import { excuseLeavers } from './announcements.js';
import { Thread } from './models.js';
import { postEvent } from './posting.js';
import { advanceMarks } from './reading.js';
import { newTeamThread } from './team-threads.js';

const userIdsOf = (members) => members.map(({ userId }) => userId);

const missingFrom = (members, others) =>
  others.filter(({ id }) => !members.some((member) => member.id === id));

const record = (ctx, thread, event, details) =>
  postEvent(ctx, thread, { event, by: ctx.actor.name, ...details });

const recordPeople = (ctx, thread, event, members) =>
  record(ctx, thread, event, {
    names: members.map(({ name }) => name).join(', '),
  });

/** The chosen members, and the caller. */
async function loadMembers(ctx, memberIds) {
  const id = [...new Set([ctx.actor.memberId, ...memberIds])];
  const members = await activeMembers(ctx, { id });

  if (members.length < id.length) throw notFound();

  return members;
}

function requireGroup(thread) {
  if (thread.type !== 'group') {
    throw conflict('not_a_group', t('Only a group can be changed or left'));
  }
}

async function takeOut(ctx, thread, userIds) {
  await thread.update({
    userIds: thread.userIds.filter((id) => !userIds.includes(id)),
  });
  await excuseLeavers(ctx, userIds);
  await ctx.changed(['threads', 'announcements'], { userIds });
}

async function setMembers(ctx, thread, memberIds) {
  const before = await teamIn(ctx, thread);
  const after = await loadMembers(ctx, memberIds);
  const removed = missingFrom(after, before);
  const added = missingFrom(before, after);

  if (removed.length > 0) {
    await takeOut(ctx, thread, userIdsOf(removed));
    await recordPeople(ctx, thread, 'people_removed', removed);
  }

  if (added.length > 0) {
    await thread.update({ userIds: userIdsOf(after) });
    await advanceMarks(ctx, thread, userIdsOf(added));
    await recordPeople(ctx, thread, 'people_added', added);
  }
}

export async function createGroup(ctx, { name, memberIds }) {
  const thread = await Thread.of(ctx).create(
    newTeamThread(ctx, {
      type: 'group',
      name,
      userIds: userIdsOf(await loadMembers(ctx, memberIds)),
      creatorId: ctx.actor.userId,
    }),
  );

  await record(ctx, thread, 'group_started');

  return thread;
}

export async function changeGroup(ctx, thread, { name, memberIds }) {
  requireGroup(thread);

  if (!canManageGroup(thread, ctx.actor)) {
    throw forbidden(
      t('Only the office, or whoever started the group, can change it'),
    );
  }

  if (memberIds) await setMembers(ctx, thread, memberIds);

  if (name && name !== thread.name) {
    await thread.update({ name });
    await record(ctx, thread, 'group_renamed', { name });
  }
}

export async function leaveGroup(ctx, thread) {
  requireGroup(thread);

  await takeOut(ctx, thread, [ctx.actor.userId]);
  await record(ctx, thread, 'person_left');
}
