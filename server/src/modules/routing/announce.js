import { OFFICE } from '@curbloop/domain/roles';

import { Member } from '../accounts/index.js';
import { alertUsers } from '../notifications/index.js';

/** One stop is named, and several are counted. */
function describeChange({ added, removed }, t) {
  const sentences = [
    added.length > 0 &&
      t('{{count}} stops were added.', {
        count: added.length,
        address: added[0].streetLine,
        defaultValue_one: '{{address}} was added.',
      }),
    removed.length > 0 &&
      t('{{count}} stops were taken off.', {
        count: removed.length,
        address: removed[0].streetLine,
        defaultValue_one: '{{address}} was taken off.',
      }),
  ];

  return sentences.filter(Boolean).join(' ') || t('The order of stops is new.');
}

const publishedAlert = ({ route, stopCount }) => ({
  kind: 'route',
  title: ({ t, format }) =>
    t('Your route for {{date}} is ready', { date: format.date(route.date) }),
  body: ({ t }) =>
    t('{{count}} stops on {{truck}}.', {
      count: stopCount,
      truck: route.truckName,
      defaultValue_one: '{{count}} stop on {{truck}}.',
    }),
});

const changedAlert = (news) => ({
  kind: 'route',
  about: [news.added, news.removed]
    .filter((stops) => stops.length === 1)
    .map(([stop]) => stop.customerId),
  // Ten stops dragged into a new order leave the driver one alert, not ten.
  topic:
    news.added.length + news.removed.length === 0
      ? `order:${news.route.id}`
      : undefined,
  title: ({ t, format }) =>
    t('Your route for {{date}} changed', {
      date: format.date(news.route.date),
    }),
  body: ({ t }) => describeChange(news, t),
});

async function alertDriver(ctx, driver, route, alert) {
  if (!driver.active || driver.id === ctx.actor?.memberId) return;

  await alertUsers(
    ctx,
    { userIds: [driver.userId] },
    { ...alert, path: `/today?date=${route.date}` },
  );
}

async function announceRoute(ctx, news, driver) {
  const { route, added, removed, previousStatus } = news;

  if (previousStatus === 'draft') {
    await ctx.emit('route.published', { route });
    await alertDriver(ctx, driver, route, publishedAlert(news));
    await ctx.publish(
      { roles: OFFICE, memberIds: [driver.id] },
      'route.published',
      {
        id: route.id,
        routeId: route.id,
        date: route.date,
        driverId: driver.id,
      },
    );
  } else if (news.hasChanged && route.date >= ctx.today()) {
    await ctx.emit('route.changed', { route, added, removed });
    await alertDriver(ctx, driver, route, changedAlert(news));
  }

  if (route.status === 'done' && previousStatus !== 'done') {
    await ctx.emit('route.finished', { route });
  }
}

/** A draft concerns only the office. A published route's driver is told too. */
export async function announce(ctx, allNews) {
  const published = allNews.filter(({ route }) => route.publishedAt);
  const memberIds = published.map(({ route }) => route.driverId);
  const drivers = await Member.of(ctx).byIds(memberIds);

  for (const news of published) {
    await announceRoute(ctx, news, drivers.get(news.route.driverId));
  }

  await ctx.changed(['routes', 'jobs', 'dashboard'], {
    roles: OFFICE,
    memberIds,
  });
}
