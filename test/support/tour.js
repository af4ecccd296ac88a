import { expect } from '@playwright/test';
import axe from 'axe-core';

/** A phone's page clips what is too wide for it, so each is measured too. */
function findTooWide() {
  const pages = [...document.querySelectorAll('div')].filter(
    (element) =>
      element.scrollWidth > element.clientWidth + 1 &&
      getComputedStyle(element).overflowY === 'auto' &&
      element.checkVisibility({ visibilityProperty: true }),
  );

  return [document.documentElement, ...pages]
    .map(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)
    .filter((excess) => excess > 0)
    .map((excess) => `${excess} px too wide at ${window.innerWidth}`);
}

async function findViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });

  return violations.map(
    ({ id, nodes: [{ html, failureSummary }] }) =>
      `${id}: ${html}\n${failureSummary}`,
  );
}

/** Moves through the app without loading it again, and notes what is wrong. */
export async function startTour(page) {
  const requests = new Set();
  const faults = [];
  let place = 'Opening';

  const note = (fault) => faults.push(`${place}: ${fault}`);

  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  page.on('pageerror', (error) => note(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      note(`${message.text()} (${message.location().url})`);
    }
  });

  async function isBusy() {
    const isLoading = await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);

      return [...document.querySelectorAll('[aria-label=Loading]')].some(
        (element) => element.checkVisibility({ visibilityProperty: true }),
      );
    });

    return isLoading || requests.size > 0;
  }

  // One answer often leads to another request, so it must be quiet twice.
  const settle = () =>
    expect
      .poll(async () => (await isBusy()) || isBusy(), {
        message: `${place} finishes loading`,
        intervals: [25],
      })
      .toBe(false);

  const heading = page.getByRole('heading').first();

  return {
    faults,

    async open(url) {
      await page.goto(url);
      await heading.waitFor();
      await page.evaluate(axe.source);
    },

    async goTo(name, path) {
      place = name;

      await page.evaluate((url) => {
        window.history.replaceState(null, '', url);
        window.dispatchEvent(new PopStateEvent('popstate'));
      }, path);
      await settle();
      await heading.waitFor();
    },

    async show({ width, colorScheme }) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height: 800 });
      await settle();
    },

    checkWidth: async () => (await page.evaluate(findTooWide)).forEach(note),
    scan: async () => (await page.evaluate(findViolations)).forEach(note),
  };
}
