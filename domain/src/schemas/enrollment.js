import { z } from 'zod';

import { ONE_BIN } from '../customers.js';
import { MAX_SOURCE_LENGTH, STEPS } from '../enrollment/signup.js';
import { msg } from '../language.js';
import { emailedCode } from './accounts.js';
import { binsInput } from './catalog.js';
import { pinInput, placementInput } from './customers.js';
import {
  address,
  date,
  email,
  id,
  language,
  optional,
  personName,
  phone,
  postcode,
  requiredText,
  text,
  wholeNumber,
} from './fields.js';

const MAX_TERMS_LENGTH = 5000;

const code = requiredText(60, msg('Enter a code'));
const source = optional(text(MAX_SOURCE_LENGTH));

export const addressCheckInput = z.object({
  street: requiredText(200, msg('Enter the street address')),
  unit: optional(text(40)),
  postcode,
  zoneId: optional(id),
});

export const codeCheckInput = z.object({ code });

export const quoteInput = z.object({
  address,
  zoneId: optional(id),
  planId: optional(id),
  bins: binsInput.default(ONE_BIN),
  firstDate: optional(date),
});

export const enrollmentInput = quoteInput.extend({
  name: personName,
  email,
  phone: optional(phone),
  smsConsent: z.boolean().optional(),
  ...placementInput.pick({ placement: true, placementNote: true }).shape,
  position: optional(pinInput),
  referralCode: optional(code),
  giftCode: optional(code),
  acceptTerms: z.boolean().optional(),
  quotedCents: optional(z.int().min(0)),
  quotedTerms: optional(text(2 * MAX_TERMS_LENGTH)),
  cardSetupId: optional(id),
  waitlist: z.boolean().optional(),
  signupId: optional(id),
  source,
});

/** A caller may have no email, and never gives the office a card. */
export const phoneOrderInput = enrollmentInput
  .omit({ cardSetupId: true, position: true })
  .extend({ email: optional(email), language: optional(language) })
  .refine((order) => order.email || order.phone, {
    path: ['email'],
    message: msg('Enter an email address or a mobile number'),
  });

export const returningInput = z.object({
  email,
  code: emailedCode,
  address: optional(text(300)),
});

export const publicCardSetupInput = z.object({
  returnPath: text(1000).startsWith('/').optional(),
});

/** The later steps are recorded by the requests that complete them. */
export const progressInput = z.object({
  step: z.enum(STEPS.slice(0, STEPS.indexOf('review'))),
  source,
});

export const enrollmentChoices = z
  .object({
    terms: text(MAX_TERMS_LENGTH),
    cutoff: z
      .object({ days: wholeNumber(1, 7), hour: wholeNumber(0, 23) })
      .nullable(),
  })
  .partial();

export const funnelQuery = z.object({
  days: z.coerce.number().int().min(1).max(366).default(30),
});

export const invitationInput = z.object({
  postcodes: z.array(postcode).min(1).max(500),
});
