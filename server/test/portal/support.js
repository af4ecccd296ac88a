import { addHome, openHome, sendDriver } from '../schedule/home.js';

/** Two homes on January 12's published route, in the driver's order. */
export async function routeOfTwo(server) {
  const one = await openHome(server);
  const other = await addHome(server, one);
  const driver = await sendDriver(server, one);

  const isOneFirst = (await one.visitOn('01-12')).sequence === 1;
  const [first, second] = isOneFirst ? [one, other] : [other, one];

  return { first, second, driver };
}
