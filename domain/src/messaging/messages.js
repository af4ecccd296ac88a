import { msg } from '../language.js';
import { greetingName } from '../names.js';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_TEXTED_LENGTH = 1000;

export const REACTIONS = {
  like: msg('Thumbs up'),
  done: msg('Done'),
  love: msg('Love it'),
  laugh: msg('Funny'),
  looking: msg('Looking into it'),
  question: msg('Question'),
};

/** Reactions are lists of user ids by name. Setting one twice is harmless. */
export function withReaction(reactions, { reaction, userId, on }) {
  const { [reaction]: before = [], ...rest } = reactions;
  const others = before.filter((id) => id !== userId);
  const after = on ? [...others, userId] : others;

  return after.length > 0 ? { ...rest, [reaction]: after } : rest;
}

export function withAcknowledgement({ awaitingIds, acknowledgedIds }, userId) {
  if (!awaitingIds.includes(userId)) return { awaitingIds, acknowledgedIds };

  return {
    awaitingIds: awaitingIds.filter((id) => id !== userId),
    acknowledgedIds: [...acknowledgedIds, userId],
  };
}

/** A text is already on someone's phone, so its record stays as it went. */
const isChangeable = ({ kind, channel, deletedAt }) =>
  ['text', 'note', 'announcement'].includes(kind) &&
  channel === 'app' &&
  !deletedAt;

/** Nobody is held to have acknowledged words that they did not see. */
export const canEdit = (message, { userId }) =>
  isChangeable(message) &&
  message.senderId === userId &&
  message.kind !== 'announcement';

/** The owner may also take down what others wrote to the team. */
export const canDelete = (message, { userId, role }, thread) =>
  isChangeable(message) &&
  (message.senderId === userId ||
    (role === 'owner' && thread.kind === 'team' && thread.type !== 'direct'));

/** `queued`, `sent` or `failed`, from a message's emails and texts. */
export function deliveryStatusOf({ channel }, deliveries) {
  const has = (status) => deliveries.some((each) => each.status === status);

  if (has('failed') || (channel === 'sms' && has('skipped'))) return 'failed';

  return has('queued') ? 'queued' : 'sent';
}

export const NAME_FIELD = '{{firstName}}';

/** Fills in the one field that saved replies and bulk messages have. */
export const addressTo = (text, name) =>
  text.replace(/\{\{?\s*first[ _]?name\s*\}\}?/gi, () => greetingName(name));

/** A field that nothing fills in would reach customers with its braces. */
export const hasStrayField = (text) => /\{\{|\}\}/.test(addressTo(text, ''));
