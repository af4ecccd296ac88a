import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { openTuesday, TUESDAY } from '../routing/tuesday.js';
import { hire } from '../support/people.js';
import { connectSocket, nextEvent } from '../support/sockets.js';
import { useServer } from '../support/use-server.js';
import {
  alertsOf,
  messagesOf,
  say,
  search,
  startShift,
  threadNamed,
  threadsOf,
} from './crew.js';

const server = useServer();

/** Two published routes of three stops, and the first one's driver. */
async function openDay() {
  const day = await openTuesday(server, { stops: 6, drivers: 2 });
  const [route, otherRoute] = await day.assign();
  const driverOf = ({ driverId }) =>
    day.drivers.find(({ memberId }) => memberId === driverId);
  const driver = driverOf(route);

  await day.publish(route);
  await day.publish(otherRoute);

  return {
    ...day,
    route,
    otherRoute,
    driver,
    otherDriver: driverOf(otherRoute),

    report: (reason, stop = 0, more) =>
      driver.post('C/stop-reports', {
        reason,
        jobId: route.stopIds[stop],
        routeId: route.id,
        ...more,
      }),
    act: ({ id }, action, input) =>
      day.owner.post(`C/stop-reports/${id}/actions`, { action, ...input }),
    cardOf: async ({ id }) => (await driver.get(`C/messages/${id}`)).details,
  };
}

it('brings a report to the office once, and to no other driver', async () => {
  const { owner, otherDriver, route, report } = await openDay();
  const socket = await connectSocket(server, otherDriver);
  const input = { id: randomUUID(), note: 'Nobody home' };

  await report('bins_not_out', 0, input);

  const { id, stop } = await report('bins_not_out', 0, input);
  const marker = nextEvent(socket, 'message.new');

  await say(owner, await threadNamed(owner, 'Everyone'), 'Morning');
  await marker;

  expect(
    (await owner.get('C/stop-reports', { open: true })).items,
  ).toMatchObject([
    { id, status: 'open', note: 'Nobody home', stop: { sequence: 1 } },
  ]);
  expect(await alertsOf(server, owner)).toMatchObject([
    { body: 'Bins not out' },
  ]);

  const seenByOther = JSON.stringify([
    socket.heard,
    await threadsOf(otherDriver),
    await search(otherDriver, 'nobody'),
    await otherDriver.get('C/stop-reports'),
    (await otherDriver.try.get(`C/stop-reports/${id}`)).body,
    (await otherDriver.try.get(`C/messages/${id}`)).body,
  ]);

  expect(seenByOther).not.toMatch(new RegExp(`${stop.streetLine}|Nobody home`));

  for (const attempt of [
    { reason: 'damaged_bin', jobId: route.stopIds[0] },
    { reason: 'running_late', routeId: route.id },
  ]) {
    expect((await otherDriver.try.post('C/stop-reports', attempt)).status).toBe(
      404,
    );
  }
});

it('lets one of two people claim a report, until they let go or leave', async () => {
  const { owner, report, cardOf } = await openDay();
  const staff = [
    await hire(server, owner, 'staff', 'Sam'),
    await hire(server, owner, 'staff', 'Noor'),
  ];
  const filed = await report('gate_code');
  const path = `C/stop-reports/${filed.id}`;

  const claims = await Promise.all(
    staff.map((person) => person.try.post(`${path}/claim`)),
  );
  const [winner, loser] = claims[0].status === 200 ? staff : staff.toReversed();

  expect(claims.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await cardOf(filed)).claimedByName).toBe(winner.name);
  await expect(
    loser.post(`${path}/actions`, { action: 'close' }),
  ).rejects.toThrow(`${winner.name} is already on this report`);
  await expect(loser.post(`${path}/release`)).rejects.toThrow('403');

  await winner.post(`${path}/release`);
  await loser.post(`${path}/claim`);
  await owner.delete(`C/members/${loser.memberId}`);

  expect((await cardOf(filed)).status).toBe('open');

  await winner.post(`${path}/claim`);
  await owner.patch(`C/members/${winner.memberId}`, { role: 'driver' });

  expect((await cardOf(filed)).status).toBe('open');
});

it('messages the customer and sends the stop to the end, for all to see', async () => {
  const { owner, driver, route, report, act, cardOf, reload } = await openDay();
  const filed = await report('bins_not_out');
  const { customerId, jobId } = filed;

  await startShift(server, driver);

  const asked = await act(filed, 'message', { text: 'Bins, {{firstName}}?' });

  await act(filed, 'send_to_end');

  const [thread] = await threadsOf(owner, { customerId });
  const history = await owner.get(`C/customers/${customerId}/activity`);

  expect(asked.status).toBe('claimed');
  expect(thread.lastMessage.text).toBe('Bins, Household?');
  expect((await reload(route)).stopIds.at(-1)).toBe(jobId);
  expect(await cardOf(filed)).toMatchObject({
    status: 'resolved',
    steps: [
      { action: 'message' },
      { action: 'send_to_end', by: 'Olive Owner' },
    ],
  });
  expect((await alertsOf(server, driver))[0].body).toBe(
    'Sent the stop to the end of the route',
  );
  expect(
    history.items
      .filter((line) => line.jobId === jobId)
      .map(({ text }) => text),
  ).toEqual([
    'Sent the stop to the end of the route',
    'Messaged the customer',
    'Reported from the stop: Bins not out',
  ]);
  await expect(act(filed, 'close')).rejects.toThrow('already been handled');
});

it('moves a stop, skips one, corrects bins and sets a gate code', async () => {
  const { owner, driver, otherRoute, report, act, cardOf } = await openDay();
  const bins = [{ type: 'trash', count: 3 }];
  const jobOf = ({ jobId }) => owner.get(`C/jobs/${jobId}`);

  const moved = await act(await report('hauler_late', 0), 'move', {
    routeId: otherRoute.id,
  });
  const skipped = await act(await report('bins_not_out', 1), 'skip', {
    reason: 'Bins not out',
  });
  const counted = await act(
    await report('bin_count', 2, { bins }),
    'correct_bins',
    { bins },
  );
  const gated = await act(await report('gate_code', 2), 'set_gate_code', {
    gateCode: 'open sesame',
  });

  expect((await jobOf(moved)).routeId).toBe(otherRoute.id);
  expect((await jobOf(skipped)).status).toBe('skipped');
  expect((await cardOf(skipped)).steps).toHaveLength(1);
  expect((await jobOf(counted)).amountCents).toBe(2500);
  expect(await owner.get(`C/customers/${gated.customerId}`)).toMatchObject({
    bins,
    gateCode: 'open sesame',
  });
  expect(
    JSON.stringify(await messagesOf(driver, { id: gated.threadId })),
  ).not.toContain('sesame');
});

it('settles what held up a stop or a route once it is done, and nothing else', async () => {
  const { route, report, act, cardOf, complete } = await openDay();
  const late = await report('running_late');
  const blocked = await report('bins_not_out');
  const damaged = await report('damaged_bin');

  await complete(blocked.jobId);
  await expect(act(damaged, 'send_to_end')).rejects.toThrow('not_open');

  expect(await cardOf(blocked)).toMatchObject({
    status: 'resolved',
    steps: [{ action: 'complete' }],
  });
  expect((await cardOf(late)).status).toBe('open');

  for (const jobId of route.stopIds.slice(1)) await complete(jobId);

  expect((await cardOf(late)).status).toBe('resolved');
  expect((await cardOf(damaged)).status).toBe('open');
});

it('posts a route being published, changed and finished to its driver', async () => {
  const { driver, route, otherRoute, move, complete } = await openDay();
  const [kept, ...given] = route.stopIds;

  for (const jobId of given) await move([jobId], otherRoute);

  await complete(kept);

  const posts = await messagesOf(
    driver,
    await threadNamed(driver, driver.name),
  );

  expect(posts.map(({ details }) => details)).toMatchObject([
    { event: 'route_published', date: TUESDAY, stops: 3 },
    { event: 'route_changed', added: 0, removed: 2 },
    { event: 'route_finished', done: 1, skipped: 0 },
  ]);
});

it('messages those still to be served on a route or a day', async () => {
  const { owner, route, report, act, complete } = await openDay();
  const send = (choice) =>
    owner.post('C/route-messages', { text: 'Running late', ...choice });

  await complete(route.stopIds[0]);

  expect((await send({ routeId: route.id })).customers).toBe(2);
  expect((await send({ date: TUESDAY })).customers).toBe(5);
  await expect(send({ date: '2027-01-13' })).rejects.toThrow('nobody_waiting');
  await expect(send({})).rejects.toThrow('422');

  const breakdown = await report('truck_problem');
  const { steps } = await act(breakdown, 'message', { text: 'Flat tire' });
  const { customerId } = await owner.get(`C/jobs/${route.stopIds[1]}`);
  const [thread] = await threadsOf(owner, { customerId });

  expect(steps).toMatchObject([{ action: 'message_route' }]);
  expect((await messagesOf(owner, thread)).at(-1).text).toBe('Flat tire');
  await expect(act(breakdown, 'send_to_end')).rejects.toThrow('no_stop');
});
