import { idsOf } from '@curbloop/domain/routing/stops';
import { Plan } from '@curbloop/server/modules/catalog';
import { createCustomers } from '@curbloop/server/modules/customers';
import { geocodeMany, parseAddress } from '@curbloop/server/modules/places';
import { startSubscriptions } from '@curbloop/server/modules/schedule';

import { addCustomer, openCompany, uploadPhoto } from '../support/company.js';
import { hire } from '../support/people.js';

export const TUESDAY = '2027-01-12';

export const DEPOT = {
  address: '1 Depot Way, Atlanta, GA 30301',
  lat: 33.75,
  lng: -84.39,
};

/** Homes on a ring around the depot, numbered so that neighbours are apart. */
const homeOnRing = (number) => ({
  address: `${number + 1} Ring Rd, Atlanta, GA 30301`,
  lat: DEPOT.lat + Math.sin(number * 2.4) / 100,
  lng: DEPOT.lng + Math.cos(number * 2.4) / 100,
});

/** Many scheduled customers at once. */
async function addHomes(server, { owner, plan, zone }, count, homeOf) {
  const ctx = await server.contextOf(owner);
  const homes = Array.from({ length: count }, (_, number) => homeOf(number));
  const places = await geocodeMany(
    ctx,
    homes.map((home) => parseAddress(home.address)),
  );

  await ctx.transaction(async () => {
    const terms = await Plan.of(ctx).find(plan.id);
    const customers = await createCustomers(
      ctx,
      homes.map((home, number) => ({
        ...home,
        name: `Household ${number + 1}`,
        place: places[number],
        zoneId: zone.id,
        bins: [{ type: 'trash', count: 1 }],
      })),
    );

    await startSubscriptions(
      ctx,
      customers.map((customer) => ({ customer, plan: terms })),
      { origin: 'import' },
    );
  });
}

/** A company with some visits on Tuesday, and the office's usual requests. */
export async function openTuesday(
  server,
  { stops, drivers: driverCount, homeOf = homeOnRing },
) {
  const company = await openCompany(server);
  const { owner } = company;
  const drivers = [];

  for (let number = 1; number <= driverCount; number++) {
    drivers.push(await hire(server, owner, 'driver', `Driver ${number}`));
  }

  const addHome = (number, details) =>
    addCustomer(company, { ...homeOf(number), email: null, ...details });

  await owner.patch('C', { depot: DEPOT });
  await addHomes(server, company, stops, homeOf);

  return {
    ...company,
    drivers,
    addHome,

    assign: async (input) =>
      (await owner.post('C/routes/auto-assign', { date: TUESDAY, ...input }))
        .items,
    optimize: ({ id }) => owner.post(`/routes/${id}/optimize`),
    publish: ({ id }) => owner.post(`C/routes/${id}/publish`),
    reload: ({ id }) => owner.get(`C/routes/${id}`),

    async day(date = TUESDAY) {
      const day = await owner.get('C/routes/day', { date });

      for (const route of day.routes) route.stopIds = idsOf(route.stops);

      return day;
    },

    move: (jobIds, route, sequence) =>
      owner.post('C/routes/move-stops', {
        jobIds,
        routeId: route?.id ?? null,
        sequence,
      }),

    complete: async (jobId) =>
      owner.post(`C/jobs/${jobId}/complete`, {
        photoPaths: [await uploadPhoto(owner)],
      }),
  };
}

export const sizesOf = (routes) => routes.map((route) => route.stopIds.length);

/** What the bell has told someone about routes, oldest first. */
export async function routeAlerts(client) {
  const { items } = await client.get('C/notifications');

  return items.filter(({ kind }) => kind === 'route').reverse();
}
