import {
  addCustomer,
  openCompany,
  uploadPhoto,
} from '../server/test/support/company.js';
import { PASSWORD } from '../server/test/support/people.js';
import { expect, expectAccessible, PHONE, test } from './support/browser.js';

const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });
const press = (scope, name) => button(scope, name).click();
const type = (scope, name, text) =>
  scope.getByRole('textbox', { name, exact: true }).fill(text);
const title = (page) => page.getByRole('heading', { level: 1 });

test('acceptance check 1: a new company sees zeros and "Add your first plan"', async ({
  page,
}) => {
  await page.goto('/');
  await press(page, 'Create a company');
  await type(page, 'Company name', 'Fresh Cans');
  await type(page, 'Your name', 'Olive Owner');
  await type(page, 'Email', 'olive@example.com');
  await type(page, 'Password', PASSWORD);
  await press(page, 'Create company');

  await expect(title(page)).toHaveText('Fresh Cans');

  for (const figure of [
    '0 stops today',
    '0 skipped',
    '0 pending',
    '0 Active customers',
    '$0 Monthly recurring',
    '0 Failed payments',
    '0 Referral sign-ups',
    '0% Churn in 30 days',
    'January 2027: $0.00',
  ]) {
    await expect(button(page, figure)).toBeVisible();
  }

  await expectAccessible(page);

  await press(page, 'Add your first plan');

  const sheet = page.getByRole('dialog');

  await type(sheet, /name/i, 'Weekly');
  await type(sheet, /^Price/, '15');
  await page.keyboard.press('Enter');
  await expect(sheet).toBeHidden();
  await expect(title(page)).toHaveText('Plans & Zones');
  await page.goBack();

  await expect(page.getByText('Get ready for your first route')).toBeVisible();
  await expect(button(page, 'Add your first plan')).toBeHidden();
});

test("an owner watches today's figures change, opens their lists and exports it all", async ({
  server,
  open,
}) => {
  const company = await openCompany(server);
  const { owner } = company;
  const ada = await addCustomer(company, { name: 'Ada Moss' });

  await addCustomer(company, { name: 'Bo Reyes' });
  await owner.post('C/customers', {
    name: 'Wanda Waite',
    address: '1 Far Rd, Decatur, GA 30030',
  });

  const page = await open(owner, '/dashboard', PHONE);
  const people = button(page, /Ada Moss|Bo Reyes|Wanda Waite/);
  const [visit] = (await owner.get('C/jobs', { customerId: ada.id })).items;

  await expect(button(page, '0 stops today')).toBeVisible();

  await owner.post(`C/jobs/${visit.id}/reschedule`, { date: '2027-01-08' });
  await expect(button(page, '1 pending')).toBeVisible();

  await owner.post(`C/jobs/${visit.id}/complete`, {
    photoPaths: [await uploadPhoto(owner)],
  });

  for (const [card, names] of [
    ['1 of 1 stop done', [/Ada Moss/]],
    [/^1 unpaid invoice/, [/Ada Moss/]],
    ['30030 1', [/Wanda Waite/]],
    ['2 Active customers', [/Ada Moss/, /Bo Reyes/]],
  ]) {
    await press(page, card);
    await expect(people).toHaveText(names);
    await page.goBack();
  }

  await press(page, /^October 2026/);
  await button(page, /^December 2026/).hover();
  await expect(page.getByText('December 2026')).toBeVisible();
  await title(page).hover();
  await expect(page.getByText('October 2026')).toBeVisible();

  await press(page.getByRole('navigation'), /^More/);
  await press(page, /^Settings/);
  await press(page, /^Export your data/);

  const download = page.waitForEvent('download');

  await press(page, 'Download everything');

  expect((await download).suggestedFilename()).toBe(
    `${owner.slug}-2027-01-08.zip`,
  );
});
