import { addHome, openHome, sendDriver } from '../server/test/schedule/home.js';
import { hire } from '../server/test/support/people.js';
import { expect, PHONE, test } from './support/browser.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('acceptance check 7: after 6 pm only staff can move the next visit, which flags its route', async ({
  server,
  open,
}) => {
  const home = await openHome(server);
  const staff = await hire(server, home.owner, 'staff');
  const job = await home.visitOn('01-12');

  await addHome(server, home);
  await sendDriver(server, home);

  const [route] = (await staff.get('C/routes', { date: job.date })).items;
  const isFlagged = async () =>
    (await staff.get(`C/routes/${route.id}`)).needsReoptimize;

  await staff.post(`/routes/${route.id}/optimize`);
  await server.travelTo('2027-01-11 19:00');

  const portal = await open(home.customer, '/reschedule', PHONE);

  await expect(portal.getByText('Too late to move this visit')).toBeVisible();
  await expect(button(portal, 'Message us')).toBeVisible();
  await expect(portal.getByRole('radio')).toHaveCount(0);
  expect(await isFlagged()).toBe(false);

  const office = await open(staff, `/jobs/${job.id}`);

  await button(office, 'Move').click();
  await office.getByRole('radio', { name: /January 19/ }).click();
  await expect(office.getByText('the two become one')).toBeVisible();
  await button(office, 'Move to Tue, Jan 19').click();

  await expect(
    office.getByRole('heading', { name: 'Tuesday, January 19' }),
  ).toBeVisible();
  expect(await home.dates(2)).toEqual(['01-19', '01-26']);
  expect(await isFlagged()).toBe(true);

  await office.getByText('Calendar', { exact: true }).click();
  await button(office, 'Tuesday, January 12, 1 stop').click();
  await button(office, 'Open routes').click();
  await expect(office.getByText('Changed', { exact: true })).toBeVisible();
});

test('a customer moves one visit and skips another', async ({
  server,
  open,
}) => {
  const home = await openHome(server, { plan: { frequency: 'biweekly' } });
  const page = await open(home.customer, '/reschedule', PHONE);

  await page.getByRole('radio', { name: /January 19/ }).click();
  await button(page, 'Move to Tue, Jan 19').click();

  await button(page, 'Change the visit on Tuesday, January 26').click();
  await page.getByRole('dialog').getByText('Skip this visit').click();
  await button(page, 'Skip it').click();

  await expect(page.getByText('Skipped on request')).toBeVisible();
  expect(await home.dates(2)).toEqual(['01-19', '02-09']);
});

test('the office moves a day from the calendar, seeing first who it affects', async ({
  server,
  open,
}) => {
  const home = await openHome(server);
  const page = await open(home.owner, '/calendar');

  await button(page, 'Tuesday, January 12, 1 stop').click();
  await button(page, 'Move day').click();

  await expect(
    page.getByRole('dialog').getByText(home.customer.name),
  ).toBeVisible();
  await button(page, 'Move and notify').click();

  await expect(button(page, 'Wednesday, January 13, 1 stop')).toBeVisible();
  expect(await home.mail(/has moved/)).toHaveLength(1);
});
