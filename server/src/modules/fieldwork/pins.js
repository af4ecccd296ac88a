import { metresBetween } from '@curbloop/domain/places/distance';
import { EXACT_SOURCES, mayReplace } from '@curbloop/domain/places/pins';

import { Customer, improvePin } from '../customers/index.js';

const SOURCE = 'driver_gps';
const SAME_SPOT_M = 8;

/** A driver who ticks off several homes from one place is not at them all. */
async function isAtAnotherHome(ctx, job, customer, position) {
  const others = await ctx.sql(
    `SELECT lat, lng FROM jobs JOIN customers ON customers.id = customer_id
     WHERE jobs.company_id = $companyId AND route_id = $routeId
       AND pin_source = ANY($sources) AND street_line <> $streetLine`,
    {
      routeId: job.routeId,
      sources: EXACT_SOURCES,
      streetLine: customer.streetLine,
    },
  );

  return others.some((home) => metresBetween(home, position) < SAME_SPOT_M);
}

/** Offers the place where a visit was completed as its home's pin. */
export async function learnPin(ctx, job, position) {
  const customer = await Customer.of(ctx).find(job.customerId);

  if (!mayReplace(customer.pinSource, SOURCE)) return;
  if (await isAtAnotherHome(ctx, job, customer, position)) return;

  await improvePin(ctx, customer, { ...position, source: SOURCE });
}
