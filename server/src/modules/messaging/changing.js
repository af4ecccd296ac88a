import {
  canDelete,
  canEdit,
  withReaction,
} from '@curbloop/domain/messaging/messages';

import { conflict, fieldError, forbidden, t } from '#platform';

import { releasePhoto } from '../media/index.js';
import { withdrawMessageAlerts } from './alerts.js';
import { Message } from './models.js';
import { reviseMessage, searchTextOf } from './posting.js';
import { mentionsOf } from './sending.js';

function refuseIfDeleted({ message }) {
  if (message.deletedAt) {
    throw conflict('deleted', t('This message was deleted'));
  }
}

/** Replies carry a quote. Apps see the skipped revision, and fetch them anew. */
async function reviseQuotes(ctx, { thread, message }) {
  const revision = thread.revision + 1;
  const replies = await Message.of(ctx).update(
    { revision },
    { where: { replyToId: message.id } },
  );

  if (replies.length > 0) await thread.update({ revision });
}

export async function editMessage(ctx, locked, text) {
  const { thread, message } = locked;

  refuseIfDeleted(locked);

  if (!canEdit(message, ctx.actor)) {
    throw forbidden(t("You can't edit this message"));
  }

  if (!text && !message.photoPath) {
    throw fieldError('text', 'invalid', t('Write a message'));
  }

  await reviseQuotes(ctx, locked);

  return reviseMessage(ctx, locked, {
    text,
    searchText: searchTextOf(text),
    mentionIds: await mentionsOf(ctx, thread, { kind: message.kind, text }),
    editedAt: ctx.now(),
  });
}

/** Leaves a marker in its place, and nothing of what it said. */
export async function deleteMessage(ctx, locked) {
  const { thread, message } = locked;
  const { photoPath } = message;

  refuseIfDeleted(locked);

  if (!canDelete(message, ctx.actor, thread)) {
    throw forbidden(t("You can't delete this message"));
  }

  await reviseQuotes(ctx, locked);

  const marker = await reviseMessage(ctx, locked, {
    text: '',
    searchText: null,
    photoPath: null,
    replyToId: null,
    mentionIds: [],
    reactions: {},
    awaitingIds: [],
    pinnedAt: null,
    deletedAt: ctx.now(),
  });

  await withdrawMessageAlerts(ctx, thread, [message.id]);

  if (photoPath) await releasePhoto(ctx, photoPath);

  return marker;
}

export function react(ctx, locked, choice) {
  refuseIfDeleted(locked);

  return reviseMessage(ctx, locked, {
    reactions: withReaction(locked.message.reactions, {
      ...choice,
      userId: ctx.actor.userId,
    }),
  });
}

export function setPinned(ctx, locked, on) {
  refuseIfDeleted(locked);

  return reviseMessage(ctx, locked, { pinnedAt: on ? ctx.now() : null });
}
