import { publishTuesday } from '../server/test/fieldwork/published.js';
import { DEPOT, TUESDAY } from '../server/test/routing/tuesday.js';
import { signUp } from '../server/test/support/people.js';
import { expect, expectAccessible, PHONE, test } from './support/browser.js';

const LOCATED = {
  ...PHONE,
  permissions: ['geolocation'],
  geolocation: { latitude: DEPOT.lat + 0.002, longitude: DEPOT.lng },
};

const button = (within, name) =>
  within.getByRole('button', { name, exact: true });

async function endShift(page) {
  await button(page.getByRole('main'), 'End shift').click();
  await button(page.locator('[aria-modal]'), 'End shift').click();
}

test('acceptance check 12: a driver starts a shift, and the fleet map shows the truck', async ({
  server,
  open,
}) => {
  const { owner, driver, stops } = await publishTuesday(server);

  await server.travelTo(`${TUESDAY} 08:00`);

  const [office, phone] = await Promise.all([
    open(owner, '/fleet'),
    open(driver, '/today', LOCATED),
  ]);
  const card = button(office, /^Truck 1/);
  const marker = office.getByLabel('Map of the fleet').getByLabel('Truck 1');

  await expect(card).toContainText('Off shift');
  await button(phone.getByRole('navigation'), 'Start shift').click();

  await expect(marker).toBeVisible();
  await expect(card).toContainText('Last seen just now');
  await expect(card).toContainText(`Next: ${stops[0].streetLine}`);
  await expect(button(phone, 'Next stop')).toBeVisible();
  await expectAccessible(office);

  await endShift(phone);

  await expect(marker).toBeHidden();
});

test('without permission a shift still starts, and the office sees "Location off"', async ({
  server,
  open,
}) => {
  const page = await open(await signUp(server), '/today', { permissions: [] });

  await button(page, 'Start shift').click();
  await expect(page.getByText('Allow location so that')).toBeVisible();

  await page.getByRole('navigation').getByText('Fleet Map').click();
  await expect(button(page.getByRole('main'), /^Olive Owner/)).toContainText(
    'Location off',
  );
});
