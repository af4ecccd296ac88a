import { OFFICE, SIGNED_IN, TEAM } from '@curbloop/domain/roles';
import { listQuery } from '@curbloop/domain/schemas/fields';
import {
  messageChanges,
  messageInput,
  messageQuery,
  reactionInput,
  searchQuery,
  switchInput,
} from '@curbloop/domain/schemas/messaging';

import { route } from '#platform';

import { loadMessage, loadThread } from '../access.js';
import { acknowledge, awaiting, remind } from '../announcements.js';
import { deleteMessage, editMessage, react, setPinned } from '../changing.js';
import { listMessages, searchMessages } from '../history.js';
import { Message } from '../models.js';
import { presentMessage, presentMessages } from '../present-messages.js';
import { sendMessage } from '../sending.js';
import { retryMessage } from '../texting.js';

/** Anyone can enroll, and each message of theirs alerts the whole office. */
const CUSTOMER_MESSAGES = {
  name: 'customer-messages',
  points: 60,
  seconds: 60,
};

const onMessage =
  (act) =>
  async (ctx, { params, body }) =>
    act(ctx, await loadMessage(ctx, params.id, { lock: true }), body);

export const messageRoutes = [
  route('GET /companies/:companyId/threads/:id/messages', {
    summary: 'List messages: newest first, or oldest first after a point',
    roles: SIGNED_IN,
    query: messageQuery,

    async handle(ctx, { params, query }) {
      return listMessages(ctx, await loadThread(ctx, params.id), query);
    },
  }),

  route('POST /companies/:companyId/threads/:id/messages', {
    summary: 'Send a message, an announcement or an internal note',
    roles: SIGNED_IN,
    body: messageInput,
    status: 201,
    knowsRepeats: ({ body }) => Boolean(body.id),

    async handle(ctx, { params, body }) {
      const { customerId } = ctx.actor;

      if (customerId) await ctx.limit(CUSTOMER_MESSAGES, customerId);

      const thread = await loadThread(ctx, params.id, { lock: true });

      return sendMessage(ctx, thread, body);
    },
  }),

  route('GET /companies/:companyId/messages', {
    summary: 'Search the messages in your threads',
    roles: SIGNED_IN,
    query: searchQuery,
    handle: (ctx, { query }) => searchMessages(ctx, query),
  }),

  route('GET /companies/:companyId/messages/:id', {
    summary: 'Read a message',
    roles: SIGNED_IN,

    async handle(ctx, { params }) {
      return presentMessage(ctx, (await loadMessage(ctx, params.id)).message);
    },
  }),

  route('PATCH /companies/:companyId/messages/:id', {
    summary: 'Edit your message',
    roles: SIGNED_IN,
    body: messageChanges,
    handle: onMessage((ctx, locked, { text }) =>
      editMessage(ctx, locked, text),
    ),
  }),

  route('DELETE /companies/:companyId/messages/:id', {
    summary: 'Delete a message, leaving a marker',
    roles: SIGNED_IN,
    handle: onMessage(deleteMessage),
  }),

  route('PUT /companies/:companyId/messages/:id/reaction', {
    summary: 'Add or take back a reaction',
    roles: SIGNED_IN,
    body: reactionInput,
    handle: onMessage(react),
  }),

  route('PUT /companies/:companyId/messages/:id/pin', {
    summary: 'Pin or unpin a message',
    roles: TEAM,
    body: switchInput,
    handle: onMessage((ctx, locked, { on }) => setPinned(ctx, locked, on)),
  }),

  route('POST /companies/:companyId/messages/:id/retry', {
    summary: "Try a message's failed text or email again",
    roles: OFFICE,
    handle: onMessage(retryMessage),
  }),

  route('GET /companies/:companyId/announcements', {
    summary: 'List the announcements that you have yet to acknowledge',
    roles: TEAM,
    query: listQuery(),

    async handle(ctx, { query }) {
      const page = await Message.of(ctx).page({
        ...query,
        where: awaiting([ctx.actor.userId]),
        by: ['createdAt'],
      });

      return { ...page, items: await presentMessages(ctx, page.items) };
    },
  }),

  route('POST /companies/:companyId/messages/:id/acknowledge', {
    summary: 'Acknowledge an announcement',
    roles: TEAM,
    handle: onMessage(acknowledge),
  }),

  route('POST /companies/:companyId/messages/:id/remind', {
    summary: 'Remind those who have not acknowledged an announcement',
    roles: OFFICE,
    handle: onMessage(remind),
  }),
];
