import {
  withAcknowledgement,
  withReaction,
} from '@curbloop/domain/messaging/messages';

const CHANGES = {
  edit: ({ body, createdAt }) => ({ text: body.text, editedAt: createdAt }),
  delete: ({ createdAt }) => ({ deletedAt: createdAt }),
  pin: ({ body, createdAt }) => ({ pinnedAt: body.on ? createdAt : null }),
  react: ({ body }, { reactions }, userId) => ({
    reactions: withReaction(reactions, { ...body, userId }),
  }),
  acknowledge: (_item, message, userId) => withAcknowledgement(message, userId),
};

const asMessage = (item, me) => ({
  ...item.body,
  senderId: me.userId,
  senderName: me.name,
  sentAt: item.createdAt,
  replyTo: item.replyTo,
  reactions: {},
  mentionIds: [],
  awaitingIds: [],
  acknowledgedIds: [],
  deliveries: [],
  unsent: item,
});

/** Lays the outbox over messages. One that has yet to arrive has `unsent`. */
export function withUnsent(messages, items, me) {
  const changes = items.filter(
    ({ kind, status }) => kind !== 'send' && status !== 'refused',
  );
  const sends = items.filter(
    ({ kind, body }) =>
      kind === 'send' && !messages.some(({ id }) => id === body.id),
  );

  // One that is sent again without its photo is briefly in the outbox twice.
  const sendsById = new Map(sends.map((item) => [item.body.id, item]));

  const applyTo = (message, item) =>
    item.messageId === message.id
      ? { ...message, ...CHANGES[item.kind](item, message, me.userId) }
      : message;

  return [
    ...messages.map((message) => changes.reduce(applyTo, message)),
    ...[...sendsById.values()].map((item) => asMessage(item, me)),
  ];
}
