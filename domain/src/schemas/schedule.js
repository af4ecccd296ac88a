import { z } from 'zod';

import { daysBetween } from '../dates.js';
import { msg } from '../language.js';
import {
  cents,
  date,
  id,
  instant,
  latitude,
  listQuery,
  longitude,
  mediaPath,
  optional,
  requiredText,
  text,
} from './fields.js';

const MAX_BULK_VISITS = 2000;
const MAX_SKIP_REASONS = 20;

const MAX_RANGE_DAYS = 366;

const photoPaths = z
  .array(mediaPath, msg('Add a photo'))
  .max(20, msg('A visit holds up to 20 photos'));

const skipReason = requiredText(60, msg('Choose a reason'));

/** No zones, like none given, means every zone. */
const zoneIds = z
  .array(id)
  .max(200)
  .nullish()
  .transform((ids) => (ids?.length ? [...new Set(ids)] : null));

const withRange = (fields) =>
  z
    .object({ ...fields, fromDate: date, toDate: date })
    .refine(({ fromDate, toDate }) => fromDate <= toDate, {
      path: ['toDate'],
      error: msg("The last day can't be before the first"),
    })
    .refine(
      ({ fromDate, toDate }) => daysBetween(fromDate, toDate) < MAX_RANGE_DAYS,
      { path: ['toDate'], error: msg('Choose a year or less') },
    );

/** Beside a job's own statuses, `pending` and `overdue` pick the open ones. */
export const jobsQuery = listQuery({
  date: date.optional(),
  customerId: id.optional(),
  status: z
    .enum([
      'scheduled',
      'in_progress',
      'done',
      'skipped',
      'cancelled',
      'pending',
      'overdue',
    ])
    .optional(),
  view: z.enum(['upcoming', 'history', 'stops']).optional(),
});

export const startInput = z.object({ at: instant.optional() });

export const completeInput = z.object({
  photoPaths: photoPaths.default([]),
  beforePhotoPaths: photoPaths.default([]),
  completedAt: instant.optional(),
  position: z
    .object({
      lat: latitude,
      lng: longitude,
      accuracy: z.number().min(0).nullish(),
    })
    .nullish(),
});

export const skipInput = z.object({
  reason: skipReason,
  note: optional(text(500)),
  photoPaths: photoPaths.default([]),
  at: instant.optional(),
});

export const rescheduleInput = z.object({ date });

export const extraVisitInput = z.object({
  customerId: id,
  date,
  kind: z.enum(['extra', 'reclean']).default('extra'),
  amountCents: optional(cents),
});

export const overdueInput = z.object({
  jobIds: z
    .array(id)
    .min(1, msg('Choose at least one visit'))
    .max(MAX_BULK_VISITS, msg('Choose up to 2,000 visits')),
});

/** Without a date, each visit goes to its zone's next service day. */
export const rebookInput = overdueInput.extend({ date: optional(date) });

export const skipOverdueInput = overdueInput.extend({ reason: skipReason });

export const calendarQuery = withRange({});

export const dayMoveInput = z
  .object({ date, toDate: date, zoneIds, reason: optional(text(200)) })
  .refine((move) => move.date !== move.toDate, {
    path: ['toDate'],
    error: msg('Choose a different day'),
  });

const closureScope = { kind: z.enum(['late', 'dropped']), zoneIds };

export const closurePreviewInput = withRange(closureScope);

export const closureInput = withRange({
  name: requiredText(60, msg('Enter a name')),
  ...closureScope,
});

export const skipReasonInput = z.object({
  label: requiredText(60, msg('Enter a reason')),
  feeCents: cents.nullish().transform((fee) => fee ?? 0),
  photoRequired: z.boolean().default(false),
  isBinsNotOut: z.boolean().optional(),
});

export const skipReasonsInput = z.object({
  items: z
    .array(skipReasonInput)
    .min(1, msg('Keep at least one reason'))
    .max(MAX_SKIP_REASONS, msg('Keep up to 20 reasons'))
    .refine(
      (items) =>
        new Set(items.map(({ label }) => label.toLowerCase())).size ===
        items.length,
      msg('List each reason once'),
    ),
});

export const subscriptionsQuery = listQuery({
  customerId: id.optional(),
  status: z.enum(['active', 'paused', 'past_due', 'cancelled']).optional(),
});

/** `priceCents` is the customer's own price, and null goes back to the plan's. */
export const subscriptionInput = z.object({
  planId: id,
  firstDate: optional(date),
  priceCents: optional(cents),
  quotedCents: z.int().min(0).optional(),
});

export const pauseInput = z.object({ until: optional(date) });

export const cancelInput = z.object({ reason: optional(text(500)) });

export const priceChangeInput = z.object({
  planId: id,
  priceCents: cents,
  extraBinCents: cents,
  date,
  includeOwnPrices: z.boolean().default(false),
});
