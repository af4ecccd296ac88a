import { z } from 'zod';

import {
  CUSTOMER_STATUSES,
  PLACEMENTS,
  SEGMENTS,
  uniqueTags,
} from '../customers.js';
import { msg } from '../language.js';
import { CANCEL_REASONS } from '../schedule/cancel-reasons.js';
import { binsInput } from './catalog.js';
import {
  address,
  date,
  email,
  id,
  keyOf,
  language,
  latitude,
  listQuery,
  longitude,
  mediaPath,
  optional,
  personName,
  phone,
  postcode,
  requiredText,
  text,
} from './fields.js';

export const MAX_TAGS = 30;

const MAX_PICKED = 2000;

const tag = requiredText(40, msg('Enter a tag'));

const tags = z
  .array(tag)
  .max(MAX_TAGS, msg('A customer can have up to 30 tags'))
  .transform(uniqueTags);

/** Where the bins stand, and how to reach them. */
export const placementInput = z.object({
  placement: optional(keyOf(PLACEMENTS)),
  placementNote: optional(text(500)),
  placementPhotoPath: optional(mediaPath),
  gateCode: optional(text(40)),
  hasDog: z.boolean().optional(),
});

const details = z.object({
  name: personName,
  address,
  email: optional(email),
  phone: optional(phone),
  zoneId: optional(id),
  bins: binsInput.optional(),
  smsConsent: z.boolean().optional(),
  language: language.optional(),
  tags: tags.optional(),
  notes: text(5000).optional(),
  taxExempt: z.boolean().optional(),
  ...placementInput.shape,
});

export const customerInput = details
  .extend({
    lat: optional(latitude),
    lng: optional(longitude),
    planId: optional(id),
    firstDate: optional(date),
  })
  .refine(({ lat, lng }) => (lat == null) === (lng == null), {
    path: ['lat'],
    message: msg('Give both a latitude and a longitude'),
  });

export const customerChanges = details.partial();

/** With an `accuracy` in metres, it is a GPS fix taken at the home. */
export const pinInput = z.object({
  lat: latitude,
  lng: longitude,
  accuracy: z.number().min(0).optional(),
});

/** Which customers a list, a bulk action or a campaign is for. */
export const customerFilter = z.object({
  q: optional(text(200)),
  status: optional(keyOf(CUSTOMER_STATUSES)),
  zoneId: optional(id),
  planId: optional(id),
  tag: optional(tag),
  postcode: optional(postcode),
  referredBy: optional(id),
  cancelReason: optional(keyOf(CANCEL_REASONS)),
  segment: optional(keyOf(SEGMENTS)),
});

export const customersQuery = listQuery({
  ...customerFilter.shape,
  sort: z.enum(['name', 'newest']).default('name'),
});

const pickedIds = z
  .array(id)
  .max(MAX_PICKED, msg('Pick up to 2,000 customers, or use a filter'));

/** Customers picked one by one, or all but a few of those a filter finds. */
export const customerSelection = z
  .object({
    customerIds: pickedIds.optional(),
    filter: customerFilter.strict().optional(),
    exceptIds: pickedIds.optional(),
  })
  .refine(({ customerIds, filter }) => customerIds || filter, {
    path: ['customerIds'],
    message: msg('Choose some customers'),
  });

export const tagChanges = z.object({
  add: tags.default([]),
  remove: tags.default([]),
});

export const bulkTagsInput = customerSelection.safeExtend(tagChanges.shape);

/** A form as it stands so far, so nothing here has to be complete. */
export const customerCheckQuery = z.object({
  address: optional(text(300)),
  email: optional(text(254)),
  phone: optional(text(40)),
  exceptId: optional(id),
});

export const activityQuery = listQuery({ jobId: id.optional() }, { limit: 20 });
