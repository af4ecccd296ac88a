import { readFile } from 'node:fs/promises';

import { addCustomer, openCompany } from '../server/test/support/company.js';
import { hire, signUp } from '../server/test/support/people.js';
import { expect, PHONE, test } from './support/browser.js';

const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });
const field = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true });

async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) {
    await field(page, name).fill(value);
  }
}

async function submit(page, name) {
  await button(page.getByRole('dialog'), name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a new owner sets up a plan, a zone and the depot, and schedules a customer', async ({
  server,
  open,
}) => {
  const owner = await signUp(server);
  const page = await open(owner, '/plans');

  await button(page, 'Add a plan').click();
  await fill(page, {
    'Plan name': 'Weekly',
    'Price a visit': '15',
    'Each extra bin': '5',
  });
  await submit(page, 'Save plan');

  await button(page, 'Add a zone').click();
  await fill(page, {
    'Zone name': 'North',
    'ZIP codes': 'Atlanta 30301-1234\n30305-30306',
  });
  await page.getByLabel('Service day').selectOption({ label: 'Tuesday' });
  await submit(page, 'Save zone');
  await expect(page.getByText('30301, 30305, 30306')).toBeVisible();

  await button(page, 'Set the depot').click();
  await fill(page, { 'Depot address': '1 Depot Way, 30318' });
  await submit(page, 'Save depot');
  await expect(button(page, 'Move pin')).toBeVisible();

  await button(page, 'Customers').click();
  await button(page, 'Add your first customer').click();
  await fill(page, { Name: 'Zoë Park', Address: '418 maple ave 30301' });
  await button(page, 'More: Recycling').click();
  await page
    .getByRole('combobox', { name: 'Plan' })
    .selectOption({ label: 'Weekly · $20 a visit' });
  await page.getByRole('radio', { name: 'Tue, Jan 19' }).click();
  await submit(page, 'Save customer');

  await expect(page.getByRole('heading', { name: 'Zoë Park' })).toBeVisible();
  expect((await owner.get('C/jobs')).items[0]).toMatchObject({
    date: '2027-01-19',
    amountCents: 2000,
  });

  await button(page, 'Add customer').click();
  await fill(page, { Address: '418 Maple Avenue, 30301' });
  await expect(page.getByText('Zoë Park has the same address')).toBeVisible();
});

test('staff on a phone tag, export, find and edit customers', async ({
  server,
  open,
}) => {
  const company = await openCompany(server);
  const { owner } = company;
  const { id } = await addCustomer(company, {
    name: 'José Díaz',
    phone: '4045550123',
  });

  await addCustomer(company, { name: 'Ann Lee' });
  await addCustomer(company, { name: 'Bob Ray' });

  const page = await open(
    await hire(server, owner, 'staff'),
    '/customers',
    PHONE,
  );

  await button(page, 'More for this list').click();
  await page.getByRole('dialog').getByText('Select', { exact: true }).click();
  await button(page, 'Select all').click();
  await page.getByRole('checkbox', { name: 'Select Bob Ray' }).click();

  const downloading = page.waitForEvent('download');

  await button(page, 'Export').click();

  const csv = await readFile(await (await downloading).path(), 'utf8');

  expect(csv.match(/Ann Lee|Bob Ray|José Díaz/g)).toEqual([
    'Ann Lee',
    'José Díaz',
  ]);

  await button(page, 'Tag').click();
  await fill(page, { 'Tags to add': 'HOA' });
  await submit(page, 'Save tags');

  expect((await owner.get('C/customers', { tag: 'HOA' })).total).toBe(2);

  await page.getByPlaceholder('Name, address').fill('(404) 555-01');
  await expect(page.getByText('1 match', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /José Díaz/ }).click();
  await button(page, 'Edit notes and tags').click();
  await fill(page, { Notes: 'Call first' });

  // A colleague's edit to another field, made meanwhile, must stand.
  await owner.patch(`C/customers/${id}`, { tags: ['HOA', 'VIP'] });
  await submit(page, 'Save');

  expect(await owner.get(`C/customers/${id}`)).toMatchObject({
    notes: 'Call first',
    tags: ['HOA', 'VIP'],
  });

  await page.getByRole('radio', { name: 'History' }).click();
  await expect(page.getByText('Edited the notes')).toBeVisible();
});
