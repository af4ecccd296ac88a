import { z } from 'zod';

import { msg } from '../language.js';
import { MAX_STOPS } from '../routing/stops.js';
import { date, id, listQuery, wholeNumber } from './fields.js';

const MAX_DRIVERS = 200;
const MAX_MOVED_STOPS = 2000;

const TOO_MANY = msg('This is too large');
const NO_DRIVER = msg('Choose who is driving');
const NO_STOP = msg('Choose at least one stop');

/** Its pages are short, since each route lists its stops. */
export const routeQuery = listQuery(
  { date: date.optional(), driverId: id.optional() },
  { limit: 20 },
);

export const dayQuery = z.object({ date });

export const dayPageQuery = dayQuery.extend({
  page: z.coerce.number().int().min(1).max(1000).default(1),
});

/** The ids are separated by commas. */
export const stopsQuery = z.object({
  jobIds: z
    .string(NO_STOP)
    .transform((ids) => ids.split(','))
    .pipe(z.array(id).max(MAX_STOPS, TOO_MANY)),
});

export const autoAssignInput = z.object({
  date,
  driverIds: z
    .array(id, NO_DRIVER)
    .min(1, NO_DRIVER)
    .max(MAX_DRIVERS, TOO_MANY)
    .optional(),
});

const sequence = wholeNumber(1, MAX_STOPS);

export const stopPosition = z.object({ sequence });

/** With no route the stops are unassigned. A sequence counts from 1. */
export const stopMoveInput = z.object({
  jobIds: z.array(id, NO_STOP).min(1, NO_STOP).max(MAX_MOVED_STOPS, TOO_MANY),
  routeId: id.nullable(),
  sequence: sequence.optional(),
});

export const handOverInput = z.object({ driverId: id });

export const routeSettingsChanges = z
  .object({
    startTime: z.iso.time({ precision: -1, error: msg('Choose a time') }),
    plansTomorrow: z.boolean(),
  })
  .partial();
