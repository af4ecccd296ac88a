import fc from 'fast-check';
import { expect, it } from 'vitest';

import { moneyScale, monthlyRecurringCents } from '../../src/figures.js';

it.each([
  ['weekly', 'per_visit', 8667],
  ['biweekly', 'per_visit', 4333],
  ['every_4_weeks', 'per_visit', 2167],
  ['monthly', 'per_visit', 2000],
  ['every_8_weeks', 'per_visit', 1083],
  ['quarterly', 'per_visit', 667],
  ['quarterly', 'monthly', 2000],
])('counts $20 %s, billed %s, as %i cents', (frequency, billingMode, cents) => {
  expect(monthlyRecurringCents([{ frequency, billingMode, cents: 2000 }])).toBe(
    cents,
  );
});

it('scales a chart in whole dollars, with the highest point in its upper half', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3000, max: 2e9 }), (cents) => {
      const scale = moneyScale(cents, 3);

      expect(scale.every((step) => step % 100 === 0)).toBe(true);
      expect(scale.at(-1)).toBeGreaterThanOrEqual(cents);
      expect(scale.at(-1)).toBeLessThanOrEqual(cents * 2);
    }),
    { seed: 1 },
  );

  expect(moneyScale(0, 3)).toEqual([0, 1000, 2000, 3000]);
});
