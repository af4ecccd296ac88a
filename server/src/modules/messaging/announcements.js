import { withAcknowledgement } from '@curbloop/domain/messaging/messages';
import { summarize } from '@curbloop/domain/messaging/words';
import { literal, Op } from 'sequelize';

import { conflict, t } from '#platform';

import { alertUsers, markNoticesRead } from '../notifications/index.js';
import { lockMessage, teamIn } from './access.js';
import { threadPath, topicsOf } from './alerts.js';
import { Message } from './models.js';
import { reviseMessage } from './posting.js';
import { excerptOf, presentMessage } from './present-messages.js';

/** The `where` for announcements that wait for any of these people. */
export const awaiting = (userIds) => ({
  [Op.and]: [literal(`awaiting_ids <> '{}'`)],
  awaitingIds: { [Op.overlap]: userIds },
});

export async function acknowledge(ctx, { thread, message }) {
  const { userId } = ctx.actor;

  if (!message.awaitingIds.includes(userId)) {
    return presentMessage(ctx, message);
  }

  const acknowledged = await reviseMessage(
    ctx,
    { thread, message },
    withAcknowledgement(message, userId),
  );

  await markNoticesRead(ctx, userId, { topic: topicsOf(thread).announcement });

  return acknowledged;
}

export async function remind(ctx, { thread, message }) {
  if (message.awaitingIds.length === 0) {
    throw conflict('nobody_waiting', t('Nobody is left to remind'));
  }

  await alertUsers(
    ctx,
    { userIds: message.awaitingIds },
    {
      kind: 'announcement',
      topic: topicsOf(thread).announcement,
      path: threadPath(thread.id),
      title: (reader) => reader.t('Reminder: please acknowledge this'),
      body: (reader) => excerptOf(summarize(message, reader)),
    },
  );

  return reviseMessage(
    ctx,
    { thread, message },
    { details: { remindedAt: ctx.now() } },
  );
}

/** Stops waiting for those of these people who have left a thread. */
export async function excuseLeavers(ctx, userIds) {
  const waiting = await Message.of(ctx).findAll({ where: awaiting(userIds) });

  for (const { id } of waiting) {
    const locked = await lockMessage(ctx, id);
    const team = await teamIn(ctx, locked.thread);
    const awaitingIds = locked.message.awaitingIds.filter((userId) =>
      team.some((member) => member.userId === userId),
    );

    await reviseMessage(ctx, locked, { awaitingIds });
  }
}
