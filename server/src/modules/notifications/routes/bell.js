import { SIGNED_IN } from '@curbloop/domain/roles';
import {
  idChoice,
  notificationQuery,
} from '@curbloop/domain/schemas/notifications';

import { route } from '#platform';

import { presentPhoto } from '../../media/index.js';
import { markNoticesRead } from '../alerts.js';
import { Notice } from '../models.js';

const presentNotice = (ctx, notice) => ({
  id: notice.id,
  companyId: notice.companyId,
  kind: notice.kind,
  title: notice.title,
  body: notice.body,
  path: notice.path,
  topic: notice.topic,
  photos: notice.photoPaths.map((path) => presentPhoto(ctx, path)),
  readAt: notice.readAt,
  createdAt: notice.createdAt,
});

const countUnread = (ctx) =>
  Notice.of(ctx).count({ where: { userId: ctx.actor.userId, readAt: null } });

export const bellRoutes = [
  route('GET /companies/:companyId/notifications', {
    summary: 'List your notifications, newest first, and count the unread',
    roles: SIGNED_IN,
    query: notificationQuery,

    async handle(ctx, { query: { unread, cursor, limit } }) {
      const page = await Notice.of(ctx).page({
        where: { userId: ctx.actor.userId, ...(unread && { readAt: null }) },
        by: ['createdAt'],
        descending: true,
        cursor,
        limit,
      });

      return {
        ...page,
        items: page.items.map((notice) => presentNotice(ctx, notice)),
        unreadCount: await countUnread(ctx),
      };
    },
  }),

  route('POST /companies/:companyId/notifications/read', {
    summary: 'Mark some or all of your notifications read',
    roles: SIGNED_IN,
    body: idChoice,

    async handle(ctx, { body: { ids } }) {
      await markNoticesRead(ctx, ctx.actor.userId, ids && { id: ids });

      return { unreadCount: await countUnread(ctx) };
    },
  }),
];
