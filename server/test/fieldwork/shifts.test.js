import { beforeEach, expect, it } from 'vitest';

import { hire, signUp } from '../support/people.js';
import { connectSocket, nextEvent } from '../support/sockets.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const HERE = { lat: 33.75, lng: -84.39 };
const THERE = { lat: 33.8, lng: -84.3 };

const at = (time) => new Date(`2027-01-08T${time}:00-05:00`).toISOString();

let owner;
let driver;

const positions = async () => (await owner.get('C/positions')).items;
const shifts = async () => (await owner.get('C/shifts')).items;
const isOnShift = async () =>
  (await owner.get('C/members')).items.find(({ id }) => id === driver.memberId)
    .onShift;

beforeEach(async () => {
  owner = await signUp(server);
  driver = await hire(server, owner, 'driver');
});

it('shares a position from the start of a shift to its end, and never off shift', async () => {
  expect((await driver.try.post('C/positions', HERE)).status).toBe(409);

  await Promise.all([1, 2, 3].map(() => driver.post('C/shifts/start', HERE)));

  expect(await positions()).toMatchObject([
    { driverId: driver.memberId, ...HERE },
  ]);
  expect(await shifts()).toMatchObject([{ locationOff: false }]);
  expect(await isOnShift()).toBe(true);

  const { endedAt, position } = await driver.post('C/shifts/end');
  const { body } = await driver.try.post('C/positions', THERE);

  expect(position).toBeNull();
  expect(body).toMatchObject({ code: 'off_shift', endedAt });
  expect(await positions()).toEqual([]);
  expect(await isOnShift()).toBe(false);
});

it('does not move a truck back for a position that arrives late', async () => {
  const office = await connectSocket(server, owner);

  await driver.post('C/shifts/start');
  await server.travelTo('2027-01-08 10:31');
  await driver.post('C/positions', { ...THERE, at: at('10:30') });
  await driver.post('C/positions', { ...HERE, at: at('10:05') });

  expect(await positions()).toMatchObject([{ ...THERE, at: at('10:30') }]);
  expect(JSON.stringify(office.heard)).not.toContain(at('10:05'));
});

it('lets no position dated in the future hold the marker', async () => {
  await driver.post('C/shifts/start');
  await driver.post('C/positions', { ...HERE, at: at('23:00') });
  await driver.post('C/positions', { ...THERE, heading: -1 });

  expect(await positions()).toMatchObject([{ ...THERE, heading: null }]);
});

it('takes a position by socket, and tells only the office', async () => {
  const [office, phone] = await Promise.all(
    [owner, driver].map((person) => connectSocket(server, person)),
  );

  await driver.post('C/shifts/start');

  const update = nextEvent(office, 'position.update');

  await phone.emitWithAck('position', { ...HERE, heading: 90 });

  expect(await update).toMatchObject({ ...HERE, heading: 90 });
  expect(phone.heard.map(([event]) => event)).not.toContain('position.update');
});

it('shows location as off while a shift has none', async () => {
  const isOff = async () => (await shifts())[0].locationOff;

  await driver.post('C/shifts/start');
  expect(await isOff()).toBe(true);

  await driver.post('C/positions', HERE);
  await driver.post('C/shifts/location-off', { at: at('09:59') });
  expect(await isOff()).toBe(false);

  await driver.post('C/shifts/location-off');
  expect(await isOff()).toBe(true);
});

it('keeps the times of a shift worked offline, and ignores a stale end', async () => {
  await driver.post('C/shifts/start', { at: at('07:40') });

  expect(await driver.post('C/shifts/end', { at: at('09:00') })).toMatchObject({
    startedAt: at('07:40'),
    endedAt: at('09:00'),
  });

  await driver.post('C/shifts/start');
  await driver.post('C/shifts/end', { at: at('09:00') });

  expect(await isOnShift()).toBe(true);
});

it('ends a forgotten shift after 12 hours', async () => {
  await driver.post('C/shifts/start', { ...HERE, at: at('08:00') });

  await server.travelTo('2027-01-08 19:59');
  expect(await positions()).toHaveLength(1);

  await server.travelTo('2027-01-08 23:00');
  expect(await positions()).toEqual([]);
  expect(await isOnShift()).toBe(false);
  expect((await driver.get('C/shifts/latest')).shift.endedAt).toBe(at('20:00'));
});

it("ends a removed member's shift", async () => {
  await driver.post('C/shifts/start', HERE);
  await owner.delete(`C/members/${driver.memberId}`);

  expect(await shifts()).toEqual([]);
});
