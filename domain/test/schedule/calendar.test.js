import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, daysBetween, instantAt, weekdayOf } from '../../src/dates.js';
import { cadenceDates, dueDate } from '../../src/schedule/cadence.js';
import { firstChangeableDate } from '../../src/schedule/calendar.js';

const days = fc.nat(1500).map((count) => addDays('2026-01-01', count));

const cadences = fc.record({
  countedFrom: days,
  frequency: fc.constantFrom(
    'weekly',
    'biweekly',
    'every_4_weeks',
    'every_8_weeks',
    'monthly',
    'quarterly',
  ),
});

function take(count, cadence, from = cadence.countedFrom) {
  const dates = cadenceDates(cadence, from);

  return Array.from({ length: count }, () => dates.next().value);
}

const check = (...property) => fc.assert(fc.property(...property), { seed: 7 });

test.each([
  ['monthly', ['2027-01-12', '2027-02-09', '2027-03-09', '2027-04-13']],
  ['monthly', ['2027-03-30', '2027-04-27', '2027-05-25', '2027-06-29']],
  ['monthly', ['2027-02-23', '2027-03-23', '2027-04-27', '2027-05-25']],
  ['quarterly', ['2027-11-30', '2028-02-29', '2028-05-30', '2028-08-29']],
])(
  '%s visits keep their nth weekday, and a fifth is the last: %j',
  (frequency, dates) => {
    expect(take(4, { frequency, countedFrom: dates[0] })).toEqual(dates);
  },
);

test('counting from any day gives the same dates as counting from the first', () => {
  check(cadences, days, (cadence, from) => {
    const later = take(230, cadence).filter((date) => date >= from);

    expect(take(3, cadence, from)).toEqual(later.slice(0, 3));
  });
});

test('a new weekday keeps each visit within a week of its count', () => {
  check(cadences, fc.nat(6), (cadence, weekday) => {
    for (const madeFor of take(6, cadence)) {
      const due = dueDate(cadence, madeFor, weekday);

      expect(weekdayOf(due)).toBe(weekday);
      expect(Math.abs(daysBetween(madeFor, due))).toBeLessThan(7);
    }
  });
});

test('the cutoff falls at 18:00:00 local time, also when the clocks change', () => {
  const evenings = fc.oneof(days, fc.constantFrom('2027-03-14', '2027-11-07'));
  const zones = fc.constantFrom(
    'America/New_York',
    'America/Los_Angeles',
    'Pacific/Guam',
  );

  check(evenings, zones, (day, timeZone) => {
    const six = instantAt(day, '18:00', timeZone);

    expect(firstChangeableDate(new Date(six - 1), timeZone)).toBe(
      addDays(day, 1),
    );
    expect(firstChangeableDate(six, timeZone)).toBe(addDays(day, 2));
  });
});
