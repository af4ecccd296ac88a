import { APPROVED_CARD } from '../dev/stand-ins/card-page.js';
import {
  ANA,
  emailedLink,
  openForm,
} from '../server/test/enrollment/visitor.js';
import { addCustomer } from '../server/test/support/company.js';
import { emailedCodeFor } from '../server/test/support/people.js';
import { expect, expectAccessible, PHONE, test } from './support/browser.js';

const FIRST_STEP_BYTES = 350_000;

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const terms = (page) => page.getByRole('checkbox', { name: /these terms/ });

const expectPage = (page, name) =>
  expect(page.getByRole('heading', { level: 1, name })).toBeVisible();

async function giveAddress(page, postcode = '30301') {
  await field(page, 'Street address').fill('418 Maple Ave');
  await field(page, 'ZIP code').fill(postcode);
  await button(page, 'Continue').click();
}

async function giveContact(page) {
  await field(page, 'Name').fill(ANA.name);
  await field(page, 'Email').fill(ANA.email);
  await field(page, 'Email').press('Enter');
}

async function fillSteps(page) {
  await giveAddress(page);
  await page.getByRole('radio', { name: /^Weekly/ }).click();
  await button(page, 'Continue').click();
  await giveContact(page);
}

async function saveCard(page) {
  await button(page, 'Add a card').click();
  await page.getByLabel('Card number').fill(APPROVED_CARD);
  await button(page, 'Save card').click();
}

/** Reaches a control with Tab alone, and presses a key on it. */
async function tabTo(page, control, key) {
  await expect(async () => {
    await page.keyboard.press('Tab');

    expect(await control.evaluate((node) => node.matches(':focus'))).toBe(true);
  }).toPass({ intervals: [0], timeout: 30_000 });

  if (key) await page.keyboard.press(key);
}

test.use(PHONE);

test('acceptance check 2: a home with 2 bins is booked for Tuesday at $20, by keyboard on a small phone', async ({
  page,
  server,
}) => {
  const { owner, customers } = await openForm(server);
  const { keyboard } = page;

  async function expectStep(title) {
    await expectPage(page, title);
    await expectAccessible(page);

    expect(
      await page.locator('html').evaluate((root) => root.scrollWidth),
    ).toBe(320);
  }

  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(`/join/${owner.slug}?source=door-hanger`);

  await expectStep('Where are your bins?');
  await tabTo(page, field(page, 'Street address'));
  await keyboard.type('418 Maple Ave');
  await tabTo(page, field(page, 'ZIP code'));
  await keyboard.type('30301');
  await expect(page.getByText('Atlanta, GA')).toBeVisible();
  await keyboard.press('Enter');

  await expectStep('Choose your plan');
  await tabTo(
    page,
    page.getByRole('button', { name: /Recycling/ }).last(),
    'Enter',
  );
  await expect(page.getByText('$20.00')).toBeVisible();
  await tabTo(page, button(page, 'Continue'), 'Enter');

  await expectStep('Your details');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await tabTo(page, field(page, 'Name'));
  await keyboard.type(ANA.name);
  await tabTo(page, field(page, 'Email'));
  await keyboard.type('ana@gmial.com');
  await tabTo(page, button(page, 'Yes, fix it'), 'Enter');
  await tabTo(page, button(page, 'Continue'), 'Enter');

  await expect(terms(page)).not.toBeChecked();
  await expectStep('Review and book');
  await tabTo(page, terms(page), 'Space');
  await tabTo(page, button(page, 'Add a card'), 'Enter');
  await page.getByLabel('Card number').fill(APPROVED_CARD);
  await keyboard.press('Enter');
  await tabTo(page, button(page, 'Confirm'), 'Enter');

  await expectStep("You're booked");
  await expect(page.getByText('Tuesday, January 12')).toBeVisible();
  await tabTo(page, button(page, 'Open your account'), 'Enter');
  await expect(page).toHaveURL('/home');

  const [{ id }] = await customers();
  const jobs = await owner.get('C/jobs', { customerId: id });

  expect(jobs.items[0]).toMatchObject({
    date: '2027-01-12',
    amountCents: 2000,
  });
  expect(await owner.get(`C/customers/${id}`)).toMatchObject({
    status: 'active',
    email: 'ana@gmail.com',
    source: 'door-hanger',
    onboarding: { card: true },
  });
});

test('acceptance check 3: ZIP 99999 joins the waitlist with no card, and is invited once it is served', async ({
  page,
  server,
  open,
}) => {
  const { owner, zone, customers } = await openForm(server);

  await page.goto(`/join/${owner.slug}`);
  await giveAddress(page, '99999');

  await expect(page.getByText("We couldn't find ZIP 99999")).toBeVisible();
  await expect(page.getByText(/card/i)).toHaveCount(0);
  await giveContact(page);
  await expectPage(page, "You're on the waitlist");

  expect(await customers()).toMatchObject([{ status: 'waitlist' }]);

  await owner.patch(`C/zones/${zone.id}`, { postcodes: ['30301', '99999'] });

  const office = await open(owner, '/plans');

  await button(office, 'Invite them').click();
  await button(office, 'Send invitations').click();
  await expect(office.getByText('Invited 1 person')).toBeVisible();

  await page.goto(await emailedLink(server, ANA));
  await button(page, 'Continue').click();
  await expect(field(page, 'Street address')).toHaveValue('418 Maple Ave');
  await button(page, 'Continue').click();
  await expectPage(page, 'Choose your plan');
});

test('Back, a card page that is left, a new price and a lost answer still give one customer', async ({
  page,
  server,
}) => {
  const { owner, plan, customers } = await openForm(server);

  await page.goto(`/join/${owner.slug}`);
  await fillSteps(page);
  await expectPage(page, 'Review and book');

  await page.goBack();
  await expect(field(page, 'Name')).toHaveValue(ANA.name);
  await button(page, 'Continue').click();

  await terms(page).click();
  await button(page, 'Add a card').click();
  await page.getByText('Go back without saving').click();

  await expect(page.getByText('No card was saved')).toBeVisible();
  await expect(page.getByText(ANA.email)).toBeVisible();
  await expect(terms(page)).toBeChecked();
  await saveCard(page);
  await expect(page.getByText('4242 is ready')).toBeVisible();

  await owner.patch(`C/plans/${plan.id}`, { priceCents: 1800 });
  await button(page, 'Confirm').click();
  await expect(page.getByText('The price has changed to $18.00')).toBeVisible();
  await expect(terms(page)).not.toBeChecked();
  await terms(page).click();

  await page.route(
    '**/enrollments',
    (route) => route.fetch().then(() => route.abort()),
    {
      times: 1,
    },
  );
  await button(page, 'Confirm').click();
  await expect(page.getByText('This needs a connection')).toBeVisible();

  await page.reload();
  await button(page, 'Confirm').click();
  await expectPage(page, "You're booked");

  const jobs = await owner.get('C/jobs', { date: '2027-01-12' });

  expect(await customers()).toHaveLength(1);
  expect(jobs.items).toMatchObject([{ amountCents: 1800 }]);
});

test('a past customer proves their email, and books while payments are down', async ({
  page,
  server,
}) => {
  const form = await openForm(server);
  const { id } = await addCustomer(form, ANA);

  await form.owner.post(`C/customers/${id}/cancel`, {});
  server.billing.isDown = true;

  await page.goto(`/join/${form.owner.slug}`);
  await fillSteps(page);

  await expect(field(page, '6-digit code')).toBeVisible();
  await field(page, '6-digit code').fill(
    await emailedCodeFor(server, ANA.email),
  );
  await button(page, 'Carry on').click();

  await terms(page).click();
  await button(page, 'Add a card').click();
  await button(page, 'Confirm').click();
  await expect(page.getByText('We still need your card')).toBeVisible();

  expect(await form.customers()).toMatchObject([{ id, status: 'active' }]);
});

test('the office takes a phone order through the same steps', async ({
  server,
  open,
}) => {
  const { owner } = await openForm(server);
  const office = await open(owner, '/enrollment');

  await expect(office.getByText('Sign-ups are open')).toBeVisible();
  await button(office, 'Take a phone order').click();
  await fillSteps(office);
  await terms(office).click();
  await button(office, 'Confirm').click();
  await expectPage(office, 'Ana Ruiz is booked');

  expect((await server.emailsTo(ANA.email))[0].text).toContain('add a card');

  await button(office, 'New order').click();
  await expect(field(office, 'Street address')).toHaveValue('');
});

test('the first step needs at most 350 kB of compressed JavaScript', async ({
  page,
  server,
}) => {
  test.skip(Boolean(process.env.BUNDLER_URL), 'Only the build is compressed');

  const { owner } = await openForm(server);
  const scripts = [];

  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response);
  });

  await page.goto(`/join/${owner.slug}`);
  await giveAddress(page);
  await expectPage(page, 'Choose your plan');

  let bytes = 0;

  for (const script of scripts) {
    bytes += (await script.request().sizes()).responseBodySize;

    expect((await script.text()).includes('Auto-assign')).toBe(false);
  }

  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(FIRST_STEP_BYTES);
});
