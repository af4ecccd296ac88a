import { z } from 'zod';

import { instant, latitude, longitude } from './fields.js';

/** Degrees from north. A phone that doesn't know gives -1. */
const heading = z
  .number()
  .min(-1)
  .max(360)
  .nullish()
  .transform((degrees) => (degrees >= 0 ? degrees : null));

/** When it happened, for a change that waited on a phone with no signal. */
export const momentInput = z.object({ at: instant.optional() });

export const positionInput = momentInput.extend({
  lat: latitude,
  lng: longitude,
  heading,
});

export const shiftStartInput = momentInput.extend({
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  heading,
  locationOff: z.boolean().optional(),
});
