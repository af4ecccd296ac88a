import { signUp } from '../server/test/support/people.js';
import { expect, PHONE, test } from './support/browser.js';

test('Spanish is chosen in Settings, and outlasts a reload', async ({
  server,
  open,
}) => {
  const owner = await signUp(server);
  const page = await open(owner, '/settings', PHONE);
  const title = page.getByRole('heading', { name: 'Ajustes', exact: true });

  await page.getByText('Español').click();
  await expect(title).toBeVisible();
  await expect.poll(() => owner.get('/me')).toMatchObject({ language: 'es' });

  await page.reload();
  await expect(title).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});
