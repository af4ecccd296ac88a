import { readFile } from 'node:fs/promises';

import {
  APPROVED_CARD,
  DECLINED_CARD,
} from '@curbloop/dev/stand-ins/card-page';
import { invoicePage } from '@curbloop/domain/billing/invoice-page';
import { createFormat } from '@curbloop/domain/format';
import { translatorFor } from '@curbloop/server/platform/language';

import { APPROVED, startStory } from '../server/test/billing/story.js';
import { makePhoto } from '../server/test/support/company.js';
import { expect, expectAccessible, PHONE, test } from './support/browser.js';
import { printToPdf } from './support/pdf.js';

const button = (within, name) =>
  within.getByRole('button', { name, exact: true });

async function typeCard(page, number) {
  await page.getByLabel('Card number').fill(number);
  await button(page, 'Save card').click();
}

// The card page and downloads must get past the service worker.
test.use({ serviceWorkers: 'allow' });

test('acceptance check 8: a declined card fails the invoice and schedules a retry', async ({
  server,
  open,
}) => {
  const story = await startStory(server);
  const [job] = await story.jobs();

  await server.travelTo('2027-01-12 09:00');

  const wallet = await open(story.customer, '/wallet', PHONE);

  await button(wallet, 'Add a card').click();
  await typeCard(wallet, DECLINED_CARD);
  await expect(wallet.getByText('Visa •••• 0002')).toBeVisible();

  const office = await open(story.owner, `/jobs/${job.id}`);
  const sheet = office.getByRole('dialog');
  const chooser = office.waitForEvent('filechooser');
  const photo = {
    name: 'bin.jpg',
    mimeType: 'image/jpeg',
    buffer: await makePhoto(),
  };

  await button(office, 'Complete').click();
  await sheet.getByRole('button', { name: 'After' }).click();
  await (await chooser).setFiles(photo);
  await expect(button(sheet, 'Remove After')).toBeVisible();
  await button(sheet, 'Complete').click();

  await office.getByRole('navigation').getByText('Billing').click();
  await office.getByRole('radio', { name: 'Failed' }).click();
  await office.getByRole('button', { name: story.customer.name }).click();

  await expect(office.getByText('We try again on Wed, Jan 13')).toBeVisible();
  await expectAccessible(office);

  await office.getByRole('button', { name: story.customer.address }).click();
  await expect(office.getByText('Past due').first()).toBeVisible();

  await expect(wallet.getByText('Your card was declined.')).toBeVisible();
  await button(wallet, 'Update card').click();
  await typeCard(wallet, APPROVED_CARD);
  await expect(wallet.getByText("You're all paid up")).toBeVisible();

  expect((await story.subscription()).status).toBe('active');
});

test('the owner records a check, refunds part of it and exports the refund', async ({
  server,
  open,
}) => {
  const story = await startStory(server);
  const invoice = await story.visit();
  const page = await open(story.owner, `/billing?id=${invoice.id}`);
  const dialog = page.getByRole('dialog');

  await button(page, 'Record a payment').click();
  await dialog.getByLabel('Amount').fill('25');
  await expect(
    dialog.getByText('The extra $5.00 becomes credit.'),
  ).toBeVisible();
  await button(dialog, 'Record payment').click();

  await button(page, 'Refund').click();
  await dialog.getByLabel('Amount').fill('20.01');
  await button(dialog, 'Refund').click();
  await expect(dialog.getByText('Only $20.00 is left to refund')).toBeVisible();
  await dialog.getByLabel('Amount').fill('7.50');
  await button(dialog, 'Refund $7.50').click();
  await expect(page.getByText('Part refunded')).toHaveCount(2);

  const download = page.waitForEvent('download');

  await button(page, 'Export').click();
  await dialog.getByRole('radio', { name: 'This month' }).click();
  await dialog.getByRole('button', { name: 'Refunds' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `2027-01-08,1,${story.customer.name},Check,-7.50`,
  );
});

test('an invoice and its receipt each print on one Letter page', async ({
  server,
  page,
}) => {
  const name = `<b>&${'Wolfeschlegelsteinhausen '.repeat(4)}Jr`;
  const story = await startStory(server, { details: { name } });
  const company = await story.owner.get('C');
  const reader = { t: translatorFor('en'), format: createFormat('en') };

  await story.owner.put('C/sales-tax', { percent: 8.875 });
  await story.giveGift(500);

  const visit = await story.visit();

  for (const title of ['Invoice', 'Receipt']) {
    if (title === 'Receipt') await story.giveCard(APPROVED);

    const html = invoicePage(
      { invoice: await story.read(visit), company },
      reader,
    );

    expect(await printToPdf(page, html)).toEqual([{ width: 612, height: 792 }]);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await expect(page.getByText(name)).toBeVisible();
    await expect(
      page.getByRole('row', { name: 'Sales tax at 8.875% $1.78' }),
    ).toBeVisible();
  }
});
