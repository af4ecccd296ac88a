import { readFile } from 'node:fs/promises';

import { addCustomer, openCompany } from '../server/test/support/company.js';
import { expect, expectAccessible, test } from './support/browser.js';

const button = (within, name) =>
  within.getByRole('button', { name, exact: true });

async function chooseFile(page, buttonName, text) {
  const chooser = page.waitForEvent('filechooser');

  await button(page, buttonName).click();
  await (
    await chooser
  ).setFiles({
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}

test('an owner maps, previews, imports and undoes a customer file', async ({
  server,
  open,
}) => {
  const { owner } = await openCompany(server);
  const page = await open(owner, '/import');
  const customers = async () => (await owner.get('C/customers')).items;

  await chooseFile(
    page,
    'Choose a file',
    'Who;Address\nAnn Lee;5 Oak St 30301\nBo Diaz;PO Box 7 30301',
  );
  await expect(button(page, 'Continue')).toBeDisabled();
  await page.getByLabel('Who').selectOption('name');
  await button(page, 'Continue').click();

  await page
    .getByRole('combobox', { name: 'Plan' })
    .selectOption({ label: 'Weekly · $15' });
  await button(page, 'Preview').click();
  await expect(page.getByText(/is a PO box/)).toBeVisible();
  await expectAccessible(page);
  expect(await customers()).toEqual([]);

  const download = page.waitForEvent('download');

  await button(page, 'Download the rows to fix').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Bo Diaz,PO Box 7',
  );

  await button(page, 'Import 1 customer').click();
  await expect(page.getByText('Goes live on Mon, Feb 1')).toBeVisible();
  expect(await customers()).toMatchObject([
    { name: 'Ann Lee', status: 'active' },
  ]);

  await button(page, 'Undo this import').click();
  await button(page, 'Undo import').click();
  await expect(page.getByText('This import was undone')).toBeVisible();
  expect(await customers()).toEqual([]);
});

test('an address file places one home, and the office places another', async ({
  server,
  open,
}) => {
  const company = await openCompany(server);

  await addCustomer(company, { address: '5 Oak Street, 30301' });

  const bo = await addCustomer(company, {
    name: 'Bo Diaz',
    address: '9 New Rd, 30301',
  });
  const page = await open(company.owner, '/addresses');

  await chooseFile(
    page,
    'Upload an address file',
    'number,street,zip,lat,lng\n5,OAK ST,30301,33.84,-84.47',
  );
  await expect(page.getByText('1 of 2 homes have an exact pin')).toBeVisible();

  await page.getByRole('button', { name: /Bo Diaz/ }).click();

  const map = page.getByRole('application', { name: /Move the pin/ });

  await map.hover();
  await page.mouse.down();
  await map.hover({ position: { x: 40, y: 300 } });
  await page.mouse.up();
  await map.press('ArrowUp');
  await expectAccessible(page);
  await button(page, 'Save pin').click();
  await expect(page.getByText('2 of 2 homes have an exact pin')).toBeVisible();

  const moved = await company.owner.get(`C/customers/${bo.id}`);

  expect(moved.pinSource).toBe('manual');
  expect(moved.lat).toBeGreaterThan(bo.lat);
  expect(moved.lng).toBeGreaterThan(bo.lng);
});
