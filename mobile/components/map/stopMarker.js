import { isApproximate } from '@curbloop/domain/places/pins';
import { isFinished } from '@curbloop/domain/routing/stops';

/** A route's stop as one of a MapView's `stops`. */
export const stopMarker = (stop, { color, number, icon }) => ({
  id: stop.id,
  lat: stop.lat,
  lng: stop.lng,
  label: stop.streetLine,
  isDone: isFinished(stop),
  isApproximate: isApproximate(stop.pinSource),
  color,
  number,
  icon,
});
