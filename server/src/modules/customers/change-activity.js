import { msg } from '@curbloop/domain/language';

const PLACEMENT = { text: msg('Updated where the bins stand') };

const tagLines = (text, tags, except) =>
  tags
    .filter((tag) => !except.includes(tag))
    .map((tag) => ({ text, values: { tag } }));

/** What the timeline says of each field. It never holds a gate code. */
const LINES = {
  name: (from, to) => ({
    text: msg('Changed the name from {{from}} to {{to}}'),
    values: { from, to },
  }),
  email: (_from, to) =>
    to
      ? { text: msg('Changed the email to {{to}}'), values: { to } }
      : { text: msg('Removed the email') },
  phone: (_from, toPhone) =>
    toPhone
      ? { text: msg('Changed the phone to {{toPhone}}'), values: { toPhone } }
      : { text: msg('Removed the phone number') },
  address: (from, to) => ({
    text: msg('Changed the address from {{from}} to {{to}}'),
    values: { from, to },
  }),
  zoneId: (_from, _to, zone) =>
    zone && {
      text: msg('Moved to the {{zone}} zone'),
      values: { zone: zone.name },
    },
  bins: (fromBins, toBins) => ({
    text: msg('Changed the bins from {{fromBins}} to {{toBins}}'),
    values: { fromBins, toBins },
  }),
  tags: (from, to) => [
    ...tagLines(msg('Added the tag {{tag}}'), to, from),
    ...tagLines(msg('Removed the tag {{tag}}'), from, to),
  ],
  notes: () => ({ text: msg('Edited the notes') }),
  taxExempt: (_from, to) => ({
    text: to ? msg('Marked as tax exempt') : msg('Ended the tax exemption'),
  }),
  gateCode: () => ({ text: msg('Changed the gate code') }),
  placement: () => PLACEMENT,
  placementNote: () => PLACEMENT,
  placementPhotoPath: () => PLACEMENT,
  hasDog: () => PLACEMENT,
};

export function describeChanges(customer, previous, zone) {
  const lines = Object.entries(previous).flatMap(([field, from]) =>
    LINES[field]?.(from, customer[field], zone),
  );

  return [...new Set(lines)]
    .filter(Boolean)
    .map((line) => ({ customerId: customer.id, ...line }));
}
