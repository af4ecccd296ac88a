import { alertUsers } from '@curbloop/server/modules/notifications';
import { describe, expect, it } from 'vitest';

import { hire, signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const alert = (title, extras) => ({
  kind: 'test',
  title,
  body: 'Details',
  path: '/today',
  ...extras,
});

const titlesOf = async (person) =>
  (await person.get('C/notifications')).items.map(({ title }) => title);

describe('the bell', () => {
  it("lists and pushes each person's own alerts, which only they can mark read", async () => {
    const owner = await signUp(server);
    const driver = await hire(server, owner, 'driver');
    const ctx = await server.contextOf(owner);

    await alertUsers(ctx, { roles: ['driver'] }, alert('Route'));
    await server.finishJobs();

    const [{ id }] = (await driver.get('C/notifications')).items;

    await owner.post('C/notifications/read', { ids: [id] });

    expect(await titlesOf(owner)).not.toContain('Route');
    expect(server.notifier.pushes).toContainEqual({
      userId: driver.userId,
      title: 'Route',
      body: 'Details',
      path: '/today',
    });
    expect((await driver.get('C/notifications')).unreadCount).toBe(1);
    expect(await driver.post('C/notifications/read')).toEqual({
      unreadCount: 0,
    });
  });

  it('keeps one unread alert on a topic, and forgets alerts after 90 days', async () => {
    const owner = await signUp(server);
    const ctx = await server.contextOf(owner);
    const audience = { userIds: [owner.userId] };

    await alertUsers(ctx, audience, alert('First', { topic: 'thread' }));
    await alertUsers(ctx, audience, alert('Other'));
    await alertUsers(ctx, audience, alert('Second', { topic: 'thread' }));

    expect(await titlesOf(owner)).toEqual(['Second', 'Other']);

    await server.travelTo('2027-02-20 10:00');
    await server.nobody.post('/auth/refresh', {
      refreshToken: owner.refreshToken,
    });
    await server.travelTo('2027-04-10 10:00');

    expect(await titlesOf(owner)).toEqual([]);
  });
});
