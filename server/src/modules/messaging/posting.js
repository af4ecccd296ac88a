import { searchWords } from '@curbloop/domain/search';

import { conflict, t } from '#platform';

import { audienceOf } from './access.js';
import { Message } from './models.js';
import { presentMessage } from './present-messages.js';

/** Every word follows a space, so that a search can match words' beginnings. */
export const searchTextOf = (text) =>
  text ? ` ${searchWords(text).join(' ')}` : null;

async function publishMessage(ctx, event, thread, message) {
  const presented = await presentMessage(ctx, message);
  const audience =
    message.kind === 'note' ? { roles: thread.roles } : audienceOf(thread);

  await ctx.publish(audience, event, presented);

  return presented;
}

/** Adds a message to a thread that the caller has locked, and presents it. */
export async function postMessage(ctx, thread, fields) {
  const seq = thread.lastSeq + 1;
  const revision = thread.revision + 1;

  const message = await Message.of(ctx).createOnce({
    ...fields,
    threadId: thread.id,
    seq,
    revision,
    searchText: searchTextOf(fields.text),
  });

  if (!message) throw conflict('id_taken', t('Another message has this id'));

  const needsJob = Boolean(message.senderId) && !thread.alertsQueued;

  await thread.update({
    lastSeq: seq,
    previewSeq: seq,
    revision,
    activeAt: message.createdAt,
    ...(needsJob && { alertsQueued: true }),
  });

  if (needsJob) {
    await ctx.enqueue('message-alert', { threadId: thread.id, fromSeq: seq });
  }

  return publishMessage(ctx, 'message.new', thread, message);
}

export const postEvent = (ctx, thread, details) =>
  postMessage(ctx, thread, { kind: 'event', details });

/** Changes a message whose thread the caller has locked, and presents it. */
export async function reviseMessage(ctx, { thread, message }, changes) {
  await thread.update({ revision: thread.revision + 1 });
  await message.update({ ...changes, revision: thread.revision });

  return publishMessage(ctx, 'message.updated', thread, message);
}

export const lastMessageOf = (ctx, thread) =>
  Message.of(ctx).findOne({
    where: { threadId: thread.id, seq: thread.lastSeq },
  });
