import { expect, it } from 'vitest';

import { createFormat } from '../../src/format.js';
import { routeSheetHtml } from '../../src/routing/route-sheet.js';

it("prints a route's stops with their times, and users' text as text", () => {
  const stop = {
    name: '<img src=x>',
    streetLine: '12 Birch Ln',
    bins: [],
    placementNote: 'Left & behind',
    arrivesAt: '2027-01-12T13:10:00Z',
  };

  const html = routeSheetHtml(
    [
      {
        truckName: 'Truck 1',
        date: '2027-01-12',
        durationS: 600,
        stops: [stop],
      },
    ],
    { t: (text) => text, format: createFormat('en', 'America/New_York') },
  );

  expect(html).toContain('Truck 1 · Tuesday, January 12');
  expect(html).toMatch(/8:10 AM.*12 Birch Ln.*&lt;img.*Left &amp; behind/s);
});
