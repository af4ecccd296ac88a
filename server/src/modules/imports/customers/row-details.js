/**
 * Who a row is and how to reach them. A flaw here costs only that detail: it
 * goes to `warn`, and the customer still comes in.
 */
import { uniqueTags } from '@curbloop/domain/customers';
import { msg } from '@curbloop/domain/language';
import { MAX_TAGS } from '@curbloop/domain/schemas/customers';
import { email, parsePhone } from '@curbloop/domain/schemas/fields';

import {
  areDegrees,
  isFarFromPostcode,
  readCoordinate,
} from '../files/coordinates.js';
import { Problem } from '../files/problem.js';

const MAX_LENGTHS = {
  name: 120,
  tag: 40,
  gateCode: 40,
  placementNote: 500,
  notes: 5000,
};

const SEVERAL = /:::|[;,|\n]/;
const PHONE = /(?<![\d+])(?:\+?1\W*)?\(?\d{3}\W*\d{3}\W*\d{4}(?!\d)/;
const FOREIGN_PHONE = /\+ ?[2-9]/;

/** Some products put several values in one cell. */
const valuesIn = (cells = []) =>
  cells
    .flatMap((cell) => cell.split(SEVERAL))
    .map((value) => value.trim())
    .filter(Boolean);

export function readName({ name, firstName = [], lastName = [], companyName }) {
  const person = [firstName[0], lastName[0]].filter(Boolean).join(' ');

  // Beside a last name, a column called "Name" holds the first.
  const isFirstName =
    name && !firstName[0] && lastName[0] && !name[0].includes(lastName[0]);
  const whole = isFirstName ? `${name[0]} ${person}` : name?.[0];

  return (whole || person || companyName?.[0] || '').replaceAll('\n', ' ');
}

/** Takes "mailto:" and "Ann <…>" off, and guesses at nothing else. */
const toEmail = (value) =>
  email.safeParse(value.replace(/^.*[<:]|>$/g, '')).data;

const toPhone = (value) =>
  FOREIGN_PHONE.test(value) ? null : parsePhone(PHONE.exec(value)?.[0] ?? '');

function firstUsable(cells, convert, complain) {
  const found = valuesIn(cells)
    .map((value) => convert(value.slice(0, 300)))
    .find(Boolean);

  if (cells && !found) complain({ value: cells[0] });

  return found;
}

function readPin({ lat, lng }, postcode, warn) {
  const pin = { lat: readCoordinate(lat?.[0]), lng: readCoordinate(lng?.[0]) };

  if ((!lat && !lng) || (pin.lat === 0 && pin.lng === 0)) return {};
  if (areDegrees(pin) && !isFarFromPostcode(pin, postcode)) return pin;

  warn(
    msg(
      'The latitude and longitude are not near this address, so they were not used.',
    ),
  );

  return {};
}

export function readDetails(fields, { postcode }, warn) {
  const name = readName(fields);

  if (!name) throw new Problem(msg('There is no name.'));

  function fitted(kind, value) {
    const max = MAX_LENGTHS[kind];

    if (!(value?.length > max)) return value;

    warn(msg('"{{value}}" was cut to {{max}} characters.'), { value, max });

    return value.slice(0, max).toWellFormed();
  }

  // Google marks its own groups, such as "* myContacts", with a star.
  const tags = uniqueTags(
    valuesIn(fields.tags)
      .filter((tag) => !tag.startsWith('* '))
      .slice(0, MAX_TAGS + 1)
      .map((tag) => fitted('tag', tag)),
  );

  if (tags.length > MAX_TAGS) {
    warn(msg('Only the first {{max}} tags were kept.'), { max: MAX_TAGS });
  }

  return {
    name: fitted('name', name),
    email: firstUsable(fields.email, toEmail, (values) =>
      warn(
        msg('"{{value}}" is not an email address, so it was not kept.'),
        values,
      ),
    ),
    phone: firstUsable(fields.phone, toPhone, (values) =>
      warn(
        msg('"{{value}}" is not a US phone number, so it was not kept.'),
        values,
      ),
    ),
    tags: tags.slice(0, MAX_TAGS),
    notes: fitted('notes', fields.notes?.join('\n')),
    placementNote: fitted('placementNote', fields.placementNote?.join('\n')),
    gateCode: fitted('gateCode', fields.gateCode?.[0]),
    ...readPin(fields, postcode, warn),
  };
}
