import { deliveryStatusOf } from '@curbloop/domain/messaging/messages';

import { Login } from '../accounts/index.js';
import { presentPhoto } from '../media/index.js';
import { Delivery } from '../notifications/index.js';
import { Message } from './models.js';

const EXCERPT_LENGTH = 160;

export function excerptOf(text) {
  const characters = [...text];

  return characters.length > EXCERPT_LENGTH
    ? `${characters.slice(0, EXCERPT_LENGTH).join('')}…`
    : text;
}

/** Enough of a message to show it in a line. */
export const presentBrief = (message, logins) => ({
  id: message.id,
  seq: message.seq,
  kind: message.kind,
  senderId: message.senderId,
  senderName: logins.get(message.senderId)?.name ?? null,
  text: excerptOf(message.text),
  details: message.details,
  deletedAt: message.deletedAt,
  sentAt: message.createdAt,
});

const presentDelivery = ({ channel, status, reason }) => ({
  channel,
  status,
  reason,
});

/** A Map of `{name}` by user id. The caller's own takes no query. */
export async function namesOf(ctx, userIds) {
  const { actor } = ctx;
  const logins = await Login.of(ctx).byIds(
    userIds.filter((id) => id !== actor?.userId),
    { attributes: ['id', 'name'] },
  );

  return actor ? logins.set(actor.userId, actor) : logins;
}

/** The same for everyone who may see them, so one socket event serves all. */
export async function presentMessages(ctx, messages) {
  const quoted = await Message.of(ctx).byIds(
    messages.map(({ replyToId }) => replyToId),
  );
  const logins = await namesOf(
    ctx,
    [...messages, ...quoted.values()].map(({ senderId }) => senderId),
  );
  const allDeliveries = await Delivery.of(ctx).byIds(
    messages.flatMap(({ deliveryIds }) => deliveryIds),
    { attributes: ['id', 'channel', 'status', 'reason'] },
  );

  return messages.map((message) => {
    const quote = quoted.get(message.replyToId);
    const deliveries = message.deliveryIds.flatMap(
      (id) => allDeliveries.get(id) ?? [],
    );

    return {
      ...presentBrief(message, logins),
      companyId: message.companyId,
      threadId: message.threadId,
      revision: message.revision,
      text: message.text,
      photoPath: message.photoPath,
      photo: presentPhoto(ctx, message.photoPath),
      channel: message.channel,
      deliveryStatus: deliveryStatusOf(message, deliveries),
      deliveries: deliveries.map(presentDelivery),
      replyTo: quote ? presentBrief(quote, logins) : null,
      mentionIds: message.mentionIds,
      reactions: message.reactions,
      awaitingIds: message.awaitingIds,
      acknowledgedIds: message.acknowledgedIds,
      pinnedAt: message.pinnedAt,
      editedAt: message.editedAt,
    };
  });
}

export const presentMessage = async (ctx, message) =>
  (await presentMessages(ctx, [message]))[0];
