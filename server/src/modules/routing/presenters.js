import { isApproximate } from '@curbloop/domain/places/pins';
import { idsOf } from '@curbloop/domain/routing/stops';

import { Member } from '../accounts/index.js';
import { routeSettings } from './models.js';
import { measureProgress } from './progress.js';
import { stopOutlines } from './stops.js';

const outlineOf = (stops) => ({
  stopIds: idsOf(stops),
  approximateCount: stops.filter((stop) => isApproximate(stop.pinSource))
    .length,
});

async function presentOutlined(ctx, outlined) {
  const drivers = await Member.of(ctx).byIds(
    outlined.map(({ route }) => route.driverId),
    { raw: true },
  );

  return outlined.map(({ route, outline }) => ({
    id: route.id,
    companyId: route.companyId,
    date: route.date,
    driverId: route.driverId,
    driverName: drivers.get(route.driverId).name,
    truckName: route.truckName,
    status: route.status,
    ...outline,
    distanceM: route.distanceM,
    durationS: route.durationS,
    needsReoptimize: route.needsReoptimize,
    orderedBy: route.orderedBy,
    publishedAt: route.publishedAt,
  }));
}

export const presentItineraries = (ctx, itineraries) =>
  presentOutlined(
    ctx,
    itineraries.map(({ route, stops }) => ({
      route,
      outline: outlineOf(stops),
    })),
  );

export async function presentItinerary(ctx, itinerary) {
  return (await presentItineraries(ctx, [itinerary]))[0];
}

export async function presentRoutes(ctx, routes) {
  const outlines = await stopOutlines(ctx, idsOf(routes));

  return presentOutlined(
    ctx,
    routes.map((route) => ({ route, outline: outlines.get(route.id) })),
  );
}

const presentStop = (stop, arrivesAt = null) => ({
  id: stop.id,
  customerId: stop.customerId,
  name: stop.name,
  address: stop.address,
  streetLine: stop.streetLine,
  lat: stop.lat,
  lng: stop.lng,
  pinSource: stop.pinSource,
  bins: stop.bins,
  placement: stop.placement,
  placementNote: stop.placementNote,
  hasDog: stop.hasDog,
  kind: stop.kind,
  isFirst: stop.isFirst,
  status: stop.status,
  placedByHand: stop.placedByHand,
  finishedAt: stop.finishedAt,
  arrivesAt,
});

/** A date as the office plans it: routes with their stops, and what is left. */
export async function presentDay(ctx, day) {
  const settings = await routeSettings.read(ctx);
  const records = await presentItineraries(ctx, day.itineraries);

  const routes = day.itineraries.map((itinerary, index) => {
    const { arrivals, finishAt } = measureProgress(
      ctx,
      itinerary,
      settings.startTime,
    );
    const stops = itinerary.stops.map((stop) =>
      presentStop(stop, arrivals.get(stop.id)),
    );

    return { ...records[index], finishAt, stops };
  });

  return {
    date: day.date,
    depot: day.depot,
    isDepotSet: Boolean(ctx.company.depot),
    settings,
    routes,
    unrouted: day.unrouted.map((stop) => presentStop(stop)),
    team: day.team.map((member) => ({
      id: member.id,
      name: member.name,
      role: member.role,
      truckName: member.truckName,
      isDriving: day.crew.includes(member),
    })),
  };
}
