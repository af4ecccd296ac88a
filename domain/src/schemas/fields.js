/** The fields that request schemas are built from, for form and server. */
import { z } from 'zod';

import { LANGUAGES, msg } from '../language.js';
import { MAX_CENTS } from '../money.js';

const TOO_LONG = msg('This is too long');

function plainMessage({ code, origin }) {
  if (code === 'invalid_value') return msg('Choose one');
  if (code === 'too_big' && origin === 'string') return TOO_LONG;
  if (code === 'too_big') return msg('This is too large');
  if (code === 'too_small' && origin === 'number')
    return msg('This is too small');

  return msg("This is missing or can't be used");
}

// For rules with no message, since zod's own are technical and in English.
z.config({ customError: plainMessage });

export const id = z.guid(msg('Choose one'));

/** One of a table's keys. */
export const keyOf = (table, message) => z.enum(Object.keys(table), message);

export const language = z.enum(LANGUAGES);

export const text = (max) =>
  z.string(msg('Enter some text')).trim().max(max, TOO_LONG);

export const requiredText = (max, message) =>
  z.string(message).trim().min(1, message).max(max, TOO_LONG);

/** May be left out. A blank field, like null, clears the value. */
export const optional = (schema) =>
  z
    .preprocess(
      (value) => (typeof value === 'string' && !value.trim() ? null : value),
      schema.nullable(),
    )
    .optional();

export const personName = requiredText(120, msg('Enter a name'));

export const email = requiredText(254, msg('Enter an email address'))
  .toLowerCase()
  .regex(z.regexes.email, msg('Enter an email address like name@example.com'));

/** A US number in any spelling, as "+14045550123", or null. */
export function parsePhone(typed) {
  const digits = typed.replace(/[\s().+\-\u2010-\u2015\u202a-\u202e]/g, '');
  const match = /^1?([2-9]\d{9})$/.exec(digits);

  return match && `+1${match[1]}`;
}

const NOT_A_PHONE = msg('Enter a 10-digit phone number');

export const phone = requiredText(40, NOT_A_PHONE)
  .refine(parsePhone, NOT_A_PHONE)
  .transform(parsePhone);

export const address = requiredText(
  300,
  msg('Enter the street address and ZIP code'),
);

const NOT_A_ZIP = msg('Enter a 5-digit ZIP code');

/** ZIP+4 is taken, and cut to the ZIP. */
export const postcode = requiredText(10, NOT_A_ZIP)
  .regex(/^\d{5}([- ]?\d{4})?$/, NOT_A_ZIP)
  .transform((zip) => zip.slice(0, 5));

const NOT_A_DATE = msg('Choose a date');

const inThisCentury = (value) => value.startsWith('20');

export const date = z.iso.date(NOT_A_DATE).refine(inThisCentury, NOT_A_DATE);

/** An ISO time with an offset, parsed to a Date. */
export const instant = z.iso
  .datetime({ offset: true, error: NOT_A_DATE })
  .refine(inThisCentury, NOT_A_DATE)
  .transform((value) => new Date(value));

export const wholeNumber = (min, max, message = msg('Enter a whole number')) =>
  z
    .int(message)
    .min(min, msg('This is too small'))
    .max(max, msg('This is too large'));

export const weekday = wholeNumber(0, 6, msg('Choose a day'));

export const cents = wholeNumber(0, MAX_CENTS, msg('Enter an amount'));

export const positiveCents = cents.min(1, msg('Enter an amount above $0'));

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** A path that `POST /media` gave. */
export const mediaPath = requiredText(200, msg('Add a photo'));

/** A yes or no in a query string. */
export const flag = z.stringbool();

/** The query of a list: its own filters, and paging. */
export const listQuery = (filters = {}, { limit = 50 } = {}) =>
  z.object({
    ...filters,
    cursor: z.string().max(1000).optional(),
    limit: z.coerce.number().int().min(1).max(200).default(limit),
  });
