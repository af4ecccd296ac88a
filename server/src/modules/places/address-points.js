import { lookupPostcode } from './postcodes.js';
import { parseAddress } from './parse-address.js';
import { fullWord, plainWords } from './streets.js';

const MAX_DOTS = 8000;
const MAX_SUGGESTIONS = 6;

/** About a mile and a half each way. */
const NEARBY_DEGREES = 0.025;

/** A Map of the company's points on the streets that have these stems. */
export async function pointsByStem(ctx, stems) {
  const streets = await ctx.sql(
    `SELECT street_stem AS stem, json_agg(json_build_object(
       'streetKey', street_key, 'postcode', postcode, 'number', number,
       'lat', lat, 'lng', lng
     )) AS points
     FROM address_points
     WHERE company_id = $companyId AND street_stem = ANY($stems)
     GROUP BY street_stem`,
    { stems: [...new Set(stems)] },
  );

  return new Map(streets.map(({ stem, points }) => [stem, points]));
}

/** An even sample of the points, as `[lat, lng]`: all over, or near a place. */
export async function addressDots(ctx, { lat, lng }) {
  const isNearby = lat != null && lng != null;

  const dots = await ctx.sql(
    `SELECT lat, lng FROM address_points
     WHERE company_id = $companyId
       AND lat BETWEEN $lat::float - $reach AND $lat::float + $reach
       AND lng BETWEEN $lng::float - $reach AND $lng::float + $reach
     ORDER BY lot LIMIT ${MAX_DOTS}`,
    isNearby
      ? { lat, lng, reach: NEARBY_DEGREES }
      : { lat: 0, lng: 0, reach: 180 },
  );

  return dots.map((dot) => [+dot.lat.toFixed(5), +dot.lng.toFixed(5)]);
}

/**
 * Completes a house number and the start of a street, from address points
 * alone: a suggestion never shows who is a customer.
 */
export async function suggestAddresses(ctx, { q, postcode = null }) {
  const typed = parseAddress(`${q.split(',')[0]}, 00000`);

  if (typed.problem) return [];

  // Each typed word starts a word of the street, as it is or spelled out.
  const words = plainWords(typed.street).map(
    (word) => `\\m(${word}|${fullWord(word)}${word === 'ST' ? '|SAINT' : ''})`,
  );

  const points = await ctx.sql(
    `SELECT street, postcode FROM address_points
     WHERE company_id = $companyId AND number = $number
       AND street_key ~ ALL($words)
       AND ($postcode::text IS NULL OR postcode = $postcode)
     ORDER BY street_stem ~ ANY($words) DESC, street_key, postcode
     LIMIT ${MAX_SUGGESTIONS}`,
    { number: typed.number, words, postcode },
  );

  return points.map((point) => {
    const street = `${typed.number} ${point.street}`;
    const { city = null, state = null } = lookupPostcode(point.postcode) ?? {};
    const town = city ? `${city}, ${state} ` : '';

    return {
      ...point,
      street,
      city,
      state,
      address: `${street}, ${town}${point.postcode}`,
    };
  });
}
