import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { Member } from '../accounts/index.js';
import {
  lastMessageOf,
  lockRouteThread,
  postEvent,
  reviseMessage,
} from '../messaging/index.js';
import { progressOf } from '../routing/index.js';
import { settleDelays } from './follow-reports.js';

const SAME_EDIT_MINUTES = 10;

const lockThreadOf = async (ctx, route) =>
  lockRouteThread(ctx, await Member.of(ctx).find(route.driverId));

const about = (event, { id, date }) => ({ event, routeId: id, date });

async function postProgress(ctx, event, route) {
  const progress = await progressOf(ctx, [route]);
  const { total, done, skipped } = progress.get(route.id);

  await postEvent(ctx, await lockThreadOf(ctx, route), {
    ...about(event, route),
    stops: total,
    done,
    skipped,
  });
}

/** A run of edits to one route is one post, which keeps count. */
async function postChange(ctx, { route, added, removed }) {
  const thread = await lockThreadOf(ctx, route);
  const last = await lastMessageOf(ctx, thread);

  const continues =
    last?.details?.event === 'route_changed' &&
    last.details.routeId === route.id &&
    differenceInMinutes(ctx.now(), last.createdAt) < SAME_EDIT_MINUTES;
  const before = continues ? last.details : { added: 0, removed: 0 };

  const details = {
    ...about('route_changed', route),
    added: before.added + added.length,
    removed: before.removed + removed.length,
  };

  if (continues)
    await reviseMessage(ctx, { thread, message: last }, { details });
  else await postEvent(ctx, thread, details);
}

export const routePosts = {
  'route.published': (ctx, { route }) =>
    postProgress(ctx, 'route_published', route),
  'route.changed': postChange,

  async 'route.finished'(ctx, { route }) {
    await settleDelays(ctx, route);
    await postProgress(ctx, 'route_finished', route);
  },
};
