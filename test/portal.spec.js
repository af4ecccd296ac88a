import { latestTicketLink } from '../server/test/help/support.js';
import { routeOfTwo } from '../server/test/portal/support.js';
import { complete, openHome } from '../server/test/schedule/home.js';
import { expect, expectAccessible, PHONE, test } from './support/browser.js';

const press = (scope, name) => scope.getByRole('button', { name }).click();

const expectText = (scope, text) =>
  expect(scope.getByText(text).filter({ visible: true }).first()).toBeVisible();

test('a customer adds a bin, moves house and deletes their account', async ({
  server,
  open,
}) => {
  const { owner, customer, read, dates } = await openHome(server);

  await owner.post('C/zones', {
    name: 'North',
    postcodes: ['30305'],
    serviceWeekday: 4,
  });

  const page = await open(customer, '/account', PHONE);
  const sheet = page.getByRole('dialog');

  await press(page, /^Bins/);
  await press(sheet, 'More: Recycling');
  await expectText(sheet, '$25.00 a visit');
  await press(sheet, 'Save');
  await expectText(page, '2 trash, 1 recycling');

  await press(page, 'Change address');
  await sheet.getByLabel('New address').fill('5 Pine St 84321');
  await press(sheet, 'Check this address');
  await expectText(sheet, 'End plan and join waitlist');
  await sheet.getByLabel('New address').fill('9 Elm St 30305');
  await press(sheet, 'Check this address');
  await expectText(sheet, 'We clean there on Thursday');
  await press(sheet, 'Move to this address');
  await expect(sheet).toHaveCount(0);

  expect(await dates(1)).toEqual(['01-14']);

  await press(page, 'Delete account');
  await sheet.getByRole('checkbox').click();
  await press(sheet, 'Delete my account');
  await expectText(page, 'Your account was deleted');
  await expect(
    page.getByRole('button', { name: 'Sign in', exact: true }),
  ).toBeVisible();

  expect(await read()).toMatchObject({ email: null, status: 'cancelled' });
});

test('Home counts down the stops as the driver works', async ({
  server,
  open,
}) => {
  const { first, second, driver } = await routeOfTwo(server);

  await server.travelTo('2027-01-12 08:00');

  const page = await open(second.customer, '/', PHONE);

  await expectText(page, '1 stop ahead of yours');
  await expectText(page, 'Get ready for your first clean');
  await expectAccessible(page);

  await complete(driver, await first.visitOn('01-12'));
  await expectText(page, "You're the next stop");

  await complete(driver, await second.visitOn('01-12'));
  await expectText(page, 'Last clean');
  await expectText(page, 'Tuesday, January 19');
});

test("support's answer from its emailed link shows in the open app", async ({
  server,
  open,
  page: support,
}) => {
  const { owner } = await openHome(server);
  const page = await open(owner, '/help');

  await press(page, 'Open a ticket');
  await page.getByLabel('Subject').fill('The map is blank');
  await page.getByLabel('What happened?').fill('No streets show.');
  await press(page, 'Send to support');
  await press(page, 'The map is blank');
  await expectText(page, 'Waiting');

  await support.goto((await latestTicketLink(server)).page);
  await support
    .getByLabel('Your answer')
    .fill('Import an <b>address</b> file.');
  await support.getByRole('checkbox', { name: 'Close this ticket' }).click();
  await press(support, 'Send');

  await expectText(page.getByRole('main'), 'Import an <b>address</b> file.');
  await expectText(page, 'Reply and reopen');
});
