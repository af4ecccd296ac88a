import {
  BINS_NOT_OUT,
  DEFAULT_SKIP_REASONS,
} from '@curbloop/domain/schedule/jobs';
import { meansBinsNotOut } from '@curbloop/domain/schedule/skip-reasons';

import { defineSettings } from '#platform';

const settings = defineSettings('skip-reasons', {
  items: DEFAULT_SKIP_REASONS.map((label) => ({
    label,
    feeCents: 0,
    photoRequired: false,
  })),
  binsNotOutLabels: [BINS_NOT_OUT],
});

/** The company's `{label, feeCents, photoRequired}` reasons. */
export const skipReasons = async (ctx) => (await settings.read(ctx)).items;

/** Former names too, since a visit keeps the one that it was skipped with. */
export const binsNotOutLabels = async (ctx) =>
  (await settings.read(ctx)).binsNotOutLabels;

export async function saveSkipReasons(ctx, items) {
  const isFormer = (name) => items.every(({ label }) => label !== name);

  const former = (await binsNotOutLabels(ctx)).filter(isFormer);
  const current = items.filter(meansBinsNotOut).map(({ label }) => label);

  await settings.change(ctx, {
    items,
    binsNotOutLabels: [...former, ...current],
  });
  await ctx.changed(['dashboard']);

  return { items };
}

/** A reason that was renamed while the driver was offline stands, for free. */
export async function findSkipReason(ctx, label) {
  const known = (await skipReasons(ctx)).find(
    (reason) => reason.label.toLowerCase() === label.toLowerCase(),
  );

  return known ?? { label, feeCents: 0, photoRequired: false };
}
