import { Plan, Zone } from '@curbloop/server/modules/catalog';

const PLANS = [
  ['Weekly', 'weekly', 'per_visit', 1, 1500, 500],
  ['Every 4 weeks', 'every_4_weeks', 'per_visit', 2, 2900, 700],
  ['Fresh Club', 'biweekly', 'monthly', 2, 4500, 1000],
  ['Seasonal', 'quarterly', 'per_visit', 2, 4900, 1000],
  ['One time', 'one_time', 'per_visit', 2, 6900, 1500],
];

// A zone for every day of the week, so that the demo always has work today.
const ZONES = [
  ['Grant Park', ['30312']],
  ['Virginia-Highland', ['30306']],
  ['Peachtree Hills', ['30301', '30305']],
  ['Midtown', ['30308', '30309']],
  ['Candler Park', ['30307']],
  ['Westside', ['30318']],
  ['Westside weekend', ['30318']],
];

export async function seed({ ctx, size }) {
  await Plan.of(ctx).createMany(
    PLANS.map(
      ([
        name,
        frequency,
        billingMode,
        binsIncluded,
        priceCents,
        extraBinCents,
      ]) => ({
        name,
        frequency,
        billingMode,
        binsIncluded,
        priceCents,
        extraBinCents,
      }),
    ),
  );

  const zones = ZONES.map(([name, postcodes], serviceWeekday) => ({
    name,
    postcodes,
    serviceWeekday,
  }));

  await Zone.of(ctx).createMany(
    size.worksWeekends ? zones : zones.slice(1, -1),
  );
}
