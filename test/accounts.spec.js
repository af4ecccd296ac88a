import {
  emailedCodeFor,
  hire,
  inviteTokenFor,
  PASSWORD,
  signUp,
} from '../server/test/support/people.js';
import { expect, expectAccessible, PHONE, test } from './support/browser.js';

const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });
const press = (scope, name) => button(scope, name).click();
const type = (scope, name, text) =>
  scope.getByRole('textbox', { name, exact: true }).fill(text);

const expectScreen = (page, title) =>
  expect(page.getByRole('heading', { level: 1 })).toHaveText(title);

test.use({ serviceWorkers: 'allow' });

test('an owner creates a company, invites a driver and removes them', async ({
  page,
  browser,
  server,
}) => {
  await page.goto('/');
  await press(page, 'Create a company');
  await type(page, 'Company name', 'Fresh Cans');
  await type(page, 'Your name', 'Olive Owner');
  await type(page, 'Email', 'Olive@Example.com');
  await type(page, 'Password', PASSWORD);
  await press(page, 'Create company');

  await press(page.getByRole('navigation'), 'Settings');
  await press(page, /^Staff/);
  await press(page, 'Invite');
  await type(page, 'Name', 'Dev Patel');
  await type(page, 'Email', 'dev@example.com');
  await press(page, 'Send invite');
  await expect(page.getByText('Waiting to accept')).toBeVisible();

  const phone = await browser.newPage(PHONE);

  await phone.goto(
    `/invite/${await inviteTokenFor(server, 'dev@example.com')}`,
  );
  await expectScreen(phone, 'Join Fresh Cans');
  await type(phone, 'Choose a password', PASSWORD);
  await press(phone, 'Join the team');
  await press(phone.getByRole('navigation'), 'More');
  await expect(page.getByText('Waiting to accept')).toBeHidden();

  await press(page, 'Actions for Dev Patel');
  await press(page, 'Remove from the team');
  await press(page, 'Remove');
  await expectScreen(phone, 'Sign in');
  await phone.close();
});

test('a deep link survives signing in and a reload, and Back leads up from it', async ({
  page,
  server,
}) => {
  const { email } = await signUp(server);

  await signUp(server, { email, companyName: 'Second Rinse' });

  await page.goto('/settings/company');
  await type(page, 'Email', email);
  await type(page, 'Password', 'not the password');
  await press(page, 'Sign in');
  await expect(page.getByRole('main').getByRole('alert')).toContainText(
    'password',
  );
  await expectAccessible(page);

  await type(page, 'Password', PASSWORD);
  await page.keyboard.press('Enter');
  await press(page, /Second Rinse/);
  await expect(page).toHaveURL('/settings/company');

  await page.reload();
  await expect(page.getByLabel('Company name')).toHaveValue('Second Rinse');
  await expect(page).toHaveTitle('Company details · Curbloop');

  await type(page, 'Company name', 'Third Rinse');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByText('Company details saved')).toBeVisible();
  await expect(page.getByRole('navigation')).toContainText('Third Rinse');

  await press(page, 'Back');
  await expect(page).toHaveURL('/settings');
  await press(page.getByRole('navigation'), 'Customers');
  await expect(page).toHaveURL('/customers');
  await page.goBack();
  await expectScreen(page, 'Settings');

  await press(page, 'Sign out');
  await expectScreen(page, 'Sign in');
  await page.reload();
  await expectScreen(page, 'Sign in');
});

test('an emailed code resets a password, and signs in by itself', async ({
  page,
  server,
}) => {
  const { email } = await signUp(server);
  const password = 'a brand new password';

  async function enterCode(way) {
    await type(page, 'Email', email);
    await press(page, way);
    await press(page, 'Send the code');
    await expect(button(page, 'Send a new code')).toBeVisible();
    await type(page, '6-digit code', await emailedCodeFor(server, email));
  }

  await page.goto('/settings/devices');
  await enterCode('Forgot your password?');
  await type(page, 'New password', password);
  await press(page, 'Save and sign in');
  await expectScreen(page, 'Signed-in devices');

  expect(
    await server.nobody.post('/auth/login', { email, password }),
  ).toMatchObject({ role: 'owner' });

  await press(page, 'Sign out');
  await enterCode('Email me a code instead');
  await press(page, 'Sign in');
  await expect(page.getByRole('navigation')).toContainText('Olive Owner');
});

test('the app reloads with no connection, still signed in', async ({
  open,
  server,
}) => {
  test.skip(Boolean(process.env.BUNDLER_URL), 'Only an export is kept offline');

  const driver = await hire(server, await signUp(server), 'driver');
  const page = await open(driver, '/more', PHONE);
  const banner = page.getByText('Offline – changes will sync');

  await expect
    .poll(() =>
      page.evaluate(async () =>
        Boolean(await caches.match('/', { ignoreVary: true })),
      ),
    )
    .toBe(true);

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText(driver.email)).toBeVisible();
  await expect(banner).toBeVisible();

  await page.context().setOffline(false);
  await expect(banner).toBeHidden();
});
