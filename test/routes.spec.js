import { openTuesday, TUESDAY } from '../server/test/routing/tuesday.js';
import { expect, expectAccessible, test } from './support/browser.js';

const PATH = `/routes?date=${TUESDAY}`;

const button = (within, name) =>
  within.getByRole('button', { name, exact: true });
const truck = (page, number) =>
  page.getByRole('group', { name: `Truck ${number}` });
const streetsOn = (card) => card.getByText(/^\d+ Ring Rd$/);
const streetsOf = (route) => route.stops.map((stop) => stop.streetLine);

test('acceptance check 4: ten jobs are shared by two drivers, optimized and mapped', async ({
  server,
  open,
}) => {
  const { owner, day } = await openTuesday(server, { stops: 10, drivers: 2 });
  const page = await open(owner, PATH);

  await expect(page.getByText('10 stops · 10 unassigned')).toBeVisible();
  await button(page, 'Auto-assign').click();

  await expect(streetsOn(truck(page, 1))).toHaveCount(5);
  await expect(truck(page, 2)).toContainText('5 stops');

  await button(page, 'Optimize').click();
  await expect(page.getByText('Optimized', { exact: true })).toHaveCount(2);

  const [route] = (await day()).routes;
  const map = page.getByLabel('Map of the routes');

  expect(route.distanceM).toBeGreaterThan(0);
  await expect(streetsOn(truck(page, 1))).toHaveText(streetsOf(route));

  for (const [index, { id }] of route.stops.entries()) {
    expect((await owner.get(`C/jobs/${id}`)).sequence).toBe(index + 1);
    await expect(map.getByText(`${index + 1}`, { exact: true })).toBeVisible();
  }

  await expectAccessible(page);

  await button(page, 'Publish').click();
  await expect(page.getByText('Published to 2 drivers')).toBeVisible();
});

test('with optimizing down, stops are still dragged, reordered by menu and moved', async ({
  server,
  open,
}) => {
  const { owner, assign, day } = await openTuesday(server, {
    stops: 6,
    drivers: 2,
  });

  await assign();

  const stored = async () => streetsOf((await day()).routes[0]);
  const [a, b, c] = await stored();
  const page = await open(owner, PATH);

  await page.route('**/optimize', (request) =>
    request.fulfill({ status: 503 }),
  );
  await button(page, 'Optimize').click();
  await expect(page.getByText('Try again later')).toBeVisible();

  const handles = page.getByTestId('drag-handle');
  const last = await handles.last().boundingBox();

  await handles.first().hover();
  await page.mouse.down();
  await page.mouse.move(last.x + last.width / 2, last.y + last.height, {
    steps: 40,
  });
  await page.mouse.up();
  await expect.poll(stored).toEqual([b, c, a]);

  await button(page, `Actions for ${c}`).click();
  await button(page, 'Move up').click();
  await expect.poll(stored).toEqual([c, b, a]);

  await button(page, 'Actions for Truck 1').click();
  await button(page, 'Move several stops').click();
  await page.getByRole('checkbox', { name: a }).click();
  await page.getByRole('checkbox', { name: b }).click();
  await button(page, 'Move').click();
  await page.getByRole('dialog').getByText('Truck 2').click();

  await expect(truck(page, 2)).toContainText('5 stops');
  await expect(streetsOn(truck(page, 1))).toHaveText([c]);
});
