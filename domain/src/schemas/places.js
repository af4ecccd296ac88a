import { z } from 'zod';

import {
  address,
  latitude,
  longitude,
  optional,
  postcode,
  text,
} from './fields.js';

export const ADDRESS_FILE_LIMITS = { megabytes: 1024, points: 2_000_000 };

export const geocodeInput = z.object({ address });

export const suggestionQuery = z.object({
  q: text(300),
  postcode: optional(postcode),
});

/** With a point, the dots are those around it. */
export const dotsQuery = z.object({
  lat: z.coerce.number().pipe(latitude).optional(),
  lng: z.coerce.number().pipe(longitude).optional(),
});
