import { describe, expect, test } from 'vitest';

import { useServer } from '../support/use-server.js';
import { addHome, complete, openHome } from './home.js';

const server = useServer();

const FOUR_WEEKLY = { plan: { frequency: 'every_4_weeks' } };

const move = (client, job, day) =>
  client.try.post(`C/jobs/${job.id}/reschedule`, { date: `2027-${day}` });

describe('the cutoff', () => {
  test("is 6 pm on the company's clock, and binds only the customer", async () => {
    const timeZone = 'America/Los_Angeles';
    const early = await openHome(server, { company: { timeZone } });
    const late = await addHome(server, early);
    const job = await late.visitOn('01-12');

    await server.travelTo('2027-01-11 17:30', timeZone);

    expect(
      (await move(early.self, await early.visitOn('01-12'), '01-19')).status,
    ).toBe(200);

    await server.travelTo('2027-01-11 19:00', timeZone);

    expect((await move(late.self, job, '01-19')).body).toMatchObject({
      code: 'past_cutoff',
      message: expect.stringContaining('Send us a message'),
    });
    expect((await late.self.try.post(`C/jobs/${job.id}/cancel`)).status).toBe(
      422,
    );
    expect((await move(late.owner, job, '01-19')).body.date).toBe('2027-01-19');
  });

  test('also applies to the day that they pick', async () => {
    const home = await openHome(server);

    await server.travelTo('2027-01-11 18:00');

    expect(
      (await move(home.self, await home.visitOn('01-19'), '01-12')).body.code,
    ).toBe('past_cutoff');
  });
});

test('a customer picks among four service days, and staff any day', async () => {
  const home = await openHome(server, FOUR_WEEKLY);
  const job = await home.visitOn('01-12');

  expect(await home.self.get(`C/jobs/${job.id}/reschedule-options`)).toEqual({
    dates: ['2027-01-19', '2027-01-26', '2027-02-02', '2027-02-09'],
    bookedDates: ['2027-02-09'],
    isPastCutoff: false,
  });

  for (const day of ['01-14', '02-16']) {
    expect((await move(home.self, job, day)).body.code).toBe('not_offered');
  }

  expect((await move(home.owner, job, '01-07')).body.code).toBe('past_date');

  await move(home.owner, job, '01-14');
  await server.travelTo('2027-01-13 09:00');

  expect(await home.dates()).toEqual(['01-14', '02-09', '03-09']);
});

test('a customer cannot pull a visit into their pause', async () => {
  const home = await openHome(server, { plan: { billingMode: 'monthly' } });

  await home.self.post(`${home.path}/pause`, { until: '2027-02-01' });

  const job = await home.visitOn('02-09');
  const { dates } = await home.self.get(`C/jobs/${job.id}/reschedule-options`);

  expect(dates[0]).toBe('2027-02-02');
  expect((await move(home.self, job, '01-19')).body.code).toBe('not_offered');
});

describe('moving onto a day that has a visit', () => {
  test('keeps the moved one, until it moves on', async () => {
    const home = await openHome(server);
    const [first, second] = await home.visits();

    await move(home.self, first, '01-19');

    expect(await home.dates(2)).toEqual(['01-19', '01-26']);
    expect(await home.self.get(`C/jobs/${second.id}`)).toMatchObject({
      status: 'cancelled',
      cancelCause: 'merged',
    });

    await move(home.self, first, '01-12');

    expect(await home.dates(3)).toEqual(['01-12', '01-19', '01-26']);
  });

  test('never replaces a finished one', async () => {
    const home = await openHome(server);
    const [first, second] = await home.visits();

    await complete(home.owner, first);
    await move(home.owner, second, '01-12');

    expect((await home.owner.get(`C/jobs/${first.id}`)).status).toBe('done');
    expect((await move(home.owner, first, '01-26')).body.code).toBe('not_open');
  });
});

describe('the reminder', () => {
  const REMINDER = /^We clean your bins/;

  test('goes once, at 3 pm on the day before', async () => {
    const home = await openHome(server);

    await server.travelTo('2027-01-11 14:50');

    expect(await home.mail(REMINDER)).toEqual([]);

    await server.travelTo('2027-01-11 15:00');
    await server.travelTo('2027-01-11 16:00');

    expect(await home.mail(REMINDER)).toHaveLength(1);
  });

  test('gives the new date when the visit moves while it is queued', async () => {
    const home = await openHome(server, FOUR_WEEKLY);

    await server.finishJobs();

    server.mail.isDown = true;

    await server.travelTo('2027-01-11 15:00');
    await move(home.owner, await home.visitOn('01-12'), '01-13');
    await server.finishJobs();

    server.mail.isDown = false;

    await server.travelTo('2027-01-11 20:00');
    await server.travelTo('2027-01-12 15:00');

    expect((await home.mail(REMINDER)).map(({ subject }) => subject)).toEqual([
      'We clean your bins on Wednesday, January 13',
    ]);
    expect((await home.self.get('C/subscriptions')).items[0].nextVisit).toBe(
      '2027-01-13',
    );
  });
});

test('a customer skips a visit and takes it back', async () => {
  const home = await openHome(server);
  const [first, second] = await home.visits();

  await home.self.post(`C/jobs/${first.id}/cancel`);
  await home.owner.post(`C/jobs/${second.id}/cancel`);

  expect(await home.dates(1)).toEqual(['01-26']);
  expect((await home.self.try.post(`C/jobs/${second.id}/reopen`)).status).toBe(
    409,
  );

  await home.self.post(`C/jobs/${first.id}/reopen`);

  expect(await home.dates(2)).toEqual(['01-12', '01-26']);
});

test("a neighbour's visits and plan are out of reach", async () => {
  const home = await openHome(server);
  const { self: neighbour } = await addHome(server, home);
  const [job] = await home.visits();

  const answers = await Promise.all([
    neighbour.try.get(`C/jobs/${job.id}`),
    neighbour.try.get('C/jobs', { customerId: home.customer.id }),
    neighbour.try.get(`C/subscriptions/${job.subscriptionId}`),
    neighbour.try.post(`${home.path}/cancel`),
    move(neighbour, job, '01-19'),
  ]);

  expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(404));
});

test('monthly billing starts with the first visit, wherever it is moved to', async () => {
  const home = await openHome(server, {
    plan: { frequency: 'biweekly', billingMode: 'monthly' },
  });
  const { id } = await home.visitOn('01-12');

  await home.self.post(`C/jobs/${id}/reschedule`, { date: '2027-01-19' });
  await server.travelTo('2027-01-19 07:00');
  await home.owner.post(`C/jobs/${id}/reschedule`, { date: '2027-01-21' });
  await server.travelTo('2027-01-21 07:00');

  expect(await home.invoices()).toMatchObject([{ dueDate: '2027-01-19' }]);
});

describe('an unfinished visit', () => {
  const overdue = async ({ owner }) =>
    (await owner.get('C/jobs', { status: 'overdue' })).items;

  test('stays in view as overdue', async () => {
    const home = await openHome(server);

    await server.travelTo('2027-01-23 09:00');

    expect(await overdue(home)).toMatchObject([
      { date: '2027-01-12', customer: { name: home.customer.name } },
      { date: '2027-01-19' },
    ]);
  });

  test.each(['cancel', 'pause'])(
    'is not rebooked after a %s',
    async (action) => {
      const home = await openHome(server);

      await server.travelTo('2027-01-14 09:00');
      await home.owner.post(`${home.path}/${action}`);

      const jobIds = (await overdue(home)).map(({ id }) => id);

      expect(jobIds).toHaveLength(1);
      expect(
        await home.owner.post('C/overdue-jobs/rebook', { jobIds }),
      ).toEqual({ visitCount: 0 });
      expect(await home.dates()).toEqual([]);
      expect(await home.mail(/has moved/)).toEqual([]);
    },
  );

  test.each([
    ['rebook', { date: '2027-01-25' }, ['01-25', '01-26']],
    ['rebook', {}, ['01-26', '02-02']],
    ['skip', { reason: 'Weather' }, ['01-26', '02-02']],
    ['cancel', {}, ['01-26', '02-02']],
  ])('is cleared in bulk by %s %j', async (action, body, dates) => {
    const home = await openHome(server);

    await server.travelTo('2027-01-23 09:00');

    const jobIds = (await overdue(home)).map(({ id }) => id);

    await home.owner.post(`C/overdue-jobs/${action}`, { jobIds, ...body });

    expect(await overdue(home)).toEqual([]);
    expect(await home.dates(2)).toEqual(dates);
    expect(await home.mail(/has moved|couldn't/)).toHaveLength(
      action === 'cancel' ? 0 : 1,
    );
  });
});
