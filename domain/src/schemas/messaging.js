import { z } from 'zod';

import { msg } from '../language.js';
import {
  hasStrayField,
  MAX_MESSAGE_LENGTH,
  MAX_TEXTED_LENGTH,
  REACTIONS,
} from '../messaging/messages.js';
import {
  flag,
  id,
  keyOf,
  listQuery,
  mediaPath,
  optional,
  requiredText,
  text,
} from './fields.js';

const MAX_SEQ = 2_000_000_000;
const MAX_GROUP_SIZE = 200;

const NO_TEXT = msg('Write a message');

const position = z.coerce.number().int().min(0).max(MAX_SEQ).optional();
const channel = z.enum(['app', 'sms']).default('app');

export const threadQuery = listQuery({
  kind: z.enum(['team', 'customer']).optional(),
  customerId: id.optional(),
  filter: z.enum(['conversations', 'unread', 'needsReply']).optional(),
});

export const directInput = z.object({ memberId: id });

export const groupInput = z.object({
  name: requiredText(60, msg('Name the group')),
  memberIds: z
    .array(id)
    .min(1, msg('Choose at least one person'))
    .max(MAX_GROUP_SIZE),
});

export const groupChanges = groupInput.partial();

export const readInput = z.object({ seq: z.int().min(0).max(MAX_SEQ) });

export const switchInput = z.object({ on: z.boolean() });

export const typingInput = z.object({ threadId: id });

export const messageQuery = listQuery({
  afterSeq: position,
  beforeSeq: position,
  afterRevision: position,
  pinned: flag.optional(),
});

export const searchQuery = listQuery(
  { q: text(200).optional(), threadId: id.optional() },
  { limit: 30 },
);

/** A post with an id of its sender's making arrives once, however often sent. */
export const post = z.object({
  id: id.optional(),
  photoPath: optional(mediaPath),
});

export const messageInput = post
  .extend({
    kind: z.enum(['text', 'note', 'announcement']).default('text'),
    text: text(MAX_MESSAGE_LENGTH).default(''),
    channel,
    replyToId: optional(id),
  })
  .refine((message) => message.text || message.photoPath, {
    path: ['text'],
    error: NO_TEXT,
  })
  .refine(
    (message) =>
      message.channel !== 'sms' || message.text.length <= MAX_TEXTED_LENGTH,
    { path: ['text'], error: msg('This is too long to send as a text') },
  );

export const messageChanges = z.object({ text: text(MAX_MESSAGE_LENGTH) });

export const reactionInput = switchInput.extend({
  reaction: keyOf(REACTIONS),
});

const addressedText = requiredText(MAX_TEXTED_LENGTH, NO_TEXT).refine(
  (text) => !hasStrayField(text),
  msg('Only the first name can be filled in. Remove the other braces.'),
);

export const bulkMessage = z.object({
  text: addressedText,
  channel,
});

export const savedReplyInput = z.object({
  title: requiredText(60, msg('Enter a name')),
  text: addressedText,
});
