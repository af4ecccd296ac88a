import { describe, expect, test } from 'vitest';

import { uploadPhoto } from '../support/company.js';
import { hire } from '../support/people.js';
import { useServer } from '../support/use-server.js';
import { complete, openHome, sendDriver } from './home.js';

const server = useServer();

const at = (time) => `2027-01-12T${time}:00-05:00`;

async function openStop() {
  const home = await openHome(server);
  const driver = await sendDriver(server, home);
  const job = await home.visitOn('01-12');

  await home.owner.put('C/skip-reasons', {
    items: [
      { label: 'Bins not out', feeCents: 500 },
      { label: 'Hazard', photoRequired: true },
    ],
  });
  await server.travelTo('2027-01-12 10:30');

  const act = (client, action, body) =>
    client.try.post(`C/jobs/${job.id}/${action}`, body);

  const billed = async () =>
    (await home.invoices())
      .filter(({ status }) => status !== 'void')
      .map(({ amountCents }) => amountCents);

  return { ...home, driver, job, act, billed };
}

describe('completing a visit', () => {
  test('needs a photo', async () => {
    const { driver, act } = await openStop();

    expect(await act(driver, 'complete', { photoPaths: [] })).toMatchObject({
      status: 422,
      body: { message: 'Add a photo' },
    });
  });

  test('50 times at once has one effect', async () => {
    const { owner, job, visitOn, billed, mail } = await openStop();
    const { id } = await visitOn('01-19');
    const photoPaths = [await uploadPhoto(owner)];

    await complete(owner, job);

    const answers = await Promise.all(
      Array.from({ length: 50 }, () =>
        owner.post(`C/jobs/${id}/complete`, { photoPaths }),
      ),
    );
    const { history } = await owner.get(`C/jobs/${id}`);

    expect(new Set(answers.map(({ completedAt }) => completedAt)).size).toBe(1);
    expect(history.filter(({ text }) => /^Completed/.test(text))).toHaveLength(
      1,
    );
    expect(await billed()).toEqual([2000, 2000]);
    expect(await mail(/^Your bins are clean$/)).toHaveLength(1);
  });

  test('cannot claim a time in the future, and survives later writes', async () => {
    const { driver, job, act } = await openStop();
    const done = await complete(driver, job, { completedAt: at('23:00') });

    expect(new Date(done.completedAt) <= server.clock.now()).toBe(true);
    expect((await act(driver, 'start')).body.status).toBe('done');
    expect(
      (await act(driver, 'skip', { reason: 'Bins not out' })).body.status,
    ).toBe('done');
  });

  test('is undone only by the office, and a replay does not redo it', async () => {
    const { owner, driver, job, act } = await openStop();
    const replay = () => complete(driver, job, { completedAt: at('10:00') });

    await replay();

    expect((await act(driver, 'reopen')).status).toBe(403);
    expect((await act(owner, 'reopen')).body.status).toBe('scheduled');
    expect((await replay()).status).toBe('scheduled');
    expect(await complete(driver, job)).toMatchObject({
      status: 'done',
      isFirst: true,
    });
  });
});

describe('work done offline', () => {
  test('on a visit since moved counts for its day, and loses no later visit', async () => {
    const { owner, driver, job, act, dates, billed } = await openStop();

    await act(owner, 'reschedule', { date: '2027-01-19' });

    expect(
      await complete(driver, job, { completedAt: at('10:00') }),
    ).toMatchObject({
      status: 'done',
      date: '2027-01-12',
    });
    expect(await dates(2)).toEqual(['01-19', '01-26']);
    expect(await billed()).toEqual([2000]);
  });

  test('on a visit since cancelled waits as a draft invoice', async () => {
    const { owner, driver, job, act, invoices } = await openStop();

    await act(owner, 'cancel');
    await complete(driver, job, { completedAt: at('10:00') });

    expect(await invoices()).toMatchObject([{ status: 'draft' }]);
  });

  test('as a skip made after an unseen move stays on its day, and spares the next visit', async () => {
    const { owner, driver, act, dates } = await openStop();

    await act(owner, 'reschedule', { date: '2027-01-19' });
    await server.travelTo('2027-01-12 11:00');

    const { body } = await act(driver, 'skip', {
      reason: 'Bins not out',
      at: at('10:45'),
    });

    expect(body).toMatchObject({ status: 'skipped', date: '2027-01-12' });
    expect(await dates(2)).toEqual(['01-19', '01-26']);
  });

  test('gives way, if it is a skip, to a later move', async () => {
    const { owner, driver, act, billed } = await openStop();

    await act(owner, 'reschedule', { date: '2027-01-19' });
    await server.travelTo('2027-01-12 11:00');

    const { body } = await act(driver, 'skip', {
      reason: 'Bins not out',
      at: at('10:00'),
    });

    expect(body).toMatchObject({ status: 'scheduled', date: '2027-01-19' });
    expect(await billed()).toEqual([]);
  });
});

describe('skipping a visit', () => {
  test("charges its reason's fee once, and not if the driver comes back", async () => {
    const { driver, job, act, billed, mail } = await openStop();

    await act(driver, 'skip', { reason: 'bins not out' });
    await act(driver, 'skip', { reason: 'Bins not out' });

    expect(await billed()).toEqual([500]);
    expect(await mail(/couldn't/)).toMatchObject([
      { text: expect.stringContaining('A fee of $5.00') },
    ]);

    await complete(driver, job);

    expect(await billed()).toEqual([2000]);
  });

  test('needs a photo where the owner asks for one, and keeps the note from the customer', async () => {
    const { self, driver, job, act, billed } = await openStop();
    const skip = { reason: 'Hazard', note: 'Paint cans again' };

    expect((await act(driver, 'skip', skip)).body.message).toBe('Add a photo');

    await act(driver, 'skip', {
      ...skip,
      photoPaths: [await uploadPhoto(driver)],
    });

    const seen = await self.get(`C/jobs/${job.id}`);

    expect(seen).toMatchObject({ status: 'skipped', skipReason: 'Hazard' });
    expect(seen).not.toHaveProperty('skipNote');
    expect(await billed()).toEqual([]);
  });
});

test('a driver sees only their own stops, without prices', async () => {
  const { owner, driver, job, act } = await openStop();
  const other = await hire(server, owner, 'driver');
  const { items } = await driver.get('C/jobs');

  expect(items.map(({ id }) => id)).toEqual([job.id]);
  expect(items[0]).not.toHaveProperty('amountCents');
  expect((await driver.get('C/skip-reasons')).items[0]).not.toHaveProperty(
    'feeCents',
  );
  expect((await act(other, 'start')).status).toBe(404);
});

test('an extra visit is charged, and a re-clean is free', async () => {
  const { owner, customer, billed, dates } = await openStop();
  const add = (kind, day) =>
    owner.try.post('C/jobs', {
      customerId: customer.id,
      kind,
      date: `2027-${day}`,
    });

  expect((await add('extra', '01-19')).body.code).toBe('day_taken');

  const added = [await add('reclean', '01-13'), await add('extra', '01-15')];

  expect(await dates(4)).toEqual(['01-12', '01-13', '01-15', '01-19']);

  for (const { body } of added) await complete(owner, body);

  expect(await billed()).toEqual([2000]);
});
