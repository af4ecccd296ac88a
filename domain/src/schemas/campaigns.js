import { z } from 'zod';

import { MAX_STEPS, TRIGGERS } from '../campaigns/drips.js';
import {
  BATCH_AUDIENCES,
  LAYOUTS,
  LONGEST,
  MAX_CARDS,
} from '../campaigns/postcards.js';
import { msg } from '../language.js';
import { customerFilter } from './customers.js';
import {
  id,
  keyOf,
  language,
  listQuery,
  mediaPath,
  optional,
  requiredText,
  text,
  wholeNumber,
} from './fields.js';

const kind = z.enum(['drip', 'postcard']);
const status = z.enum(['draft', 'active', 'stopped']);
const trigger = keyOf(TRIGGERS);

// A misspelled condition must not widen the audience to everyone.
const audienceFilter = customerFilter.strict();

export const stepMessage = z.object({
  channel: z.enum(['email', 'sms']),
  subject: optional(text(150)),
  template: requiredText(2000, msg('Enter a message')),
});

/** `delayDays` counts from the trigger, not from the step before. */
export const stepInput = stepMessage.extend({
  id: id.toLowerCase().optional(),
  delayDays: wholeNumber(0, 730, msg('Enter a number of days')),
});

function hasDistinctIds(steps) {
  const ids = steps.flatMap((step) => step.id ?? []);

  return new Set(ids).size === ids.length;
}

const steps = z
  .array(stepInput)
  .max(MAX_STEPS, msg('A campaign can have up to 12 steps'))
  .refine(hasDistinctIds, msg('Each step needs an id of its own'));

const NOT_A_COLOR = msg('Enter a color like #0B7954');

export const hexColor = requiredText(7, NOT_A_COLOR)
  .regex(/^#?([\dA-Fa-f]{3}){1,2}$/, NOT_A_COLOR)
  .transform((typed) => `#${typed.replace('#', '').toUpperCase()}`);

export const designInput = z.object({
  layout: keyOf(LAYOUTS),
  language: language.default('en'),
  headline: requiredText(LONGEST.headline, msg('Enter a headline')),
  offer: text(LONGEST.offer).default(''),
  color: hexColor,
  accent: hexColor,
  showLogo: z.boolean().default(true),
  photoPath: optional(mediaPath),
  backHeadline: text(LONGEST.backHeadline).default(''),
  message: text(LONGEST.message).default(''),
});

export const campaignName = z.object({
  name: requiredText(80, msg('Enter a name')),
});

export const dripSetup = campaignName.extend({ trigger, audienceFilter });

export const campaignChanges = dripSetup
  .extend({ steps, status, design: designInput })
  .partial();

export const campaignInput = campaignName.extend({
  kind: kind.default('drip'),
  trigger: trigger.default('manual'),
  steps: steps.default([]),
  audienceFilter: audienceFilter.default({}),
  status: status.default('draft'),
  design: designInput.optional(),
});

export const campaignsQuery = listQuery({
  kind: kind.optional(),
  status: status.optional(),
});

export const runsQuery = listQuery();

export const sentMessagesQuery = listQuery({
  stepId: id.optional(),
  status: z.enum(['queued', 'sent', 'skipped', 'failed']).optional(),
});

/** For neighbors, `filter` picks the customers whom they must live near. */
export const batchInput = z.object({
  audience: keyOf(BATCH_AUDIENCES),
  filter: audienceFilter.optional(),
  metres: wholeNumber(15, 1610).default(76),
  skipMailed: z.boolean().default(false),
  maxCards: optional(wholeNumber(1, MAX_CARDS)),
});
