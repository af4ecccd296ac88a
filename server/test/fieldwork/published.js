import { openTuesday } from '../routing/tuesday.js';

/** A company whose Tuesday is published, with its first driver and their route. */
export async function publishTuesday(server, options) {
  const day = await openTuesday(server, { stops: 3, drivers: 1, ...options });
  const routes = await day.assign();
  const [driver] = day.drivers;

  for (const route of routes) await day.publish(route);

  const stopsNow = async () =>
    (await driver.get('C/own-routes')).routes[0].stops;

  return {
    ...day,
    driver,
    route: routes.find(({ driverId }) => driverId === driver.memberId),
    stops: await stopsNow(),
    stopsNow,
  };
}
