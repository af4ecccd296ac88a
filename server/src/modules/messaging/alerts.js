import { ROLE_THREADS, whoToAlert } from '@curbloop/domain/messaging/threads';
import { summarize } from '@curbloop/domain/messaging/words';
import { isOffice } from '@curbloop/domain/roles';
import { Op } from 'sequelize';

import { activeMembers, presentMember } from '../accounts/index.js';
import { alertUsers, withdrawAlerts } from '../notifications/index.js';
import { teamIn } from './access.js';
import { Message, Reader, Thread } from './models.js';
import { excerptOf, namesOf } from './present-messages.js';

export const threadPath = (id) => `/messages?threadId=${id}`;

/** Chatter shares one alert. What is meant for someone isn't replaced by it. */
export const topicsOf = ({ id }) => ({
  message: `thread ${id}`,
  mention: `thread ${id} mention`,
  announcement: `thread ${id} announcement`,
  stop_report: `thread ${id} report`,
});

/** Keeps an alert from landing just after its message is read or deleted. */
export const lockAlerts = (ctx, thread) => ctx.lock(`alerts ${thread.id}`);

function recipientsOf({ message, thread, team, mutedIds }) {
  if (message.kind === 'note') return message.mentionIds;

  if (thread.customerId && !thread.userIds.includes(message.senderId)) {
    return thread.userIds;
  }

  const people = thread.customerId
    ? team.filter(
        ({ role, userId }) => isOffice(role) && !mutedIds.includes(userId),
      )
    : whoToAlert({ message, thread, team, mutedIds });

  return people.map(({ userId }) => userId);
}

function kindFor(userId, message) {
  if (message.kind === 'announcement') return 'announcement';
  if (message.kind === 'report') return 'stop_report';

  return message.mentionIds.includes(userId) ? 'mention' : 'message';
}

function titleOf(kind, thread, name, t) {
  if (kind === 'announcement') return t('Announcement from {{name}}', { name });
  if (kind === 'stop_report') return t('Report from {{name}}', { name });
  if (kind === 'mention') return t('{{name}} mentioned you', { name });
  if (!thread.name) return name;

  const group = thread.type in ROLE_THREADS ? t(thread.name) : thread.name;

  return t('{{name}} in {{group}}', { name, group });
}

/** Gives a function that says whose bell a message should ring. */
async function loadRecipients(ctx, thread) {
  const team = (await activeMembers(ctx)).map(presentMember);
  const readers = await Reader.of(ctx).findAll({
    where: { threadId: thread.id },
  });

  const idsWhere = (test) => readers.filter(test).map(({ userId }) => userId);
  const mutedIds = idsWhere(({ muted }) => muted);

  return (message) => {
    const seenIds = idsWhere(({ readSeq }) => readSeq >= message.seq);

    return recipientsOf({ message, thread, team, mutedIds }).filter(
      (id) => id !== message.senderId && !seenIds.includes(id),
    );
  };
}

/** Of messages given newest first, each person gets the latest of this kind. */
function alertsOfKind(kind, messages, recipientsFor) {
  const alerted = new Set();

  return messages.flatMap((message) => {
    const userIds = recipientsFor(message).filter(
      (id) => !alerted.has(id) && kindFor(id, message) === kind,
    );

    userIds.forEach((id) => alerted.add(id));

    return userIds.length > 0 ? { kind, message, userIds } : [];
  });
}

async function sendAlerts(ctx, thread, messages) {
  const topics = topicsOf(thread);
  const recipientsFor = await loadRecipients(ctx, thread);
  const alerts = Object.keys(topics).flatMap((kind) =>
    alertsOfKind(kind, messages, recipientsFor),
  );
  const senders = await namesOf(
    ctx,
    alerts.map(({ message }) => message.senderId),
  );

  for (const { kind, message, userIds } of alerts) {
    const { name } = senders.get(message.senderId);

    await alertUsers(
      ctx,
      { userIds },
      {
        kind,
        topic: topics[kind],
        key: message.id,
        path: threadPath(thread.id),
        title: ({ t }) => titleOf(kind, thread, name, t),
        body: (reader) => excerptOf(summarize(message, reader)),
      },
    );
  }
}

/**
 * A job, so that sending doesn't wait for the bell. It serves every message
 * that came before it began, and the next message queues another.
 */
export async function alertAboutMessages(ctx, { threadId, fromSeq }) {
  const [thread] = await Thread.of(ctx).update(
    { alertsQueued: false },
    { where: { id: threadId } },
  );

  if (!thread) return;

  await ctx.transaction(async () => {
    await lockAlerts(ctx, thread);

    const messages = await Message.of(ctx).findAll({
      where: {
        threadId,
        seq: { [Op.between]: [fromSeq, thread.lastSeq] },
        senderId: { [Op.ne]: null },
        deletedAt: null,
      },
      order: [['seq', 'DESC']],
    });

    await sendAlerts(ctx, thread, messages);
  });
}

/** Takes back the alerts about these messages, which are being deleted. */
export async function withdrawMessageAlerts(ctx, thread, messageIds) {
  const team = await teamIn(ctx, thread);

  await lockAlerts(ctx, thread);
  await withdrawAlerts(
    ctx,
    [...thread.userIds, ...team.map(({ userId }) => userId)],
    messageIds,
  );
}
