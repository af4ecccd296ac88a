import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addDays, instantAt } from '../../src/dates.js';
import { flyerHtml } from '../../src/enrollment/flyer.js';
import { lastClosedDate } from '../../src/enrollment/signup.js';
import { termsWording } from '../../src/enrollment/terms.js';
import { createFormat } from '../../src/format.js';

const ZONE = 'America/Los_Angeles';

const reader = {
  t: (text, values) => text.replace(/{{(\w+)}}/g, (_tag, name) => values[name]),
  format: createFormat('en', ZONE),
};

it('closes exactly the days whose cutoff has passed', () => {
  const moments = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  const cutoffs = fc.record({
    days: fc.integer({ min: 1, max: 7 }),
    hour: fc.integer({ min: 3, max: 23 }),
  });

  fc.assert(
    fc.property(moments, cutoffs, (now, { days, hour }) => {
      const closed = lastClosedDate(now, ZONE, { days, hour });
      const closesAt = (date) =>
        instantAt(addDays(date, -days), `${hour}:00`, ZONE);

      return closesAt(closed) <= now && now < closesAt(addDays(closed, 1));
    }),
    { seed: 3 },
  );
});

it("with no cutoff, closes only the company's own today", () => {
  expect(lastClosedDate(new Date('2027-01-12T07:59Z'), ZONE, null)).toBe(
    '2027-01-11',
  );
});

it.each([
  [
    'weekly',
    'per_visit',
    'weekly, starting Tuesday, January 12, and charge $21.40 after each visit',
  ],
  ['biweekly', 'monthly', '$21.40 on that day and every month after'],
  ['one_time', 'per_visit', 'Nothing renews'],
])(
  'words the terms of a %s plan billed %s',
  (frequency, billingMode, words) => {
    const order = {
      companyName: 'Sparkle Bins',
      plan: { frequency, billingMode },
      totalCents: 2140,
      firstDate: '2027-01-12',
    };

    expect(termsWording(order, reader)).toContain(words);
  },
);

it("prints the company's name on the flyer as text", () => {
  const company = { name: '<b>Bins & Co', slug: 'bins-co' };
  const url = 'https://bins.example/join/bins-co';

  expect(flyerHtml({ company, plans: [], url }, reader)).toContain(
    '&lt;b&gt;Bins &amp; Co',
  );
});
