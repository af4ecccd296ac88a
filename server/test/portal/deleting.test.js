import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { latestTicketLink } from '../help/support.js';
import { complete, openHome, sendDriver } from '../schedule/home.js';
import { enterCard, giveCard } from '../support/cards.js';
import { createClient } from '../support/client.js';
import { uploadPhoto } from '../support/company.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const PERSON = {
  name: 'Zenobia Quillfeather',
  email: 'zq.private@example.com',
  phone: '404 555 0177',
  address: '7731 Wintergreen Hollow, Atlanta, GA 30301',
  smsConsent: true,
};

const PIN = { lat: 33.987654, lng: -84.456789 };

const NOTES = {
  gateCode: 'xyzzy gate',
  placementNote: 'xyzzy shed',
  notes: 'xyzzy office note',
  tags: ['xyzzy tag'],
};

/**
 * Whatever they or others write about them in the story has "xyzzy" in it.
 * "Zenobia Q." stays in the reward message that their referrer was sent.
 */
const TRACES =
  'zenobia(?! q\\.)|quillfeather|zq\\.private|4045550177|wintergreen|33\\.987654|xyzzy ';

const deleteAccount = (self) =>
  self.try.post('C/portal/delete-account', { understood: true });

/** Each `table.column` with a trace, in the product's tables and its queue's. */
async function placesWithTraces() {
  const { sidePool } = server.ctx.database;
  const found = [];

  const { rows: tables } = await sidePool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'pgboss')`,
  );

  for (const { name } of tables) {
    const { rows } = await sidePool.query(
      `SELECT DISTINCT cell.key
       FROM ${name} AS record, jsonb_each_text(to_jsonb(record)) AS cell
       WHERE cell.value ~* $1`,
      [TRACES],
    );

    found.push(...rows.map(({ key }) => `${name}.${key}`));
  }

  return found;
}

async function signUpOnline({ owner, plan, customer: referrer }) {
  const setup = await server.nobody.post(`/public/${owner.slug}/card-setups`);

  await enterCard(setup);

  const { customer, job, signIn } = await server.nobody.post(
    `/public/${owner.slug}/enrollments`,
    {
      ...PERSON,
      planId: plan.id,
      bins: [{ type: 'trash', count: 2 }],
      acceptTerms: true,
      cardSetupId: setup.id,
      referralCode: referrer.referralCode,
    },
  );
  const path = `C/customers/${customer.id}`;

  await owner.patch(path, NOTES);
  await owner.put(`${path}/pin`, PIN);

  return { owner, customer, job, path, self: createClient(server.url, signIn) };
}

const startDrip = ({ owner }) =>
  owner.post('C/campaigns', {
    name: 'Welcome',
    kind: 'drip',
    trigger: 'enrolled',
    status: 'active',
    steps: [
      { delayDays: 0, channel: 'sms', template: 'Hello {{firstName}}' },
      { delayDays: 30, channel: 'email', template: 'Hello {{name}}' },
    ],
  });

async function redeemGift({ owner, self }) {
  const { code } = await owner.post('C/gift-cards', {
    kind: 'digital',
    initialCents: 500,
    recipientEmail: PERSON.email,
  });

  await self.post('C/gift-cards/redeem', { code });
}

async function writeToEveryone({ owner, self }) {
  const [thread] = (await self.get('C/threads')).items;
  const messages = `C/threads/${thread.id}/messages`;

  await self.post(messages, {
    text: 'xyzzy hello',
    photoPath: await uploadPhoto(self),
  });
  await owner.post(messages, { text: 'xyzzy reply', channel: 'sms' });
  await self.post('C/tickets', { subject: 'xyzzy help', body: 'xyzzy more' });
  await server.nobody.post((await latestTicketLink(server)).api, {
    body: 'xyzzy answer',
  });
}

async function haveFirstClean({ self, path, job }, driver) {
  await server.travelTo('2027-01-12 09:00');
  await driver.post('C/shifts/start');
  await driver.post('C/stop-reports', {
    jobId: job.id,
    reason: 'bins_not_out',
    note: 'xyzzy report',
  });
  await driver.post(`C/jobs/${job.id}/skip`, {
    reason: 'Other',
    note: 'xyzzy skip',
  });
  await complete(driver, job);
  await self.put(`${path}/onboarding/rating`, {
    rating: 2,
    comment: 'xyzzy lid',
  });
  await server.runDueWork();
}

it('leaves no trace of a customer in any table, and the books as they were', async () => {
  const neighbour = await openHome(server);
  const driver = await sendDriver(server, neighbour);

  await startDrip(neighbour);

  const home = await signUpOnline(neighbour);
  const { owner, self, customer, path } = home;

  await redeemGift(home);
  await self.patch(path, { placementPhotoPath: await uploadPhoto(self) });
  await self.patch(path, { placementPhotoPath: await uploadPhoto(self) });
  await writeToEveryone(home);
  await haveFirstClean(home, driver);
  await server.nobody.post('/auth/codes', { email: PERSON.email });
  await server.finishJobs();

  const list = async (resource, query) =>
    (await owner.get(resource, { customerId: customer.id, ...query })).items;

  const books = async () =>
    (await list('C/invoices')).map(({ number, status, amountCents }) => [
      number,
      status,
      amountCents,
    ]);

  expect(await books()).toEqual([[expect.anything(), 'paid', 2000]]);
  expect(await placesWithTraces()).toEqual(
    expect.arrayContaining([
      'public.customers.name',
      'public.notices.title',
      'public.tickets.body',
    ]),
  );

  const before = await books();

  expect((await deleteAccount(self)).status).toBe(200);

  await server.finishJobs();

  expect(await placesWithTraces()).toEqual([]);
  expect(await readdir(join(server.filesDir, owner.companyId))).toEqual([]);
  expect(await books()).toEqual(before);
  expect(await list('C/jobs', { status: 'pending' })).toEqual([]);
  expect(await owner.get(path)).toMatchObject({
    subscription: { status: 'cancelled' },
    paymentCustomerRef: null,
  });
  expect((await self.try.get('C/portal')).status).toBe(401);
  expect((await neighbour.read()).creditBalanceCents).toBe(1000);
  expect(await neighbour.dates(1)).toEqual(['01-12']);
});

it('waits until an unpaid invoice is settled, and changes nothing meanwhile', async () => {
  const { owner, self, customer, visitOn, read } = await openHome(server);

  await server.travelTo('2027-01-12 09:00');
  await complete(owner, await visitOn('01-12'));

  expect((await deleteAccount(self)).body.code).toBe('unpaid');
  expect(await read()).toMatchObject({ name: customer.name, status: 'active' });

  await giveCard(self, customer);
  await server.runDueWork();

  expect((await deleteAccount(self)).status).toBe(200);
});
