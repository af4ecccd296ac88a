import { APPROVED_CARD } from '../dev/stand-ins/card-page.js';
import { addCustomer, openCompany } from '../server/test/support/company.js';
import { hire } from '../server/test/support/people.js';
import { expect, PHONE, test } from './support/browser.js';
import { completeNextStop } from './support/driving.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Follows the link in the latest email with this subject, as its reader would. */
async function followEmail(page, server, { email }, subject) {
  const { text } = (await server.emailsTo(email)).findLast((sent) =>
    sent.subject.startsWith(subject),
  );

  await page.goto(/\S+\/link\/\S+/.exec(text)[0]);
  await button(page, 'Continue').click();
}

async function takePhoneOrder(office) {
  const field = (name) => office.getByRole('textbox', { name, exact: true });

  await button(office, 'Take a phone order').click();
  await field('Street address').fill('418 Maple Ave');
  await field('ZIP code').fill('30301');
  await button(office, 'Continue').click();
  await office.getByRole('radio', { name: /^Weekly/ }).click();
  await button(office, 'Continue').click();
  await field('Name').fill('Ana Ruiz');
  await field('Email').fill('ana@example.com');
  await field('Email').press('Enter');
  await office.getByRole('checkbox', { name: /these terms/ }).click();
  await button(office, 'Confirm').click();
  await office.getByText('Ana Ruiz is booked').waitFor();
  await office.getByRole('navigation').getByText('Onboarding').click();
}

test.use({ ...PHONE, permissions: ['geolocation'] });

test('a phone order with nothing on file is followed until cleaned and paid', async ({
  page,
  context,
  server,
  open,
}) => {
  const { owner } = await openCompany(server);
  const office = await open(owner, '/onboarding', {
    viewport: { width: 1280, height: 800 },
  });
  const queue = office.getByRole('group', { name: 'New customers' });

  await takePhoneOrder(office);

  const [{ id }] = (await owner.get('C/customers')).items;
  const ana = await owner.get(`C/customers/${id}`);

  await test.step('the office sees what is missing, and reminds her', async () => {
    await expect(queue).toContainText('Needs info');
    await expect(button(queue, 'No card')).toBeVisible();
    await button(office, 'Remind').click();
    await expect(office.getByText('Sent to 1 customer.')).toBeVisible();
  });

  await test.step('her link opens only what is missing', async () => {
    await followEmail(page, server, ana, 'Finish setting up');

    await button(page, 'Add a card').click();
    await page.getByLabel('Card number').fill(APPROVED_CARD);
    await button(page, 'Save card').click();

    await page.getByRole('radio', { name: 'Side of the house' }).click();
    await page.getByLabel('Note for the driver').fill('Behind the hedge');
    await page.getByLabel('Gate code').fill('4412');
    await page.getByLabel('Gate code').press('Enter');

    await context.setGeolocation({
      latitude: ana.lat + 0.01,
      longitude: ana.lng,
      accuracy: 8,
    });
    await button(page, "I'm at home now").press('Enter');

    await page.getByLabel('Mobile number').fill('404 555 0142');
    await expect(page.getByRole('checkbox')).not.toBeChecked();
    await page.getByRole('checkbox').click();
    await button(page, 'Continue').press('Enter');

    await expect(page.getByText("You're all set")).toBeVisible();
    await expect(queue).toContainText('Ready');
  });

  await test.step('her first visit is done', async () => {
    const driver = await hire(server, owner, 'driver');
    const routes = await owner.post('C/routes/auto-assign', {
      date: '2027-01-12',
    });

    await owner.post(`C/routes/${routes.items[0].id}/publish`);
    await server.travelTo('2027-01-12 09:00');

    const phone = await open(driver, '/today', PHONE);

    await expect(button(phone, /^Next stop/)).toContainText(
      /First visit.*Behind the hedge.*Gate 4412/,
    );
    await completeNextStop(phone);
    await phone.getByText('The office has everything').waitFor();
  });

  await test.step('she rates it in one tap, and is complete', async () => {
    await followEmail(page, server, ana, 'Your first clean is done');
    await page.getByRole('radio', { name: '5 stars' }).click();

    await expect(page.getByText(`ref=${ana.referralCode}`)).toBeVisible();
    await expect(queue).toContainText('Nobody is waiting');
    await expect(office.getByText('7 of 7 done')).toBeVisible();

    expect(await server.textsTo('+14045550142')).not.toEqual([]);
  });
});

test('the office fixes a failed welcome and waives a card from the queue', async ({
  server,
  open,
}) => {
  const company = await openCompany(server);

  await addCustomer(company, {
    email: 'ben@example.invalid',
    placement: 'curb',
    lat: 33.84,
    lng: -84.47,
  });
  await server.finishJobs();

  const office = await open(company.owner, '/onboarding', PHONE);

  await button(office, 'Welcome not sent').click();
  await office.getByRole('textbox', { name: 'Email' }).fill('ben@example.com');
  await button(office, 'Send').click();

  await button(office, 'Fix: Card on file').click();
  await office.getByRole('button', { name: 'Waive' }).click();
  await button(office, 'Pays by check').click();
  await button(office, 'Waive').click();

  await expect(
    office.getByText('Waived by Olive Owner: Pays by check'),
  ).toBeVisible();
  await expect(office.getByText('5 of 7 done')).toBeVisible();

  expect(await server.emailsTo('ben@example.com')).toHaveLength(1);
});
