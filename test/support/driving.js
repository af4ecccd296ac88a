import { makePhoto } from '../../server/test/support/company.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Fills a photo slot from the library, as a driver with no camera must. */
export async function addPhoto(page, slot) {
  const chooser = page.waitForEvent('filechooser');
  const buffer = await makePhoto();

  await button(page, slot).click();
  await page.getByText('Choose from library').click();
  await (
    await chooser
  ).setFiles({ name: 'bin.jpg', mimeType: 'image/jpeg', buffer });
  await button(page, `Remove ${slot}`).waitFor();
}

/** Starts the next stop on a phone's Today, photographs it and completes it. */
export async function completeNextStop(page) {
  await button(page, 'Start').click();
  await addPhoto(page, 'After');
  await button(page, 'Complete').click();
}
