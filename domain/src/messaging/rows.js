import { dateIn } from '../dates.js';

const RUN_GAP_MS = 5 * 60_000;

const isBubble = ({ kind }) => kind === 'text' || kind === 'note';

const continues = (previous, message) =>
  isBubble(previous) &&
  previous.kind === message.kind &&
  previous.senderId === message.senderId &&
  new Date(message.sentAt) - new Date(previous.sentAt) < RUN_GAP_MS;

/**
 * Messages as a conversation shows them. A row has its `day` where one starts,
 * `isFirstNew` at the first message that was unread when the thread was opened,
 * and `isInRun` where the same person carries on.
 */
export function rowsOf(messages, { timeZone, userId, readSeq, openedAt }) {
  const days = messages.map(({ sentAt }) => dateIn(new Date(sentAt), timeZone));

  const firstNew = messages.find(
    ({ seq, senderId, sentAt, deletedAt }) =>
      seq > readSeq &&
      senderId &&
      senderId !== userId &&
      !deletedAt &&
      new Date(sentAt) < openedAt,
  );

  return messages.map((message, index) => {
    const startsDay = days[index] !== days[index - 1];
    const isFirstNew = message === firstNew;

    return {
      message,
      day: startsDay ? days[index] : null,
      isFirstNew,
      isInRun:
        !startsDay && !isFirstNew && continues(messages[index - 1], message),
    };
  });
}

/** The others who have read a message. To a customer, the office is one. */
export const readersOf = ({ seq, senderId }, { reads, participantIds }) =>
  [...participantIds, 'office'].filter(
    (id) => id !== senderId && reads[id] >= seq,
  );
