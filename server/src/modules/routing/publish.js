import { conflict, t } from '#platform';

import { loadItinerary, lockRoutes } from './itineraries.js';
import { saveItineraries } from './save.js';

/** Shows a route to its driver. Publishing it again changes nothing. */
export async function publishRoute(ctx, id) {
  await lockRoutes(ctx);

  const itinerary = await loadItinerary(ctx, id);

  if (itinerary.route.publishedAt) return itinerary;

  if (itinerary.stops.length === 0) {
    throw conflict('no_stops', t('This route has no stops to publish'));
  }

  itinerary.route.set({ publishedAt: ctx.now() });

  await saveItineraries(ctx, [itinerary]);

  return itinerary;
}
