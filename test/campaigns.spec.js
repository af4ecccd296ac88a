import { enterCard } from '../server/test/support/cards.js';
import { addCustomer, openCompany } from '../server/test/support/company.js';
import { expect, expectAccessible, test } from './support/browser.js';

const PHONE = '+14045550142';

test('acceptance check 11: a day-0 drip step texts a new customer, and shows as sent', async ({
  server,
  open,
}) => {
  const { owner, plan } = await openCompany(server);
  const page = await open(owner, '/campaigns');
  const button = (name) => page.getByRole('button', { name, exact: true });
  const sheet = page.getByRole('dialog');

  await button('New drip').click();
  await sheet.getByRole('textbox', { name: 'Name' }).fill('Hello');
  await sheet.getByLabel('Starts').selectOption('When someone signs up');
  await button('Continue').click();

  await button('Add a step').click();
  await sheet.getByRole('radio', { name: 'Text message' }).click();
  await expect(sheet.getByLabel('Days after it starts')).toHaveValue('0');
  await sheet
    .getByRole('textbox', { name: 'Message' })
    .fill('Glad to have you, {{firstName}}!');
  await button('Save').click();
  await button('Start campaign').click();
  await expect(button('Stop campaign')).toBeVisible();

  const setup = await server.nobody.post(`/public/${owner.slug}/card-setups`);

  await enterCard(setup);
  await server.nobody.post(`/public/${owner.slug}/enrollments`, {
    name: 'Ana Ruiz',
    email: 'ana@example.com',
    phone: PHONE,
    address: '418 Maple Ave, Atlanta, GA 30301',
    planId: plan.id,
    smsConsent: true,
    acceptTerms: true,
    cardSetupId: setup.id,
  });

  expect((await server.textsTo(PHONE)).map(({ text }) => text)).toContain(
    'Sparkle Bins: Glad to have you, Ana!\nReply STOP to opt out.',
  );

  await page.getByRole('button', { name: /Sent 1/ }).click();
  await expect(sheet.getByRole('button', { name: /Ana Ruiz/ })).toContainText(
    'Sent',
  );
  await expectAccessible(page);
});

test('the owner designs a postcard, and prints it and its labels for leads', async ({
  server,
  open,
}) => {
  const company = await openCompany(server);

  await addCustomer(company, { name: 'Ana <b>& Ruiz', planId: null });

  const page = await open(company.owner, '/campaigns?kind=postcard');
  const sheet = page.getByRole('dialog');
  const printed = page.frameLocator('iframe[title="Batch 1"]');

  await page.getByRole('button', { name: 'Your street' }).click();
  await page.getByRole('textbox', { name: 'Headline' }).fill('Suds & more');
  await expect(page.getByLabel('Front of the postcard')).toContainText(
    'Suds & more',
  );

  await page.getByRole('button', { name: 'New batch' }).click();
  await sheet.getByRole('radio', { name: 'Leads' }).click();
  await expect(sheet.getByText('1 card', { exact: true })).toBeVisible();
  await sheet.getByRole('button', { name: 'Make the batch' }).click();

  await expect(printed.locator('#front')).toContainText('Suds & more');
  await expect(printed.locator('section')).toHaveText(['', /Ana <b>& Ruiz/]);

  await page.getByLabel('Print as').selectOption('Mailing labels');
  await expect(printed.locator('section')).toHaveText([/Ana <b>& Ruiz/]);
});
