import { DEFAULT_SKIP_REASONS } from '@curbloop/domain/schedule/jobs';

import { defineSettings } from '#platform';

const settings = defineSettings('skip-reasons', {
  items: DEFAULT_SKIP_REASONS.map((label) => ({
    label,
    feeCents: 0,
    photoRequired: false,
  })),
});

/** The company's `{label, feeCents, photoRequired}` reasons. */
export const skipReasons = async (ctx) => (await settings.read(ctx)).items;

export const saveSkipReasons = (ctx, items) => settings.change(ctx, { items });

/** A reason that was renamed while the driver was offline stands, for free. */
export async function findSkipReason(ctx, label) {
  const known = (await skipReasons(ctx)).find(
    (reason) => reason.label.toLowerCase() === label.toLowerCase(),
  );

  return known ?? { label, feeCents: 0, photoRequired: false };
}
