import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';

import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { giveCard } from '../support/cards.js';
import { createClient, fileForm } from '../support/client.js';
import { addCustomer, makePhoto, openCompany } from '../support/company.js';
import { stopSharedServer } from '../support/use-server.js';
import { startCluster } from './support/cluster.js';

const TUESDAY = '2027-01-12';
const FAULTS = 7;
const STOPS_A_FAULT = 3;
const NOT_JSON = /^[^{]/m;

let cluster;
let owner;
let stopsLeft;
let failedAnswers;

const eventually = (check) =>
  vi.waitFor(check, { timeout: 50_000, interval: 100 });

let turn = 0;

/** The owner, who also drives, on each process in turn as behind a proxy. */
const api = () => createClient(cluster.servers[(turn += 1) % 2].url, owner);

beforeAll(stopSharedServer);

beforeAll(async () => {
  cluster = await startCluster();

  const { url } = cluster.servers[0];
  const company = await openCompany({ url, nobody: createClient(url) });
  const customers = new Map();

  ({ owner } = company);

  for (let home = 0; home < FAULTS * STOPS_A_FAULT; home += 1) {
    const phone = `+14045550${100 + home}`;
    const customer = await addCustomer(company, { phone, smsConsent: true });

    await giveCard(owner, customer);

    customers.set(customer.id, customer);
  }

  const routes = await owner.post('C/routes/auto-assign', { date: TUESDAY });
  const jobs = await owner.get('C/jobs', { date: TUESDAY });

  await owner.post(`C/routes/${routes.items[0].id}/publish`);
  await cluster.passMinutes(1);

  stopsLeft = jobs.items.map(({ id, customerId }) => ({
    jobId: id,
    customer: customers.get(customerId),
  }));
}, 180_000);

beforeEach(() => {
  failedAnswers = [];
  cluster.vendors.mail.emails.length = 0;
  cluster.vendors.notifier.texts.length = 0;
});

afterAll(() => cluster?.close());

/** Sends as the app's outbox does: with one key, until it is acknowledged. */
function deliver(path, data) {
  const key = { 'Idempotency-Key': randomUUID() };

  return eventually(async () => {
    const { status, body } = await api().try.post(path, data, key);

    if (status < 300) return body;

    failedAnswers.push(`${status} ${body.code}`);

    throw new Error(body.message);
  });
}

async function workStop(stop) {
  const photo = await deliver('/media', fileForm(await makePhoto(), 'bin.jpg'));

  await deliver(`C/jobs/${stop.jobId}/complete`, { photoPaths: [photo.path] });

  return { ...stop, photo };
}

const workStops = (count = STOPS_A_FAULT) =>
  Promise.all(stopsLeft.splice(0, count).map(workStop));

const invoicesOf = async ({ customer }) =>
  (await api().get('C/invoices', { customerId: customer.id })).items;

async function expectEachEffectOnce(stop) {
  const { billing, mail, notifier } = cluster.vendors;
  const { email, phone } = stop.customer;

  const invoices = await invoicesOf(stop);
  const emails = mail.emails.filter(({ to }) => to === email);
  const texts = notifier.texts.filter(({ to }) => to === phone);

  expect(await api().get(`C/jobs/${stop.jobId}`)).toMatchObject({
    status: 'done',
    photoPaths: [stop.photo.path],
  });
  expect((await api().try.get(stop.photo.url)).status).toBe(200);

  expect(invoices).toMatchObject([{ status: 'paid', amountCents: 2000 }]);
  expect(await billing.movements({ invoiceId: invoices[0].id })).toMatchObject([
    { status: 'succeeded', cents: 2000 },
  ]);

  expect(emails.map(({ subject }) => subject).sort()).toEqual([
    'Your first clean is done',
    'Your receipt from Sparkle Bins',
  ]);
  expect(texts.map(({ text }) => /is paid/.test(text)).sort()).toEqual([
    false,
    true,
  ]);
}

async function expectRecovery(stops) {
  await eventually(async () => {
    await cluster.passMinutes(1);
    await Promise.all(stops.map(expectEachEffectOnce));
  });

  // Whatever was done and not recorded would be done again by now.
  await cluster.passMinutes(10);
  await Promise.all(stops.map(expectEachEffectOnce));

  expect(stops).toHaveLength(STOPS_A_FAULT);
  expect(failedAnswers.filter((each) => each !== '503 unavailable')).toEqual(
    [],
  );
  expect(cluster.servers.filter((server) => !server.isRunning())).toEqual([]);
}

const printed = (pattern) =>
  Promise.any(cluster.servers.map((server) => server.printed(pattern)));

it.each([
  ['mail', 'mail', 'email'],
  ['texts', 'notifier', 'sms'],
])('works on without %s, and sends it all later', async (_, name, channel) => {
  const vendor = cluster.vendors[name];

  vendor.isDown = true;

  const stops = await workStops();

  await printed(new RegExp(`"${channel}","msg":"A message was not accepted`));

  vendor.isDown = false;

  expect(failedAnswers).toEqual([]);

  await expectRecovery(stops);
});

it('works on without payments, and charges later', async () => {
  cluster.vendors.billing.isDown = true;

  const stops = await workStops();

  await cluster.passMinutes(1);

  expect(await invoicesOf(stops[0])).toMatchObject([{ status: 'open' }]);

  cluster.vendors.billing.isDown = false;

  await expectRecovery(stops);
});

it('acknowledges no photo while the files folder is gone', async () => {
  const { filesDir } = cluster;
  const [first] = await workStops(1);

  await rename(filesDir, `${filesDir}-away`);

  const rest = workStops(2);

  await eventually(() => expect(failedAnswers).not.toEqual([]));

  expect((await api().try.get(first.photo.url)).status).toBe(503);

  await rename(`${filesDir}-away`, filesDir);
  await expectRecovery([first, ...(await rest)]);
});

it('loses PostgreSQL just as a text goes out, and sends it once', async () => {
  const { databaseLink, vendors, servers } = cluster;

  const isCut = vendors.during('sendSms', databaseLink.cut);
  const working = [workStops(2), isCut.then(() => workStops(1))];

  await eventually(() => expect(failedAnswers).not.toEqual([]));

  for (const { url } of servers) {
    expect(await createClient(url).try.get('/health')).toMatchObject({
      status: 503,
      body: { code: 'unavailable', message: 'Try again later' },
    });
  }

  databaseLink.restore();

  await expectRecovery((await Promise.all(working)).flat());

  for (const { output } of servers) expect(output).not.toMatch(NOT_JSON);
});

it.each([
  ['a card is charged', 'charge'],
  ['a text goes out', 'sendSms'],
])('loses a process just as %s, and does it once', async (_, method) => {
  const { vendors, servers } = cluster;

  // An email that happened to be in flight would be left for the office.
  vendors.mail.isDown = true;

  const killed = vendors.during(method, (number) =>
    servers[number].stop('SIGKILL').then(() => number),
  );
  const working = [workStops(2), killed.then(() => workStops(1))];

  await killed.then(cluster.endWaits);
  await cluster.startServer(await killed);

  vendors.mail.isDown = false;

  await expectRecovery((await Promise.all(working)).flat());
});
