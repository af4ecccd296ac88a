import { dotted } from '../facts.js';
import { MAX_STOPS } from './stops.js';

export const countStops = (count, t) =>
  t('{{count}} stops', { count, defaultValue_one: '{{count}} stop' });

/** "20 stops · about 9 mi · 2 h 10 min" */
export function describeLoad({ stops, distanceM, durationS }, t, format) {
  if (stops.length === 0) return t('No stops');

  return dotted(
    countStops(stops.length, t),
    distanceM > 0 &&
      t('about {{distance}}', { distance: format.miles(distanceM) }),
    format.duration(durationS),
  );
}

export const describeOverflow = (count, t) =>
  t(
    "{{count}} stops don't fit, since a route holds {{max}}. Add a driver, or move them to another day.",
    {
      count,
      max: MAX_STOPS,
      defaultValue_one:
        "{{count}} stop doesn't fit, since a route holds {{max}}. Add a driver, or move it to another day.",
    },
  );
