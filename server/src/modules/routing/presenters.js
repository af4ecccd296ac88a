import { idsOf } from '@curbloop/domain/routing/stops';

import { Member } from '../accounts/index.js';
import { stopIdsOn } from './stops.js';

/** Routes' own fields, each with whatever `more(index)` adds to them. */
export async function presentRoutesWith(ctx, routes, more) {
  const drivers = await Member.of(ctx).byIds(
    routes.map((route) => route.driverId),
    { attributes: ['id', 'name'], raw: true },
  );

  return routes.map((route, index) => ({
    id: route.id,
    companyId: route.companyId,
    date: route.date,
    driverId: route.driverId,
    driverName: drivers.get(route.driverId).name,
    truckName: route.truckName,
    status: route.status,
    distanceM: route.distanceM,
    durationS: route.durationS,
    needsReoptimize: route.needsReoptimize,
    orderedBy: route.orderedBy,
    publishedAt: route.publishedAt,
    ...more(index),
  }));
}

export async function presentRoutes(ctx, routes) {
  const stopIds = await stopIdsOn(ctx, idsOf(routes));

  return presentRoutesWith(ctx, routes, (index) => ({
    stopIds: stopIds.get(routes[index].id),
  }));
}

export const presentItineraries = (ctx, itineraries) =>
  presentRoutesWith(
    ctx,
    itineraries.map(({ route }) => route),
    (index) => ({ stopIds: idsOf(itineraries[index].stops) }),
  );

export async function presentItinerary(ctx, itinerary) {
  return (await presentItineraries(ctx, [itinerary]))[0];
}

export const presentStop = (stop, arrivesAt = null) => ({
  id: stop.id,
  streetLine: stop.streetLine,
  lat: stop.lat,
  lng: stop.lng,
  pinSource: stop.pinSource,
  status: stop.status,
  customerId: stop.customerId,
  name: stop.name,
  address: stop.address,
  bins: stop.bins,
  placement: stop.placement,
  placementNote: stop.placementNote,
  hasDog: stop.hasDog,
  kind: stop.kind,
  isFirst: stop.isFirst,
  placedByHand: stop.placedByHand,
  finishedAt: stop.finishedAt,
  arrivesAt,
});
