import { z } from 'zod';

import { msg } from '../language.js';
import { ITEMS, STAGES } from '../onboarding/checklist.js';
import { placementInput } from './customers.js';
import {
  date,
  email,
  id,
  keyOf,
  listQuery,
  optional,
  phone,
  requiredText,
  text,
  wholeNumber,
} from './fields.js';

const MAX_PICKED = 1000;

const customerIds = z
  .array(id)
  .min(1, msg('Choose some customers'))
  .max(MAX_PICKED, msg('Pick up to 1,000 customers at a time'));

export const queueQuery = listQuery({
  stage: z.enum([...Object.keys(STAGES), 'snoozed']).optional(),
});

export const itemParams = z.object({ item: keyOf(ITEMS) });

export const waiverInput = z.object({
  reason: requiredText(200, msg('Enter a reason')),
});

export const noteInput = z.object({ note: optional(text(500)) });

export const followUpChanges = noteInput.extend({
  snoozedUntil: optional(date),
});

export const remindersInput = z.object({ customerIds });

/** A corrected email address is saved before the welcome goes to it. */
export const welcomeInput = z.object({ email: optional(email) });

export const placementChoice = placementInput.refine(
  ({ placement }) => placement,
  {
    path: ['placement'],
    message: msg('Choose where the bins will be'),
  },
);

export const textChoice = z
  .object({ phone: optional(phone), smsConsent: z.boolean() })
  .refine((choice) => choice.phone || !choice.smsConsent, {
    path: ['phone'],
    message: msg('Enter a 10-digit phone number'),
  });

export const commentInput = z.object({ comment: optional(text(1000)) });

export const ratingInput = commentInput.extend({
  rating: wholeNumber(1, 5, msg('Choose from 1 to 5 stars')),
});

/** Not yet told of the move, told but with no card, and with a card. */
const moveState = z.enum(['untold', 'waiting', 'done']);

export const importedQuery = listQuery({ state: moveState.optional() });

export const moveNoticesInput = z.object({
  state: moveState.exclude(['done']).default('untold'),
  customerIds: customerIds.optional(),
});

export const guideChanges = z
  .object({
    skipsAddressFile: z.boolean(),
    drivesAlone: z.boolean(),
    sharedLink: z.boolean(),
    dismissed: z.boolean(),
  })
  .partial();
