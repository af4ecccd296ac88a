import { subDays } from 'date-fns/subDays';
import chunk from 'lodash/chunk.js';
import { Op } from 'sequelize';

import { Notice } from './models.js';
import { readersOf, wordFor } from './readers.js';

const PUSHES_A_JOB = 50;
const ALERTS_KEPT_DAYS = 90;

/** Tells open apps of new notices, and has the adapter wake closed ones. */
export async function ringBells(ctx, notices) {
  if (notices.length === 0) return;

  const userIds = notices.map(({ userId }) => userId);

  await ctx.changed(['notifications'], { userIds });

  if (!ctx.notifier.send) return;

  const ids = notices.map(({ id }) => id);
  const jobs = chunk(ids, PUSHES_A_JOB).map((batch) => ({ ids: batch }));

  await ctx.enqueue('push', jobs, { priority: jobs.length > 1 ? 0 : 1 });
}

/** A push is tried once: the notice itself waits in the app. */
export async function pushNotices(ctx, { ids }) {
  const notices = await Notice.of(ctx).findAll({ where: { id: ids } });

  for (const { userId, title, body, path, companyId } of notices) {
    try {
      await ctx.notifier.send(userId, title, body, { companyId, path });
    } catch (error) {
      ctx.log.warn({ error }, 'A push was not accepted');
    }
  }
}

/**
 * Puts `{kind, title, body, path}` under the bell of `{roles, userIds}`. A
 * `key` makes it once for each person. An alert with a `topic`, such as a
 * thread, takes the place of their unread one on that topic. One that names
 * customers lists their ids in `about`, and is erased with them.
 */
export async function alertUsers(ctx, audience, alert) {
  const { kind, path, key, topic, about } = alert;
  const readers = await readersOf(ctx, audience);

  if (topic && readers.size > 0) {
    await Notice.of(ctx).destroy({
      where: { userId: [...readers.keys()], topic, readAt: null },
    });
  }

  const notices = await Notice.of(ctx).createManyOnce(
    [...readers].map(([userId, reader]) => ({
      userId,
      kind,
      title: wordFor(reader, alert.title),
      body: wordFor(reader, alert.body) ?? '',
      path,
      key,
      topic,
      about,
    })),
  );

  await ringBells(ctx, notices);
}

/** Marks someone's notices read: all of them, or `{id}` or `{topic}`. */
export async function markNoticesRead(ctx, userId, where) {
  const read = await Notice.of(ctx).update(
    { readAt: ctx.now() },
    { where: { ...where, userId, readAt: null } },
  );

  if (read.length > 0) {
    await ctx.changed(['notifications'], { userIds: [userId] });
  }
}

/** Takes back these people's alerts with a key, or with any of several. */
export async function withdrawAlerts(ctx, userIds, key) {
  const where = { userId: userIds, key, customerId: null };

  if (await Notice.of(ctx).destroy({ where })) {
    await ctx.changed(['notifications'], { userIds });
  }
}

export const forgetOldAlerts = (ctx) =>
  Notice.of(ctx).destroy({
    where: {
      customerId: null,
      createdAt: { [Op.lt]: subDays(ctx.now(), ALERTS_KEPT_DAYS) },
    },
  });
