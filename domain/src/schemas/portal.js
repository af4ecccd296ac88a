import { z } from 'zod';

import { msg } from '../language.js';
import { binsInput } from './catalog.js';
import {
  address,
  cents,
  email,
  id,
  optional,
  personName,
  phone,
} from './fields.js';

/** `quotedCents` is the price that the customer was shown for these bins. */
export const binChange = z.object({
  bins: binsInput,
  quotedCents: cents.optional(),
});

export const moveQuery = z.object({ address });

/** `joinWaitlist` agrees to end the plan, where no zone has the address. */
export const moveInput = moveQuery.extend({
  zoneId: optional(id),
  joinWaitlist: z.boolean().optional(),
});

export const consentChanges = z.object({
  smsConsent: z.boolean().optional(),
  marketingEmail: z.boolean().optional(),
});

/** An email is how they sign in, so whoever has one can only replace it. */
export const contactForm = (customer) =>
  z.object({
    name: personName,
    email: customer.email ? email : optional(email),
    phone: optional(phone),
    smsConsent: z.boolean(),
  });

export const deletionInput = z.object({
  understood: z.literal(true, msg('Tick the box to go ahead')),
});
