import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it, onTestFinished } from 'vitest';

import { APPROVED, startStory } from '../billing/story.js';
import { addCustomer, openCompany } from '../support/company.js';
import { hire, inviteTokenFor, signUp } from '../support/people.js';
import { useServer } from '../support/use-server.js';

const server = useServer();

const requestExport = ({ companyId, accessToken }) =>
  fetch(`${server.url}/companies/${companyId}/export`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });

/** Each file's rows, by its name. */
async function exportOf(owner) {
  const response = await requestExport(owner);
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));

  return Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [
      name,
      parse(strFromU8(bytes), { bom: true, columns: true }),
    ]),
  );
}

async function addHoseTable({ companyId }, rows) {
  const { sql } = server.ctx.database;

  await sql('CREATE TABLE hoses (company_id uuid, label text, api_token text)');
  await sql(
    `INSERT INTO hoses SELECT $companyId, md5(number::text), 'hush'
     FROM generate_series(1, $rows::int) AS number`,
    { companyId, rows },
  );

  onTestFinished(() => sql('DROP TABLE hoses'));
}

it("gives the owner their company's records, and nobody else's", async () => {
  const notes = '=SUM(A1), "side" gate\nsecond line';
  const story = await startStory(server, {
    card: APPROVED,
    details: { name: 'José Núñez', notes, lat: 33.75, lng: -84.39 },
  });
  const rival = await openCompany(server, {
    company: { companyName: 'Rival' },
  });

  await addCustomer(rival);
  await story.visit();

  const files = await exportOf(story.owner);

  expect(files).toMatchObject({
    'companies.csv': [{ name: 'Sparkle Bins' }],
    'customers.csv': [
      {
        name: 'José Núñez',
        notes: `'${notes}`,
        lng: '-84.39',
        has_dog: 'false',
        bins: '[{"type": "trash", "count": 2}]',
      },
    ],
    'subscriptions.csv': [{ anchor_date: '2027-01-12' }],
    'invoices.csv': [{ number: '1', amount_cents: '2000', status: 'paid' }],
    'ledger_entries.csv': [{ cents: '2000' }],
    'closures.csv': [],
  });
  expect(JSON.stringify(files)).not.toContain(rival.owner.companyId);
});

it('leaves out passwords, tokens and sealed values', async () => {
  const company = await openCompany(server);
  const { owner } = company;
  const invitee = { name: 'Dev', email: 'dev@example.com', role: 'driver' };
  const customer = await addCustomer(company);

  await owner.post('C/invites', invitee);

  const [welcome] = await server.emailsTo(customer.email);
  const stored = await server.ctx.database.sql(
    `SELECT password_hash AS value FROM logins WHERE password_hash IS NOT NULL
     UNION SELECT token_hash FROM devices UNION SELECT token_hash FROM invites
     UNION SELECT token_hash FROM sign_in_links`,
  );
  const secrets = [
    ...stored.map(({ value }) => value),
    /\/link\/(\S+)/.exec(welcome.text)[1],
    await inviteTokenFor(server, invitee.email),
    owner.refreshToken,
  ];

  const files = await exportOf(owner);
  const everything = JSON.stringify(files);

  expect(files['invites.csv']).toMatchObject([invitee]);
  expect(files['deliveries.csv'][0]).not.toHaveProperty('sealed');
  expect(secrets.filter((secret) => everything.includes(secret))).toEqual([]);
});

it('takes in a table that is added later', async () => {
  const owner = await signUp(server);

  await addHoseTable(owner, 1200);

  const hoses = (await exportOf(owner))['hoses.csv'];

  expect(hoses).toHaveLength(1200);
  expect(Object.keys(hoses[0])).toEqual(['company_id', 'label']);
});

it('lets go of the database when the download is abandoned', async () => {
  const owner = await signUp(server);

  const locksOnHoses = () =>
    server.ctx.database.sql(
      `SELECT pid FROM pg_locks JOIN pg_stat_activity USING (pid)
       WHERE datname = current_database() AND relation = 'hoses'::regclass
         AND backend_type = 'client backend'`,
    );

  await addHoseTable(owner, 100_000);

  let received = 0;

  for await (const chunk of (await requestExport(owner)).body) {
    received += chunk.length;

    if (received > 50_000) break;
  }

  await expect.poll(locksOnHoses, { timeout: 20_000 }).toEqual([]);
});

it('refuses staff', async () => {
  const staff = await hire(server, await signUp(server), 'staff');

  expect((await requestExport(staff)).status).toBe(403);
});
