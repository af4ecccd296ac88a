import { z } from 'zod';

import { msg } from '../language.js';
import {
  latitude,
  longitude,
  optional,
  postcode,
  requiredText,
  text,
} from './fields.js';

export const ADDRESS_FILE_LIMITS = { megabytes: 1024, points: 2_000_000 };

export const geocodeInput = z.object({
  address: requiredText(300, msg('Enter the street address and ZIP code')),
});

export const suggestionQuery = z.object({
  q: text(300),
  postcode: optional(postcode),
});

/** With a point, the dots are those around it. */
export const dotsQuery = z.object({
  lat: z.coerce.number().pipe(latitude).optional(),
  lng: z.coerce.number().pipe(longitude).optional(),
});
