import { Plan, Zone } from '@curbloop/server/modules/catalog';

const USUAL_TERMS = { billingMode: 'per_visit', binsIncluded: 2 };

const PLANS = [
  {
    name: 'Weekly',
    frequency: 'weekly',
    binsIncluded: 1,
    priceCents: 1500,
    extraBinCents: 500,
  },
  {
    name: 'Every 4 weeks',
    frequency: 'every_4_weeks',
    priceCents: 2900,
    extraBinCents: 700,
  },
  {
    name: 'Fresh Club',
    frequency: 'biweekly',
    billingMode: 'monthly',
    priceCents: 4500,
    extraBinCents: 1000,
  },
  {
    name: 'Seasonal',
    frequency: 'quarterly',
    priceCents: 4900,
    extraBinCents: 1000,
  },
  {
    name: 'One time',
    frequency: 'one_time',
    priceCents: 6900,
    extraBinCents: 1500,
  },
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
    PLANS.map((plan) => ({ ...USUAL_TERMS, ...plan })),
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
