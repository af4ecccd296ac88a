import { APPROVED_CARD } from '@curbloop/dev/stand-ins/card-page';

import { processorLog, startStory } from '../server/test/billing/story.js';
import { uploadPhoto } from '../server/test/support/company.js';
import { emailedCodeFor, hire } from '../server/test/support/people.js';
import { expect, expectAccessible, PHONE, test } from './support/browser.js';

const button = (within, name) =>
  within.getByRole('button', { name, exact: true });
const field = (within, name) =>
  within.getByRole('textbox', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

/** Goes through the sign-up form, where the link's code must show as `note`. */
async function enrollBen(page, note) {
  await field(page, 'Street address').fill('77 Laurel Ct');
  await field(page, 'ZIP code').fill('30301');
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: /^Weekly/ }).click();
  await button(page, 'Continue').click();

  await expect(page.getByText(note)).toBeVisible();
  await field(page, 'Name').fill('Ben Okafor');
  await field(page, 'Email').fill('ben@example.com');
  await field(page, 'Email').press('Enter');

  await page.getByRole('checkbox', { name: /these terms/ }).click();
  await button(page, 'Add a card').click();
  await page.getByLabel('Card number').fill(APPROVED_CARD);
  await button(page, 'Save card').click();
  await button(page, 'Confirm').click();
  await expect(
    page.getByRole('heading', { name: "You're booked" }),
  ).toBeVisible();
}

const findBen = async (owner) =>
  (await owner.get('C/customers', { q: 'Ben Okafor' })).items[0];

test('acceptance check 9: a referred friend pays a first invoice, and both get $10 once', async ({
  server,
  open,
  page: ben,
}) => {
  const story = await startStory(server, { details: { name: 'Ana Lopez' } });
  const { owner } = story;
  const ana = await open(story.customer, '/refer', PHONE);

  await expect(ana.getByText('Nobody yet')).toBeVisible();
  await ben.goto(await ana.getByText('?ref=').textContent());
  await enrollBen(ben, '$10 referral credit');
  await expect(ana.getByText('First clean booked')).toBeVisible();

  const { id: customerId } = await findBen(owner);
  const visits = (await owner.get('C/jobs', { customerId })).items;
  const photoPaths = [await uploadPhoto(owner)];

  for (const { id } of visits.slice(0, 2)) {
    await owner.post(`C/jobs/${id}/complete`, { photoPaths });
    await server.finishJobs();
  }

  await expect(ana.getByText('Reward earned')).toBeVisible();
  await expect(ana.getByText('+$10')).toHaveCount(1);
  await expectAccessible(ana);

  await ben.goto('/wallet?view=balance');
  await expect(ben.getByText('+$10.00')).toHaveCount(1);

  expect((await story.wallet()).creditBalanceCents).toBe(1000);
  expect(await processorLog(server)).toEqual([
    'charge 1500 succeeded',
    'charge 500 succeeded',
  ]);

  const office = await open(owner, '/referrals');

  await expect(office.getByText('1 sign-up, 1 converted')).toBeVisible();
  await button(office, 'Change rewards').click();
  await office.getByLabel('For the friend who signs up').fill('15');
  await button(office, 'Save').click();
  await expect(shown(ana, 'Give $15, get $10')).toBeVisible();
});

test('acceptance check 10: a $25 gift card pays a $20 invoice, leaves $5, and is rejected a second time', async ({
  server,
  open,
  page,
}) => {
  const story = await startStory(server);
  const invoice = await story.visit();
  const { email } = story.customer;
  const office = await open(story.owner, '/gift-cards');

  await expect(office.getByText('No gift cards yet')).toBeVisible();
  await button(office, 'Send a gift card').click();
  await field(office, 'Amount').fill('25');
  await field(office, "Recipient's email").fill(email);
  await field(office, 'Message (optional)').fill('Happy birthday');
  await button(office, 'Issue and email').click();
  await expect(office.getByText('Email sent')).toBeVisible();

  const { text } = (await server.emailsTo(email)).at(-1);
  const [link, code] = /http\S+code=(\w+)/.exec(text);

  await page.goto(link);
  await expect(page.getByText('Happy birthday')).toBeVisible();
  await button(page, "I'm already a customer").click();
  await field(page, 'Email').fill(email);
  await field(page, 'Email').press('Enter');

  const codeField = page.getByRole('textbox', { name: /code/i });

  await codeField.waitFor();
  await codeField.fill(await emailedCodeFor(server, email));
  await page.keyboard.press('Enter');
  await button(page, 'Redeem').click();

  await expect(
    page.getByText('$20.00 went toward what was owed, and $5.00 is left'),
  ).toBeVisible();
  await expect(shown(page, "You're all paid up")).toBeVisible();

  await button(page, 'Redeem a gift card').click();
  await field(page, 'Gift code').fill(code.toLowerCase());
  await button(page, 'Redeem').click();
  await expect(page.getByText('has already been redeemed')).toBeVisible();

  await expect(office.getByText('$20.00 spent on invoice 1')).toBeVisible();
  await expect(
    office.getByRole('button', { name: '$5.00 In use' }),
  ).toBeVisible();
  await expectAccessible(office);

  expect((await story.read(invoice)).status).toBe('paid');
  expect((await story.wallet()).giftBalanceCents).toBe(500);
});

test('a printed card works for a newcomer once staff have sold it', async ({
  server,
  open,
  page,
}) => {
  const { owner } = await startStory(server);
  const office = await open(owner, '/gift-cards/printed');

  await button(office, 'Make a batch').click();
  await field(office, 'Name').fill('Spring fair');
  await office.getByRole('radio', { name: '$50' }).click();
  await button(office, 'Make the cards').click();

  const codes = office.frameLocator('iframe').locator('code');

  await expect(codes).toHaveCount(10);

  const path = `/gift/${owner.slug}?code=${await codes.first().textContent()}`;

  await page.goto(path);
  await expect(page.getByText("hasn't been activated yet")).toBeVisible();

  const staff = await open(await hire(server, owner, 'staff'), path, PHONE);

  await button(staff, 'Open in Gift cards').click();
  await staff.getByRole('button', { name: 'Not sold yet' }).click();
  await button(staff, 'Activate').click();
  await expect(staff.getByText('Sold and activated')).toBeVisible();

  await office.keyboard.press('Escape');
  await expect(office.getByText('9 of 10 not sold yet')).toBeVisible();
  await button(office, 'More for Spring fair').click();
  await office.getByText('Void the unsold cards').click();
  await button(office, 'Void cards').click();
  await button(office, 'See cards').click();
  await office.getByRole('radio', { name: 'Not redeemed' }).click();
  await expect(office.getByRole('button', { name: '••••' })).toHaveCount(1);

  await page.reload();
  await button(page, 'Book my first clean').click();
  await enrollBen(page, '$50 gift card');

  const { id } = await findBen(owner);

  expect((await owner.get(`C/customers/${id}`)).giftBalanceCents).toBe(5000);
});
