import { expect, it } from 'vitest';

import { trucksOf } from '../../src/fieldwork/fleet.js';
import {
  isFixAtCurb,
  isPositionDue,
  signalOf,
  withPosition,
} from '../../src/fieldwork/shifts.js';

const at = (time) => `2027-01-12T${time}.000Z`;

const shift = {
  driverId: 'ann',
  position: { lat: 1, lng: 1, at: at('10:30:00') },
};

it('keeps a marker where it is when an older position arrives', () => {
  const later = { lat: 3, lng: 3, at: at('10:30:30') };

  expect(withPosition(shift, { lat: 2, lng: 2, at: at('10:05:00') })).toBe(
    shift,
  );
  expect(withPosition(shift, later).position).toBe(later);
});

it('finds four positions due among one a second for two minutes', () => {
  const start = Date.parse(at('10:00:00'));
  const sent = [];

  for (let time = start; time < start + 120_000; time += 1000) {
    if (isPositionDue(sent.at(-1), time)) sent.push(time);
  }

  expect(sent.map((time) => (time - start) / 1000)).toEqual([0, 30, 60, 90]);
});

it('calls a position stale after two minutes', () => {
  expect(signalOf(shift, at('10:32:00'))).toBe('live');
  expect(signalOf(shift, at('10:32:01'))).toBe('stale');
});

it('takes only a fresh fix from a standing truck as the place of a home', () => {
  const fix = { at: at('10:30:00'), speed: 0.4 };

  expect(isFixAtCurb(fix, at('10:30:05'))).toBe(true);
  expect(isFixAtCurb(fix, at('10:31:00'))).toBe(false);
  expect(isFixAtCurb({ ...fix, speed: 9 }, at('10:30:05'))).toBe(false);
});

it('lists a route whose driver is off shift, and a shift that has no route', () => {
  const routes = [
    { driverId: 'bob', stops: [{ status: 'done' }, { status: 'scheduled' }] },
    { driverId: 'cy', stops: [] },
  ];

  expect(
    trucksOf({ routes, shifts: [shift], members: [] }, at('10:30:10')),
  ).toMatchObject([
    { id: 'bob', signal: 'off_shift', progress: { total: 2, left: 1 } },
    { id: 'ann', signal: 'live', progress: { total: 0 } },
  ]);
});
