import Mustache from 'mustache';

import { msg } from '../language.js';
import { greetingName } from '../names.js';

/** The fields that every message to a customer may use, with their labels. */
export const COMMON_FIELDS = {
  firstName: msg('First name'),
  name: msg('Full name'),
  address: msg('Address'),
  companyName: msg('Company name'),
  companyPhone: msg('Company phone'),
};

const MOST_PARSED = 100;
const FIELD_TAGS = ['name', '&', '#', '^'];
const BAD_BRACES = msg('A field needs two braces on each side');
const UNKNOWN_FIELD = msg('This message has no field called "{{field}}"');

// Mustache's own writer would keep every draft that it was ever shown.
const writer = new Mustache.Writer();
const parsed = new Map();

writer.templateCache = {
  get: (template) => parsed.get(template),

  set(template, tokens) {
    if (parsed.size >= MOST_PARSED) parsed.clear();

    parsed.set(template, tokens);
  },
};

const flatten = (tokens) =>
  tokens.flatMap(([type, value, , , children]) => [
    { type, value },
    ...(Array.isArray(children) ? flatten(children) : []),
  ]);

/** Null, or `{message, field}` to be shown with `t(message, {field})`. */
export function templateProblem(template, fields = {}) {
  const known = Object.keys({ ...COMMON_FIELDS, ...fields });

  let tokens;

  try {
    tokens = flatten(writer.parse(template));
  } catch {
    return { message: BAD_BRACES };
  }

  for (const { type, value } of tokens) {
    if (type === 'text') {
      const isHalfTyped = known.some((name) => value.includes(`{${name}}`));

      if (isHalfTyped) return { message: BAD_BRACES };
    } else if (!FIELD_TAGS.includes(type) || !known.includes(value)) {
      return { message: UNKNOWN_FIELD, field: value };
    }
  }

  return null;
}

/** Plain text. Whatever puts it into a page escapes it. */
export const renderTemplate = (template, values) =>
  writer.render(template, values, {}, { escape: String }).trim();

export const commonValues = (customer, company, format) => ({
  firstName: greetingName(customer.name),
  name: customer.name,
  address: customer.streetLine ?? customer.address,
  companyName: company.name,
  companyPhone: company.phone ? format.phone(company.phone) : '',
});
