import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { signInLinkFor } from '../../server/test/support/people.js';
import { startTestServer } from '../../server/test/support/test-server.js';

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 } };

export const test = base.extend({
  workerServer: [
    async ({ browserName: _browserName }, use) => {
      const server = await startTestServer({ sweepsOnTimer: false });

      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** The same test server as the server's own tests have, emptied after each. */
  async server({ workerServer }, use) {
    await use(workerServer);

    const errors = workerServer.takeErrors();

    await workerServer.reset();

    // A closing page's last requests may have met the emptied database.
    workerServer.takeErrors();

    expect(errors).toEqual([]);
  },

  baseURL: ({ server }, use) => use(server.url),

  /** Opens a browser of their own for a client or a customer, at a path. */
  async open({ browser, server }, use) {
    const contexts = [];
    const crashes = [];

    await use(async (person, path = '/', options = {}) => {
      const context = await browser.newContext(options);
      const page = await context.newPage();

      contexts.push(context);
      page.on('pageerror', (error) => crashes.push(error.stack));

      await page.goto(await signInLinkFor(server, person, path));
      await page.getByRole('button', { name: 'Continue' }).click();
      await page.waitForURL((url) => !url.pathname.startsWith('/link/'));

      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));

    expect(crashes).toEqual([]);
  },
});

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Otherwise it opens a second page, for frames from other sites.
    .setLegacyMode()
    .analyze();

  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual(
    [],
  );
}
