import { estimateRoute } from '@curbloop/domain/routing/estimates';
import { arrange } from '@curbloop/domain/routing/stops';

import { loadItinerary } from './itineraries.js';
import { solveAndSave } from './planner/solve-and-save.js';
import { saveItineraries } from './save.js';

/** Puts what is left of a route in its shortest order. */
export function optimizeRoute(ctx, id) {
  return solveAndSave(ctx, 'order', {
    async load() {
      const itinerary = await loadItinerary(ctx, id);
      const { depot, stops } = itinerary;

      return { itinerary, problem: { depot, stops } };
    },

    async save({ itinerary }, sequence) {
      const before = estimateRoute(itinerary);

      itinerary.stops = arrange(itinerary.stops, sequence);

      await saveItineraries(ctx, [itinerary], { isOptimized: true });

      const savedM = Math.max(0, before.distanceM - itinerary.route.distanceM);

      return { itinerary, sequence, savedM };
    },
  });
}
