import { publishTuesday } from '../server/test/fieldwork/published.js';
import { uploadPhoto } from '../server/test/support/company.js';
import { expect, expectAccessible, PHONE, test } from './support/browser.js';
import { addPhoto } from './support/driving.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const nextStop = (page) => button(page, /^Next stop · /);

/** Reloads with the page's own files in reach and the API out of it. */
async function restartOffline(page) {
  const context = page.context();

  await context.route(/\/(companies|media|auth|me)\b/, (request) =>
    request.abort(),
  );
  await context.setOffline(false);
  await page.reload();
  await shown(page, 'Offline – changes will sync').waitFor();
  await context.setOffline(true);
  await context.unrouteAll();
}

test('acceptance check 5: a stop completed offline outlives a restart and reaches the office', async ({
  server,
  open,
}) => {
  test.slow();

  const { owner, driver, stops } = await publishTuesday(server);
  const job = () => owner.get(`C/jobs/${stops[0].id}`);
  const { customerId } = await owner.get(`C/jobs/${stops[1].id}`);

  await owner.patch(`C/customers/${customerId}`, {
    gateCode: '4412',
    placementPhotoPath: await uploadPhoto(owner),
  });

  const [office, phone] = await Promise.all([
    open(owner, `/jobs/${stops[0].id}`),
    open(driver, '/today', PHONE),
  ]);

  await button(phone, 'Start').click();
  await addPhoto(phone, 'Before');

  await phone.context().setOffline(true);
  await addPhoto(phone, 'After');
  await button(phone, 'Complete').click();

  await expect(shown(phone, 'Offline – changes will sync')).toBeVisible();
  await expect(shown(phone, '1 / 3')).toBeVisible();

  await restartOffline(phone);

  await expect(shown(phone, '1 / 3')).toBeVisible();
  await expect(nextStop(phone)).toContainText('Gate 4412');
  await expect(phone.getByAltText('Where the bins stand')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  expect((await job()).status).not.toBe('done');

  await phone.context().setOffline(false);

  await expect(shown(office, /^Done/).first()).toBeVisible();
  await expect(button(office, 'The bins after cleaning')).toBeVisible();
  expect((await job()).photos).toMatchObject([
    { isBefore: true },
    { isBefore: false },
  ]);

  await button(phone, 'Finished').click();
  await expect(shown(phone, 'The office has everything')).toBeVisible();
});

test('acceptance check 6: Complete with no photo is blocked', async ({
  server,
  open,
}) => {
  const { driver, stopsNow } = await publishTuesday(server);
  const phone = await open(driver, '/today', PHONE);

  await nextStop(phone).click();
  await button(phone, 'Complete').click();

  await expect(phone.getByRole('alert')).toContainText('Add a photo');
  await expectAccessible(phone);
  expect((await stopsNow())[0].status).toBe('scheduled');
});

test('a driver undoes a completion, leaves the stop for later, and skips the next', async ({
  server,
  open,
}) => {
  const { owner, driver, stops, stopsNow } = await publishTuesday(server);
  const [first, second, third] = stops;

  await owner.put('C/skip-reasons', {
    items: [{ label: 'Locked out', photoRequired: true }],
  });

  const phone = await open(driver, `/today/${first.id}`, PHONE);

  await addPhoto(phone, 'After');
  await button(phone, 'Complete').click();
  await button(phone, 'Undo').click();

  await button(phone, 'Continue').click();
  await expect(button(phone, 'Remove After')).toBeVisible();
  await button(phone, /^Come back later/).click();

  await expect(nextStop(phone)).toContainText(second.streetLine);
  await nextStop(phone).click();
  await button(phone, 'Skip').click();
  await phone.getByText('Locked out').click();
  await phone.getByLabel('Note for the office').fill('New padlock');
  await phone.getByLabel('Note for the office').press('Enter');
  await expect(phone.getByRole('alert')).toContainText('Add a photo');

  await addPhoto(phone, 'Photo (required)');
  await button(phone, 'Skip this stop').press('Enter');
  await expect(nextStop(phone)).toContainText(third.streetLine);

  await expect.poll(stopsNow, { timeout: 20_000 }).toMatchObject([
    {
      id: second.id,
      skipReason: 'Locked out',
      skipNote: 'New padlock',
      photos: [{}],
    },
    { id: third.id, status: 'scheduled' },
    { id: first.id, status: 'scheduled' },
  ]);
});
