/**
 * What a row does to a customer who is already here. It fills blanks, and
 * replaces only what an earlier file said differently, so running a file again
 * never undoes the office's own edits.
 */
import { isDeepStrictEqual } from 'node:util';

import { isServed, uniqueTags } from '@curbloop/domain/customers';
import { msg } from '@curbloop/domain/language';
import { MAX_TAGS } from '@curbloop/domain/schemas/customers';

import { Problem } from '../files/problem.js';

const DETAILS = [
  'name',
  'email',
  'phone',
  'notes',
  'placementNote',
  'gateCode',
];
const WITHOUT_SERVICE = ['lead', 'waitlist'];

/** The record of a row that later imports compare theirs with. */
export const saidBy = ({ details, service, account }) => ({
  ...details,
  ...account,
  status: service.status,
  bins: service.bins,
  planId: service.terms?.plan.id,
  priceCents: service.terms?.priceCents,
});

function changedDetails({ details }, customer, before) {
  const changes = {};

  for (const field of DETAILS) {
    const value = details[field];
    const isNews =
      value && value !== before[field] && value !== customer[field];

    if (isNews && (!customer[field] || customer[field] === before[field])) {
      changes[field] = value;
    }
  }

  const newTags = details.tags.filter((tag) => !before.tags?.includes(tag));
  const tags = uniqueTags([...customer.tags, ...newTags]).slice(0, MAX_TAGS);

  if (tags.length > customer.tags.length) changes.tags = tags;

  const { lat, lng } = details;
  const isAt = (pin) => pin.lat === customer.lat && pin.lng === customer.lng;

  if (
    lat != null &&
    !isAt(details) &&
    (customer.pinSource !== 'manual' || isAt(before))
  ) {
    Object.assign(changes, { lat, lng });
  }

  return changes;
}

/** The parts of the account that no earlier file has given. */
function newInAccount({ account }, before) {
  return Object.fromEntries(
    Object.entries(account).filter(([field, value]) => value && !before[field]),
  );
}

function saysOtherwise(entry, customer, before) {
  const said = saidBy(entry);
  const differs = (field) =>
    said[field] !== undefined &&
    Boolean(before[field]) &&
    !isDeepStrictEqual(said[field], before[field]);

  // A file with no plans says nothing about service.
  const service = entry.service.lacksPlan
    ? []
    : ['status', 'bins', 'planId', 'priceCents'];

  return (
    [...service, 'openingBalanceCents', 'customerRef'].some(differs) ||
    (Boolean(entry.service.terms) && !before.planId && !isServed(customer))
  );
}

export function updateOf(entry, customer, before = {}) {
  const { service, problems } = entry;
  const changes = changedDetails(entry, customer, before);
  const account = newInAccount(entry, before);

  // A lead gets the plan that was missing, if that needs no other change.
  const startsPlan =
    Boolean(service.terms) &&
    WITHOUT_SERVICE.includes(customer.status) &&
    service.zoneId === customer.zoneId &&
    isDeepStrictEqual(service.bins, customer.bins);

  if (!startsPlan && saysOtherwise(entry, customer, before)) {
    problems.push(
      new Problem(
        msg(
          'This customer is already here. Their plan, bins, status and balance stay as they are, so change those on their page.',
        ),
      ),
    );
  }

  const changed = [
    ...Object.keys(changes),
    startsPlan && 'plan',
    account.openingBalanceCents && 'balance',
    account.customerRef && 'paymentRef',
    account.smsConsent && 'smsConsent',
  ].filter(Boolean);

  return {
    ...entry,
    outcome: changed.length > 0 ? 'updated' : 'unchanged',
    service: startsPlan ? service : {},
    customer,
    changes,
    account,
    changed,
  };
}
