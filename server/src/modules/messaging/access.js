import { belongsTo } from '@curbloop/domain/messaging/threads';
import { isOffice } from '@curbloop/domain/roles';
import { Op } from 'sequelize';

import { notFound } from '#platform';

import { activeMembers } from '../accounts/index.js';
import { Message, Thread } from './models.js';

/** The `where` for the threads that the caller is in. */
export const myThreads = ({ actor: { role, userId, customerId } }) =>
  customerId
    ? { customerId }
    : {
        ...(!isOffice(role) && { kind: 'team' }),
        [Op.or]: [
          { roles: { [Op.contains]: [role] } },
          { userIds: { [Op.contains]: [userId] } },
        ],
      };

/** The `where` that keeps internal notes from a customer. */
export const visibleMessages = ({ actor }) =>
  actor.customerId ? { kind: { [Op.ne]: 'note' } } : {};

/** A 404 for anyone outside the thread, the owner included. */
export async function loadThread(ctx, id, options) {
  const thread = await Thread.of(ctx).find(id, options);

  if (!belongsTo(thread, ctx.actor)) throw notFound();

  return thread;
}

/** A message as it is once its thread is locked, whoever is asking. */
export async function lockMessage(ctx, id) {
  const message = await Message.of(ctx).find(id);
  const thread = await Thread.of(ctx).find(message.threadId, { lock: true });

  return { thread, message: await message.reload() };
}

/** A message that the caller may see, with its thread. */
export async function loadMessage(ctx, id, { lock } = {}) {
  const message = await Message.of(ctx).findOne({
    where: { id, ...visibleMessages(ctx) },
  });

  if (!message) throw notFound();

  const thread = await loadThread(ctx, message.threadId, { lock });

  return { thread, message: lock ? await message.reload() : message };
}

export const audienceOf = ({ roles, userIds }) => ({ roles, userIds });

export const teamIn = async (ctx, thread) =>
  (await activeMembers(ctx)).filter((member) => belongsTo(thread, member));
