import { METRES_PER_DEGREE } from '@curbloop/domain/places/distance';

import { describeAddress, parseAddress } from './parse-address.js';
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

  // Five decimals are about a metre.
  const [{ dots }] = await ctx.sql(
    `SELECT json_agg(ARRAY[round(lat * 1e5) / 1e5, round(lng * 1e5) / 1e5]) AS dots
     FROM (
       SELECT lat, lng FROM address_points
       WHERE company_id = $companyId
         AND lat BETWEEN $lat::float - $reach AND $lat::float + $reach
         AND lng BETWEEN $lng::float - $reach AND $lng::float + $reach
       ORDER BY lot LIMIT ${MAX_DOTS}
     ) AS sample`,
    isNearby
      ? { lat, lng, reach: NEARBY_DEGREES }
      : { lat: 0, lng: 0, reach: 180 },
  );

  return dots ?? [];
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
    `SELECT number, street, postcode FROM address_points
     WHERE company_id = $companyId AND number = $number
       AND street_key ~ ALL($words)
       AND ($postcode::text IS NULL OR postcode = $postcode)
     ORDER BY street_stem ~ ANY($words) DESC, street_key, postcode
     LIMIT ${MAX_SUGGESTIONS}`,
    { number: typed.number, words, postcode },
  );

  return points.map((point) => {
    const { line, streetLine, city, state } = describeAddress(point);

    return {
      address: line,
      street: streetLine,
      city,
      state,
      postcode: point.postcode,
    };
  });
}

/**
 * The homes within `metres` of any of these `{lat, lng}`, nearest first, each as
 * `geocode` would give it. A home at one of the centres is among them. Given
 * `postcodes`, it looks only in those.
 */
export async function homesNear(
  ctx,
  centres,
  { metres, limit, postcodes = null },
) {
  if (centres.length === 0) return [];

  // Both sides are put in squares as wide as the reach, so that this is a join.
  const latScale = METRES_PER_DEGREE / metres;
  const lngScale = latScale * Math.cos((centres[0].lat * Math.PI) / 180);

  const points = await ctx.sql(
    `WITH squares AS MATERIALIZED (
       SELECT x, y, floor(x) + across AS east, floor(y) + up AS north
       FROM unnest($xs::float[], $ys::float[]) AS centre(x, y),
         generate_series(-1, 1) AS across, generate_series(-1, 1) AS up
     ), reached AS (
       SELECT number, street, postcode, lat, lng,
         (lng * $lngScale - x) ^ 2 + (lat * $latScale - y) ^ 2 AS reach
       FROM address_points JOIN squares
         ON floor(lng * $lngScale) = east AND floor(lat * $latScale) = north
       WHERE company_id = $companyId
         AND ($postcodes::text[] IS NULL OR postcode = ANY($postcodes))
     )
     SELECT number, street, postcode, lat, lng FROM reached WHERE reach <= 1
     GROUP BY number, street, postcode, lat, lng
     ORDER BY min(reach), street, number LIMIT $limit`,
    {
      xs: centres.map(({ lng }) => lng * lngScale),
      ys: centres.map(({ lat }) => lat * latScale),
      latScale,
      lngScale,
      postcodes,
      limit,
    },
  );

  return points.map((point) => ({
    ...describeAddress(point),
    lat: point.lat,
    lng: point.lng,
    pinSource: 'address_point',
  }));
}
