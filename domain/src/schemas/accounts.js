import { z } from 'zod';

import { msg } from '../language.js';
import {
  address,
  email,
  id,
  language,
  latitude,
  longitude,
  mediaPath,
  optional,
  personName,
  phone,
  requiredText,
  text,
} from './fields.js';

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

const NOT_A_ZONE = msg('Choose a time zone');

// Offsets such as "+05:00" are left out: PostgreSQL reads their sign reversed.
const timeZone = requiredText(60, NOT_A_ZONE)
  .regex(/^(UTC|[A-Z]\w+\/[\w/-]+)$/, NOT_A_ZONE)
  .refine(isTimeZone, NOT_A_ZONE);

const companyName = requiredText(80, msg("Enter your company's name"));

const token = requiredText(200, msg('This link is not complete'));

const password = z
  .string(msg('Enter your password'))
  .min(1, msg('Enter your password'))
  .max(200, msg('This is too long'));

const newPassword = z
  .string(msg('Use at least 8 characters'))
  .min(8, msg('Use at least 8 characters'))
  .max(200, msg('This is too long'));

const NOT_A_CODE = msg('Enter the 6-digit code from the email');

export const emailedCode = requiredText(20, NOT_A_CODE)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, NOT_A_CODE);

/** Names the login to open, where one email has several. */
const loginId = id.optional();

export const signUpInput = z.object({
  name: personName,
  email,
  password: newPassword,
  companyName,
  timeZone,
  currency: z.literal('USD', msg('Only US dollars are supported')).optional(),
});

export const signInInput = z.object({ email, password, loginId });

export const codeRequestInput = z.object({ email });

export const codeSignInInput = z.object({ email, code: emailedCode, loginId });

export const passwordResetInput = codeSignInInput.extend({
  password: newPassword,
});

export const tokenInput = z.object({ token });

export const refreshInput = z.object({ refreshToken: token.optional() });

const teamRole = z.enum(['staff', 'driver'], msg('Choose a role'));

export const inviteInput = z.object({
  name: personName,
  email,
  role: teamRole,
});

export const inviteAcceptanceInput = z.object({ token, password: newPassword });

export const memberChanges = z
  .object({
    name: personName,
    phone: optional(phone),
    role: teamRole,
    truckName: optional(text(40)),
  })
  .partial();

export const profileChanges = z
  .object({ name: personName, phone: optional(phone), language })
  .partial();

export const passwordChangeInput = z.object({
  currentPassword: optional(password),
  password: newPassword,
});

export const depotInput = z.object({
  address,
  lat: latitude.nullish(),
  lng: longitude.nullish(),
});

export const companyChanges = z
  .object({
    name: companyName,
    timeZone,
    email: optional(email),
    phone: optional(phone),
    postalAddress: optional(text(300)),
    logoPath: optional(mediaPath),
    depot: depotInput.nullable(),
  })
  .partial();
