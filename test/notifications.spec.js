import { sendToCustomers } from '../server/src/modules/notifications/index.js';
import { addCustomer, openCompany } from '../server/test/support/company.js';
import { expect, expectAccessible, test } from './support/browser.js';

test('the owner rewords the welcome, and the next customer gets it', async ({
  server,
  open,
}) => {
  const company = await openCompany(server);
  const page = await open(company.owner, '/settings/messages/welcome');
  const message = page.getByRole('textbox', { name: 'Message' });

  await message.fill('Howdy !');
  await message.press('ArrowLeft');
  await page.getByRole('button', { name: 'First name' }).click();
  await expect(message).toBeFocused();
  await page.keyboard.type(', neighbor');

  await expect(message).toHaveValue('Howdy {{firstName}}, neighbor!');
  await expect(page.getByText('Howdy Alex, neighbor!')).toBeVisible();
  await expect(page.getByText('sent in 1 part')).toBeVisible();

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Message saved')).toBeVisible();

  const { email } = await addCustomer(company, { name: 'Ana Ruiz' });

  expect((await server.emailsTo(email))[0].text).toContain(
    'Howdy Ana, neighbor!',
  );
});

test('the link in marketing email unsubscribes on a tap, with no sign-in', async ({
  page,
  server,
}) => {
  const company = await openCompany(server);
  const customer = await addCustomer(company, { planId: null });
  const ctx = await server.contextOf(company.owner);

  async function sendOffer() {
    await sendToCustomers(ctx, [
      {
        customer,
        channel: 'email',
        subject: 'Offer',
        text: 'Hello',
        marketing: true,
      },
    ]);

    return server.emailsTo(customer.email);
  }

  const [{ text }] = await sendOffer();
  const unsubscribe = page.getByRole('button', { name: 'Unsubscribe' });

  await page.goto(/Unsubscribe: (\S+)/.exec(text)[1]);
  await expect(unsubscribe).toBeVisible();
  await expectAccessible(page);

  expect(await sendOffer()).toHaveLength(2);

  await unsubscribe.click();
  await expect(page.getByText("You're unsubscribed")).toBeVisible();

  expect(await sendOffer()).toHaveLength(2);
});
