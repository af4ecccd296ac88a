import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';

import { withClient } from '@curbloop/dev/postgres';
import { startMailCatcher } from '@curbloop/dev/stand-ins/mail-catcher';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { createClient, fileForm } from '../support/client.js';
import {
  addCustomer,
  makePhoto,
  openCompany,
  uploadPhoto,
} from '../support/company.js';
import { createDatabase } from '../support/databases.js';
import { PASSWORD } from '../support/people.js';
import { connectSocket } from '../support/sockets.js';
import { stopSharedServer } from '../support/use-server.js';
import { runScript } from './support/processes.js';
import { startWebProxy } from './support/proxies.js';
import { copyRelease, PROJECT } from './support/release.js';

const FINGERPRINT = Array(32).fill('AB').join(':');

const HOME = {
  name: 'Rosalind Okafor',
  email: 'rosalind@example.com',
  phone: '+14045550142',
  address: '48 Larkspur Ln, Atlanta, GA 30301',
};

let release, database, mail, settings, servers, proxy, company;

const runEntry = (changes) =>
  runScript(join(release, 'server/src/main.js'), { ...settings, ...changes });

const emailTo = (address, subject) =>
  vi.waitUntil(
    () =>
      mail.emails.find(
        (email) => email.to === address && subject.test(email.subject),
      ),
    { timeout: 30_000 },
  );

beforeAll(stopSharedServer);

beforeAll(async () => {
  [release, database, mail] = await Promise.all([
    copyRelease(),
    createDatabase(null),
    startMailCatcher(),
  ]);

  settings = {
    DATABASE_URL: database.url,
    SECRET: randomBytes(48).toString('base64'),
    APP_URL: 'https://app.example.com',
    SMTP_URL: mail.url,
    MAIL_FROM: 'mail@example.com',
    FILES_DIR: join(release, 'files'),
    HOST: '127.0.0.1',
    PORT: '0',
    TRUSTED_PROXIES: '1',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  };

  servers = [runEntry(), runEntry()];

  await Promise.all(servers.map((server) => server.listening()));

  proxy = await startWebProxy(servers, '203.0.113.1');
  proxy.nobody = createClient(proxy.url);
  company = await openCompany(proxy);
}, 120_000);

afterAll(async () => {
  proxy?.close();

  await Promise.all(servers.map((server) => server.stop()));
  await Promise.all([
    mail.close(),
    database.drop(),
    rm(release, { recursive: true }),
  ]);
});

it('names every missing or weak setting, and does not start', async () => {
  const entry = runEntry({ SECRET: 'changeme'.repeat(5), SMTP_URL: '' });

  expect(await entry.exitCode).toBe(1);
  expect(entry.output).toMatch(/SECRET is weak.*\n.*SMTP_URL must be/);
  expect(entry.output).not.toContain('changeme');
});

it('migrates once when two processes start together', async () => {
  const { rows } = await withClient(database.url, (client) =>
    client.query('SELECT name, xmin::text AS transaction FROM migrations'),
  );

  expect(rows.map(({ name }) => name).sort()).toEqual(
    (await readdir(join(release, 'server/migrations'))).sort(),
  );
  expect(new Set(rows.map(({ transaction }) => transaction)).size).toBe(1);
});

it('takes a company from sign-up to a check for an emailed invoice', async () => {
  const { owner } = company;
  const { id: customerId } = await addCustomer(company, HOME);
  const [job] = (await owner.get('C/jobs', { customerId })).items;

  await owner.post(`C/jobs/${job.id}/complete`, {
    photoPaths: [await uploadPhoto(owner)],
  });

  const { text } = await emailTo(HOME.email, /^Invoice/);
  const [invoice] = (await owner.get('C/invoices', { customerId })).items;
  const check = { method: 'check', cents: 2000 };

  expect(text).toContain('Amount due: $20.00');
  expect(text).toContain('https://app.example.com/');
  expect(invoice.status).toBe('open');
  expect(
    await owner.post(`C/invoices/${invoice.id}/payments`, check),
  ).toMatchObject({ status: 'paid' });
});

it('pretends to no service, and has no development routes', async () => {
  expect((await company.owner.get('/me')).services).toMatchObject({
    billing: false,
    sms: false,
    email: true,
  });
  expect((await proxy.nobody.try.post('/dev/clock', {})).status).toBe(404);
});

it("serves the web app, compressed, at the API's address", async () => {
  const get = (path, headers) => proxy.nobody.try.get(path, null, headers);

  const page = await get('/customers', { Accept: 'text/html' });
  const script = await get('/app.js', { 'Accept-Encoding': 'br' });

  expect(page.body).toBe('<title>Curbloop</title>');
  expect(script.body).toBe('start()');
  expect(script.headers.get('Content-Encoding')).toBe('br');
});

it('serves a photo from whichever process is asked', async () => {
  const form = fileForm(await makePhoto(), 'bin.jpg');
  const photo = await company.owner.post('/media', form);
  const stored = await readFile(join(settings.FILES_DIR, photo.path));

  for (const { url } of servers) {
    const response = await fetch(url + photo.url);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(stored);
  }
});

it('takes no photos when it starts without the folder that has the others', async () => {
  const entry = runEntry({ FILES_DIR: join(release, 'unmounted') });
  const form = fileForm(await makePhoto(), 'bin.jpg');

  onTestFinished(() => entry.stop());

  await entry.listening();

  const { accessToken } = company.owner;
  const owner = createClient(entry.url, { accessToken });

  expect((await owner.try.post('/media', form)).status).toBe(503);
  expect(entry.output).toContain('FILES_DIR is out of reach');
});

it('counts wrong passwords by the real client, across processes', async () => {
  const { email } = company.owner;
  const elsewhere = await startWebProxy(servers, '203.0.113.2');
  const statuses = [];

  onTestFinished(elsewhere.close);

  for (let guess = 0; guess < 11; guess += 1) {
    const { status } = await createClient(elsewhere.url).try.post(
      '/auth/login',
      { email, password: 'not the password' },
      { 'X-Forwarded-For': `198.51.100.${guess}` },
    );

    statuses.push(status);
  }

  expect(statuses).toEqual([...Array(10).fill(401), 429]);
  expect(
    await proxy.nobody.post('/auth/login', { email, password: PASSWORD }),
  ).toMatchObject({ role: 'owner' });
});

it('tells phones which app opens its links', async () => {
  const read = (name) => proxy.nobody.get(`/.well-known/${name}`);

  expect(await read('apple-app-site-association')).toMatchObject({
    applinks: { details: [{ appIDs: ['ABCDE12345.com.curbloop.app'] }] },
  });
  expect((await read('assetlinks.json'))[0].target).toMatchObject({
    package_name: 'com.curbloop.app',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

it('finishes a request that had begun when it is told to stop', async () => {
  const { owner } = company;
  const [leaving] = servers;
  const invite = { name: 'Dee', email: 'dee@example.com', role: 'driver' };

  await connectSocket(leaving, owner);

  const slow = request(`${leaving.url}/companies/${owner.companyId}/invites`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${owner.accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });

  await once(slow, 'continue');

  leaving.stop('SIGTERM');

  await leaving.printed(/Stopping/);

  leaving.stop('SIGTERM');

  const [answer] = await once(slow.end(JSON.stringify(invite)), 'response');

  expect(answer.resume().statusCode).toBe(201);
  expect(await leaving.exitCode).toBe(0);
  expect(leaving.output).not.toMatch(/"level":[56]0/);

  await emailTo(invite.email, /^Join/);
});

it('has logged no secret or personal detail', () => {
  const { email, accessToken, refreshToken } = company.owner;
  const log = servers.map(({ output }) => output).join('');

  const secrets = [settings.SECRET, PASSWORD, accessToken, refreshToken];
  const details = [email, 'signature=', ...Object.values(HOME)];

  expect(log).toContain('/auth/signup');
  expect([...secrets, ...details].filter((each) => log.includes(each))).toEqual(
    [],
  );
});

it('keeps the development entry out of its database', async () => {
  const entry = runScript(join(PROJECT, 'dev/api.js'), settings);

  onTestFinished(() => entry.stop());

  expect(await entry.exitCode).toBe(1);
  expect(entry.output).toContain('The production server has used the database');
});
