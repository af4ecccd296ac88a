import { isOffice } from '@curbloop/domain/roles';
import { searchWords } from '@curbloop/domain/search';
import { literal, Op } from 'sequelize';

import { likePattern } from '#platform';

import { loadThread, myThreads, visibleMessages } from './access.js';
import { Message, Thread } from './models.js';
import { presentMessages } from './present-messages.js';
import { presentThreads } from './present-threads.js';

const MOST_SEARCH_WORDS = 10;

function rangeOf({ afterRevision, afterSeq, beforeSeq }) {
  if (afterRevision !== undefined) {
    return { by: ['revision'], from: { revision: { [Op.gt]: afterRevision } } };
  }

  if (afterSeq !== undefined) {
    return { by: ['seq'], from: { seq: { [Op.gt]: afterSeq } } };
  }

  return {
    by: ['seq'],
    descending: true,
    from: beforeSeq !== undefined && { seq: { [Op.lt]: beforeSeq } },
  };
}

/**
 * A page of a thread. Its `revision` was read before its messages were, so
 * catching up from there may repeat a change but can't miss one.
 */
export async function listMessages(ctx, thread, query) {
  const { from, ...order } = rangeOf(query);

  const page = await Message.of(ctx).page({
    ...order,
    where: {
      threadId: thread.id,
      ...from,
      ...visibleMessages(ctx),
      ...(query.pinned && { pinnedAt: { [Op.ne]: null } }),
    },
    cursor: query.cursor,
    limit: query.limit,
  });

  return {
    ...page,
    items: await presentMessages(ctx, page.items),
    revision: thread.revision,
  };
}

async function searchedThreads(ctx, threadId) {
  if (threadId) return (await loadThread(ctx, threadId)).id;

  if (!isOffice(ctx.actor.role)) {
    const threads = await Thread.of(ctx).findAll({ where: myThreads(ctx) });

    return threads.map(({ id }) => id);
  }

  const quote = (value) => ctx.database.sequelize.escape(value);

  return {
    [Op.in]: literal(`(
      SELECT id FROM threads WHERE company_id = ${quote(ctx.company.id)}
        AND (${quote(ctx.actor.role)} = ANY(roles)
          OR ${quote(ctx.actor.userId)} = ANY(user_ids)))`),
  };
}

/** What people wrote in the caller's threads, newest first. */
export async function searchMessages(ctx, { q = '', threadId, ...paging }) {
  const words = searchWords(q).slice(0, MOST_SEARCH_WORDS);
  const matches = words.map((word) => ({ [Op.like]: likePattern(` ${word}`) }));

  const page = await Message.of(ctx).page({
    ...paging,
    where: {
      threadId: await searchedThreads(ctx, threadId),
      searchText: { [Op.and]: [{ [Op.ne]: null }, ...matches] },
      ...(q && words.length === 0 && { id: [] }),
      ...visibleMessages(ctx),
    },
    by: ['createdAt'],
    descending: true,
  });

  const messages = await presentMessages(ctx, page.items);
  const found = await Thread.of(ctx).byIds(
    messages.map((message) => message.threadId),
  );
  const threads = await presentThreads(ctx, [...found.values()]);

  return {
    ...page,
    items: messages.map((message) => ({
      ...message,
      thread: threads.find(({ id }) => id === message.threadId),
    })),
  };
}
