import { OFFICE, SIGNED_IN, TEAM } from '@curbloop/domain/roles';
import {
  directInput,
  groupChanges,
  groupInput,
  readInput,
  switchInput,
  threadQuery,
} from '@curbloop/domain/schemas/messaging';
import { Op } from 'sequelize';

import { notFound, route } from '#platform';

import { loadCustomer } from '../../customers/index.js';
import { loadThread, myThreads } from '../access.js';
import { changeGroup, createGroup, leaveGroup } from '../groups.js';
import { setNeedsReply } from '../inbox.js';
import { Thread } from '../models.js';
import { presentThread, presentThreads } from '../present-threads.js';
import { markRead, setMuted } from '../reading.js';
import { openDirectThread } from '../team-threads.js';
import { countUnread, INBOX_FILTERS } from '../unread.js';

/** Opening a direct thread tells the other person nothing until it is used. */
const IN_USE = { [Op.not]: { type: 'direct', lastSeq: 0 } };

/** A handler that acts on one of the caller's threads, and answers with it. */
const onThread =
  (act, options) =>
  async (ctx, { params, body }) => {
    const thread = await loadThread(ctx, params.id, options);

    await act(ctx, thread, body);

    return presentThread(ctx, thread);
  };

export const threadRoutes = [
  route('GET /companies/:companyId/threads', {
    summary: "List your threads, the team's first, latest first",
    roles: SIGNED_IN,
    query: threadQuery,

    async handle(ctx, { query: { cursor, limit, filter, ...asked } }) {
      if (asked.customerId) await loadCustomer(ctx, asked.customerId);

      const page = await Thread.of(ctx).page({
        where: {
          [Op.and]: [
            myThreads(ctx),
            IN_USE,
            asked,
            INBOX_FILTERS[filter] ?? {},
          ],
        },
        by: ['kind', 'activeAt'],
        descending: true,
        cursor,
        limit,
      });

      return { ...page, items: await presentThreads(ctx, page.items) };
    },
  }),

  route('GET /companies/:companyId/threads/unread', {
    summary: 'Count unread messages, and customers who are waiting',
    roles: SIGNED_IN,
    handle: countUnread,
  }),

  route('GET /companies/:companyId/threads/:id', {
    summary: 'Read a thread, with how far each person has read',
    roles: SIGNED_IN,

    async handle(ctx, { params }) {
      return presentThread(ctx, await loadThread(ctx, params.id));
    },
  }),

  route('POST /companies/:companyId/threads', {
    summary: 'Start a named group',
    roles: TEAM,
    body: groupInput,
    status: 201,

    async handle(ctx, { body }) {
      return presentThread(ctx, await createGroup(ctx, body));
    },
  }),

  route('POST /companies/:companyId/threads/direct', {
    summary: 'Open your private thread with another member',
    roles: TEAM,
    body: directInput,

    async handle(ctx, { body }) {
      return presentThread(ctx, await openDirectThread(ctx, body.memberId));
    },
  }),

  route('PATCH /companies/:companyId/threads/:id', {
    summary: 'Rename a group, or change who is in it',
    roles: TEAM,
    body: groupChanges,
    handle: onThread(changeGroup, { lock: true }),
  }),

  route('POST /companies/:companyId/threads/:id/leave', {
    summary: 'Leave a group',
    roles: TEAM,
    handle: onThread(leaveGroup, { lock: true }),
  }),

  route('POST /companies/:companyId/threads/:id/read', {
    summary: 'Mark a thread read up to a message',
    roles: SIGNED_IN,
    body: readInput,
    handle: onThread((ctx, thread, { seq }) => markRead(ctx, thread, seq)),
  }),

  route('PUT /companies/:companyId/threads/:id/mute', {
    summary: 'Mute or unmute a thread for yourself',
    roles: TEAM,
    body: switchInput,
    handle: onThread((ctx, thread, { on }) => setMuted(ctx, thread, on)),
  }),

  route('PUT /companies/:companyId/threads/:id/needs-reply', {
    summary: "Say whether a customer's thread still needs a reply",
    roles: OFFICE,
    body: switchInput,

    async handle(ctx, { params, body }) {
      const thread = await loadThread(ctx, params.id, { lock: true });

      if (!thread.customerId) throw notFound();

      await setNeedsReply(ctx, thread, body.on);

      return presentThread(ctx, thread);
    },
  }),
];
