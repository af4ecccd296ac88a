import {
  addCorrespondent,
  messagesOf,
  PHONE as NUMBER,
  textsOf,
  threadNamed,
} from '../server/test/messaging/crew.js';
import { openTuesday } from '../server/test/routing/tuesday.js';
import { makePhoto, openCompany } from '../server/test/support/company.js';
import { expect, expectAccessible, PHONE, test } from './support/browser.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

const logOf = (page) => page.getByRole('log');

async function write(page, text, field = 'Message') {
  const input = page.getByRole('textbox', { name: field, exact: true });

  await input.fill(text);
  await input.press('Enter');
}

test('the office and a driver talk, settle a report and ride out a dead spot', async ({
  server,
  open,
}) => {
  test.slow();

  const day = await openTuesday(server, { stops: 3, drivers: 1 });
  const [route] = await day.assign();
  const [driver] = day.drivers;
  const everyone = await threadNamed(driver, 'Everyone');

  await day.publish(route);

  const path = `/messages?threadId=${everyone.id}`;
  const [office, phone] = await Promise.all([
    open(day.owner, path),
    open(driver, path, PHONE),
  ]);

  await test.step('a conversation', async () => {
    await write(office, 'Start at 7, @Driver 1');
    await logOf(phone).getByText('Start at 7').click();
    await button(phone, 'Reply').click();
    await write(phone, 'On my way');

    await expect(logOf(office)).toContainText('On my way');
    await expect(logOf(office)).toContainText('read by 1');
  });

  await test.step('an announcement', async () => {
    await office
      .getByRole('switch', { name: 'Make it an announcement' })
      .click();
    await write(office, 'Ice on the bridge', 'Announcement');
    await expect(logOf(office)).toContainText('Acknowledged by 0 of 1');

    await button(phone, 'Back').click();
    await button(phone, 'Today').click();
    await button(phone, 'Got it').click();
    await expect(logOf(office)).toContainText('Acknowledged by 1 of 1');
    await expect(button(phone, 'Got it')).toBeHidden();

    await button(phone, /^Messages/).click();
    await button(phone, /^Everyone/).click();
    await expect(logOf(phone)).toContainText('Ice on the bridge');
  });

  await test.step('the driver goes offline and comes back', async () => {
    await phone.context().setOffline(true);
    await write(phone, 'No signal here');
    await expect(logOf(phone)).toContainText('waiting to send');

    await write(office, 'Are you there?');
    await logOf(office).getByText('Start at 7').first().click({ delay: 700 });
    await button(office, 'Edit').click();
    await write(office, 'Start at 8', 'Edit your message');
    await expect(logOf(office)).not.toContainText('Start at 7');
    await expect(logOf(phone)).not.toContainText('Are you there?');

    await phone.context().setOffline(false);

    await expect(logOf(phone).getByText('Are you there?')).toHaveCount(1);
    await expect(logOf(phone)).not.toContainText('Start at 7');
    await expect(logOf(office).getByText('No signal here')).toHaveCount(1);
    await expect(logOf(phone).getByText('No signal here')).toHaveCount(1);

    expect(textsOf(await messagesOf(driver, everyone))).toEqual([
      'Start at 8',
      'On my way',
      'Ice on the bridge',
      'Are you there?',
      'No signal here',
    ]);
  });

  await test.step('a stop report, resolved in place', async () => {
    const [jobId] = route.stopIds;
    const stop = phone.getByRole('main');

    await button(phone, 'Back').click();
    await button(phone, 'Today').click();
    await button(phone, /^Next stop/).click();
    await button(phone, /^Tell the office/).click();
    await button(phone, 'Bins not out').click();

    await button(office, /^Bins not out/).click();
    await button(office, 'Claim').click();
    await expect(stop).toContainText('Olive Owner is on it');
    await expectAccessible(office);

    await button(office, 'Send to the end').click();
    await expect(stop).toContainText('Sent the stop to the end');
    await expect(stop).toContainText('Stop 3 of 3');

    expect((await day.reload(route)).stopIds.at(-1)).toBe(jobId);
  });
});

test("a customer's words outlive a failed photo, and the office answers by text", async ({
  server,
  open,
}) => {
  const company = await openCompany(server);
  const { customer } = await addCorrespondent(server, company);
  const [office, portal] = await Promise.all([
    open(company.owner, '/messages?filter=needsReply'),
    open(customer, '/messages'),
  ]);

  await portal.route('**/media', (upload) =>
    upload.fulfill({
      status: 422,
      json: { code: 'not_a_photo', message: 'Not a photo' },
    }),
  );

  const chooser = portal.waitForEvent('filechooser');

  await button(portal, 'Add a photo').click();
  await (
    await chooser
  ).setFiles({
    name: 'lid.jpg',
    mimeType: 'image/jpeg',
    buffer: await makePhoto(),
  });
  await expect(button(portal, 'Photo to send')).toBeVisible();
  await write(portal, 'My lid is cracked');
  await button(portal, 'Send without the photo').click();

  await button(office, /My lid is cracked/).click();
  await office.getByRole('radio', { name: 'Note' }).click();
  await write(office, 'It was like that before', 'Internal note');
  await office.getByRole('radio', { name: 'Also by text' }).click();
  await button(office, 'Saved replies').click();
  await button(office, /^Thank you/).click();
  await button(office, 'Send').click();

  await expect(logOf(office)).toContainText('text sent');
  await expect(office.getByText('Nobody is waiting')).toBeVisible();
  await expect(logOf(portal)).toContainText('Thank you, Casey!');
  await expect(logOf(portal)).not.toContainText('like that before');

  expect(await server.textsTo(NUMBER)).toHaveLength(1);
});
