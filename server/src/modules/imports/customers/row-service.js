/**
 * What a row gets and pays. A guess here would bill or visit someone wrongly,
 * so any flaw leaves the row out.
 */
import { SERVED_STATUSES, zonesFor } from '@curbloop/domain/customers';
import { daysBetween, weekdayOf } from '@curbloop/domain/dates';
import { msg } from '@curbloop/domain/language';
import { BIN_TYPES, priceFor } from '@curbloop/domain/plans';

import { Problem } from '../files/problem.js';
import {
  readBinCount,
  readCents,
  readStatus,
  readWeekday,
  readYesOrNo,
} from './cells.js';
import { findPlan } from './plan-names.js';

const MAX_DAYS_AWAY = 400;
const MAX_REFERENCE_LENGTH = 200;

const read = (cells, reader) => (cells ? reader(cells[0]) : undefined);

function readBins(fields, defaults) {
  const given = Object.keys(BIN_TYPES)
    .map((type) => ({ type, count: read(fields[`${type}Bins`], readBinCount) }))
    .filter(({ count }) => count !== undefined);

  if (given.length === 0) return [{ type: 'trash', count: defaults.trashBins }];

  const bins = given.filter(({ count }) => count > 0);

  if (bins.length === 0)
    throw new Problem(msg('A customer needs at least one bin.'));

  return bins;
}

function readNextVisit({ nextVisit }, { readDate, today }) {
  const date = read(nextVisit, readDate);

  if (date && Math.abs(daysBetween(today, date)) > MAX_DAYS_AWAY) {
    throw new Problem(
      msg('The next visit, "{{value}}", is more than a year from today.'),
      {
        value: nextVisit[0],
      },
    );
  }

  return date;
}

/** One ZIP may have several trash days, and each is a zone. */
function chooseZone(zones, { trashDay, firstDate, postcode }, defaults) {
  const onDay = (weekday) =>
    zones.find((zone) => zone.serviceWeekday === weekday);

  if (trashDay) {
    const zone = onDay(readWeekday(trashDay[0]));

    if (zone) return zone;

    throw new Problem(
      msg('No zone serves {{postcode}} on "{{value}}". Add one for that day.'),
      { postcode, value: trashDay[0] },
    );
  }

  const hasOneDay = zones.every(
    (zone) => zone.serviceWeekday === zones[0].serviceWeekday,
  );
  const zone = hasOneDay
    ? zones[0]
    : (onDay(firstDate && weekdayOf(firstDate)) ?? onDay(defaults.trashDay));

  if (zone) return zone;

  throw new Problem(
    msg(
      '{{postcode}} has several trash days, and this row does not say which.',
    ),
    { postcode },
  );
}

function readPrice({ price }, plan, bins, { isOwner }) {
  const usual = priceFor(plan, bins);
  const cents = read(price, readCents) ?? usual;

  if (cents < 0) throw new Problem(msg('A price cannot be less than $0.'));

  if (cents !== usual && !isOwner) {
    throw new Problem(
      msg("Only the owner can import a price that differs from the plan's."),
    );
  }

  return cents;
}

/** `{status, bins}`, and the `terms` of those who will have visits. */
export function readService(fields, { postcode }, company, warn) {
  const { defaults, plans, today } = company;
  const bins = readBins(fields, defaults);
  const isArchived = fields.archived?.some(readYesOrNo);
  const status = isArchived
    ? 'cancelled'
    : (read(fields.status, readStatus) ?? 'active');

  if (!SERVED_STATUSES.includes(status)) return { status, bins };

  const plan = fields.plan
    ? findPlan(plans, fields.plan[0])
    : company.defaultPlan;
  const zones = zonesFor(company.zones, postcode);

  if (zones.length === 0) {
    warn(
      msg(
        'No zone serves {{postcode}}, so this customer goes on the waitlist.',
      ),
      { postcode },
    );

    return { status: 'waitlist', bins };
  }

  if (!plan) {
    if (fields.price || fields.nextVisit) {
      warn(msg('There is no plan, so the price and next visit were not kept.'));
    }

    return { status: 'lead', bins, lacksPlan: true };
  }

  const firstDate = readNextVisit(fields, company);
  const zone = chooseZone(
    zones,
    { trashDay: fields.trashDay, firstDate, postcode },
    defaults,
  );

  if (firstDate < today) {
    if (plan.frequency === 'one_time') {
      warn(
        msg(
          'This one-time clean has passed, so the customer comes in as a lead.',
        ),
      );

      return { status: 'lead', bins };
    }

    warn(msg('The next visit has passed. Later visits are counted from it.'));
  } else if (firstDate && weekdayOf(firstDate) !== zone.serviceWeekday) {
    warn(
      msg("The next visit is not on this zone's day. Later visits will be."),
    );
  }

  const priceCents = readPrice(fields, plan, bins, company);

  return {
    status,
    bins,
    zoneId: zone.id,
    terms: { plan, firstDate, priceCents, status },
  };
}

export function readAccount(fields, { isOwner }) {
  const openingBalanceCents = read(fields.balance, readCents);
  const customerRef = fields.paymentRef?.[0];

  if (openingBalanceCents && !isOwner) {
    throw new Problem(msg('Only the owner can import an opening balance.'));
  }

  // A card's own number must never be stored.
  if (
    customerRef?.length > MAX_REFERENCE_LENGTH ||
    /^(\d[ -]?){15,16}$/.test(customerRef)
  ) {
    throw new Problem(
      msg(
        "The processor reference must be the processor's id for the customer, not a card number.",
      ),
    );
  }

  return {
    openingBalanceCents,
    customerRef,
    smsConsent: read(fields.smsConsent, readYesOrNo),
  };
}
