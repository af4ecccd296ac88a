import { msg } from '@curbloop/domain/language';

import { fieldError, t } from '#platform';

import { pointsByStem } from './address-points.js';
import { matchAddress } from './match-address.js';
import { parseAddress } from './parse-address.js';

const CORRECTIONS = {
  no_postcode: msg('End the address with its 5-digit ZIP code'),
  no_street: msg('Enter a house number and street, like 12 Oak St'),
  po_box: msg('Enter the street address where the bins are, not a PO box'),
};

/**
 * Parsed addresses with `lat`, `lng` and `pinSource` added, from one query.
 * These are null for a ZIP that the postcode data lacks.
 */
export async function geocodeMany(ctx, addresses) {
  const stems = addresses.map((address) => address.streetStem);
  const points = ctx.company ? await pointsByStem(ctx, stems) : new Map();

  return addresses.map((address) => {
    const pin = matchAddress(address, points.get(address.streetStem) ?? []);

    return {
      ...address,
      lat: pin?.lat ?? null,
      lng: pin?.lng ?? null,
      pinSource: pin?.source ?? null,
    };
  });
}

/** The same for one typed line. An unusable one is refused beside its field. */
export async function geocode(ctx, text, field = 'address') {
  const address = parseAddress(text);

  if (address.problem) {
    throw fieldError(field, address.problem, t(CORRECTIONS[address.problem]));
  }

  const [placed] = await geocodeMany(ctx, [address]);

  return placed;
}
