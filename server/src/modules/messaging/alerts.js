import { ROLE_THREADS, whoToAlert } from '@curbloop/domain/messaging/threads';
import { summarize } from '@curbloop/domain/messaging/words';
import { isOffice } from '@curbloop/domain/roles';

import { activeMembers, Login, presentMember } from '../accounts/index.js';
import { alertUsers } from '../notifications/index.js';
import { Message, Reader, Thread } from './models.js';
import { excerptOf } from './present-messages.js';

export const pathOf = (thread) => `/messages?threadId=${thread.id}`;

/** Chatter shares one alert. What is meant for someone isn't replaced by it. */
export const topicsOf = ({ id }) => ({
  message: `thread ${id}`,
  mention: `thread ${id} mention`,
  announcement: `thread ${id} announcement`,
  stop_report: `thread ${id} report`,
});

/** Keeps an alert from landing just after its message has been read. */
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

async function sendAlerts(ctx, thread, message) {
  const sender = await Login.of(ctx).find(message.senderId);
  const team = (await activeMembers(ctx)).map(presentMember);
  const readers = await Reader.of(ctx).findAll({
    where: { threadId: thread.id },
  });

  const idsWhere = (test) => readers.filter(test).map(({ userId }) => userId);
  const mutedIds = idsWhere(({ muted }) => muted);
  const seenIds = idsWhere(({ readSeq }) => readSeq >= message.seq);

  const recipients = recipientsOf({ message, thread, team, mutedIds }).filter(
    (id) => id !== sender.id && !seenIds.includes(id),
  );

  for (const [kind, topic] of Object.entries(topicsOf(thread))) {
    const userIds = recipients.filter((id) => kindFor(id, message) === kind);

    if (userIds.length === 0) continue;

    await alertUsers(
      ctx,
      { userIds },
      {
        kind,
        topic,
        key: message.id,
        path: pathOf(thread),
        title: ({ t }) => titleOf(kind, thread, sender.name, t),
        body: (reader) => excerptOf(summarize(message, reader)),
      },
    );
  }
}

/** A job, so that sending a message doesn't wait for the bell. */
export const alertAboutMessage = (ctx, { id }) =>
  ctx.transaction(async () => {
    const message = await Message.of(ctx).findOne({
      where: { id, deletedAt: null },
      lock: true,
    });

    if (!message) return;

    const thread = await Thread.of(ctx).find(message.threadId);

    await lockAlerts(ctx, thread);
    await sendAlerts(ctx, thread, message);
  });
