import { fromColumns } from '@curbloop/domain/routing/columns';

const STREET = "split_part(c.address_key, '|', 2)";

const FINISHED_AT = `CASE WHEN j.status IN ('done', 'skipped')
  THEN coalesce(j.completed_at, j.edited_at) END`;

/** Enough to name a stop, map it, and estimate when the truck gets there. */
const OUTLINE = {
  id: 'j.id',
  status: 'j.status',
  binCount: 'j.bin_count',
  finishedAt: `1000 * date_part('epoch', ${FINISHED_AT})`,
  streetLine: 'c.street_line',
  street: `CASE WHEN coalesce(c.pin_source, 'postcode') = 'postcode' THEN ${STREET} END`,
  lat: 'c.lat',
  lng: 'c.lng',
  pinSource: 'c.pin_source',
};

const IN_FULL = {
  ...OUTLINE,
  date: 'j.date',
  sequence: 'j.sequence',
  placedByHand: 'j.placed_by_hand',
  kind: 'j.kind',
  isFirst: 'j.is_first',
  driverId: 'j.driver_id',
  finishedAt: FINISHED_AT,
  zoneId: 'j.zone_id',
  usualDriverId: 'z.usual_driver_id',
  customerId: 'c.id',
  name: 'c.name',
  address: 'c.address',
  street: STREET,
  houseNumber: "split_part(c.address_key, '|', 3)",
  bins: 'c.bins',
  placement: 'c.placement',
  placementNote: 'c.placement_note',
  hasDog: 'c.has_dog',
};

const listOf = (fields) =>
  Object.entries(fields)
    .map(([field, sql]) => `${sql} AS "${field}"`)
    .join(', ');

const GATHERED = Object.keys(OUTLINE)
  .map((field) => `json_agg("${field}") AS "${field}"`)
  .join(', ');

/** Their index's order, so that they need no sort. */
const IN_SEQUENCE = 'ORDER BY j.route_id, j.sequence, j.id';

/** With a `limit`, it reads only that many, from an `offset`. */
async function selectStops(ctx, condition, values, detail = {}) {
  const { isOutline, offset = 0, limit = null } = detail;
  const bound = { ...values, offset, limit };

  const select = (fields) => `
    SELECT j.route_id AS "routeId", ${listOf(fields)}
    FROM (
      SELECT * FROM jobs j WHERE j.company_id = $companyId AND ${condition}
      ${IN_SEQUENCE} OFFSET $offset LIMIT $limit
    ) j
    JOIN customers c ON c.id = j.customer_id
    LEFT JOIN zones z ON z.id = j.zone_id
    ${IN_SEQUENCE}`;

  if (!isOutline) return ctx.sql(select(IN_FULL), bound);

  const routes = await ctx.sql(
    `SELECT "routeId", ${GATHERED}
     FROM (${select(OUTLINE)}) AS stops
     GROUP BY "routeId"`,
    bound,
  );

  return routes.flatMap(({ routeId, ...columns }) =>
    fromColumns(columns).map((stop) => Object.assign(stop, { routeId })),
  );
}

export const stopsById = (ctx, ids) =>
  selectStops(ctx, 'j.id = ANY($ids)', { ids });

export const stopsOnRoutes = (ctx, routeIds, detail) =>
  selectStops(ctx, 'j.route_id = ANY($routeIds)', { routeIds }, detail);

const IS_UNROUTED = `j.route_id IS NULL AND j.status IN ('scheduled', 'in_progress')`;

/** The visits still to be made on a date that no route has. */
export const unroutedStops = (ctx, date, detail) =>
  selectStops(ctx, `j.date = $date AND ${IS_UNROUTED}`, { date }, detail);

export async function countStopsOn(ctx, date) {
  const [counts] = await ctx.sql(
    `SELECT count(j.route_id) AS routed,
       count(*) FILTER (WHERE ${IS_UNROUTED}) AS unrouted
     FROM jobs j WHERE j.company_id = $companyId AND j.date = $date`,
    { date },
  );

  return counts;
}

/** By route id, the ids of its stops in order. */
export async function stopIdsOn(ctx, routeIds) {
  const rows = await ctx.sql(
    `SELECT id, to_json(ARRAY(
       SELECT j.id FROM jobs j
       WHERE j.company_id = $companyId AND j.route_id = routes.id
       ORDER BY j.sequence, j.id
     )) AS "stopIds"
     FROM unnest($routeIds::uuid[]) AS routes (id)`,
    { routeIds },
  );

  return new Map(rows.map(({ id, stopIds }) => [id, stopIds]));
}

/** Where each date's routes start: the depot, or else the stops' centre. */
export async function depotsOn(ctx, dates) {
  if (ctx.company.depot) {
    const { lat, lng } = ctx.company.depot;

    return new Map(dates.map((date) => [date, { lat, lng }]));
  }

  // Sums of decimals, unlike floats', don't vary with the order of the rows.
  const centres = await ctx.sql(
    `SELECT j.date,
       avg(c.lat::numeric)::float8 AS lat, avg(c.lng::numeric)::float8 AS lng
     FROM jobs j JOIN customers c ON c.id = j.customer_id
     WHERE j.company_id = $companyId AND j.date = ANY($dates)
       AND j.status <> 'cancelled' AND c.lat IS NOT NULL
     GROUP BY j.date`,
    { dates: [...new Set(dates)] },
  );

  return new Map(centres.map(({ date, ...centre }) => [date, centre]));
}
