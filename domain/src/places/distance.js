export const METRES_PER_DEGREE = 111_195;

/** The straight line between two `{lat, lng}` within a day's drive. */
export function metresBetween(from, to) {
  const narrowing = Math.cos((((from.lat + to.lat) / 2) * Math.PI) / 180);

  return (
    Math.hypot(to.lat - from.lat, (to.lng - from.lng) * narrowing) *
    METRES_PER_DEGREE
  );
}
