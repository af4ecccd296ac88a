import fc from 'fast-check';

import { idsOf } from '../../src/routing/stops.js';

export { idsOf };

export const DEPOT = { lat: 33.75, lng: -84.39 };

/** A stop some blocks (about 100 m each) east and north of the depot. */
export const stopAt = (id, east, north, more) => ({
  id,
  lat: DEPOT.lat + north * 0.0009,
  lng: DEPOT.lng + east * 0.00108,
  ...more,
});

export const sortedIds = (stops) => idsOf(stops).sort();

const block = fc.integer({ min: -6, max: 6 });

/** On a coarse grid, so that some share a pin. A few have none. */
export const anyStops = (maxLength, fields = {}) =>
  fc
    .array(fc.tuple(block, block, fc.nat(12), fc.record(fields)), {
      maxLength,
      size: 'max',
    })
    .map((rows) =>
      rows.map(([east, north, luck, more], id) =>
        luck === 12
          ? { id, lat: null, lng: null, ...more }
          : stopAt(id, east, north, more),
      ),
    );
