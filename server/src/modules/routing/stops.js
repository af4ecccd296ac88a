import { EXACT_SOURCES } from '@curbloop/domain/places/pins';

const COLUMNS = `
  j.id, j.date, j.status, j.sequence, j.kind,
  j.route_id AS "routeId", j.driver_id AS "driverId",
  j.placed_by_hand AS "placedByHand", j.is_first AS "isFirst",
  j.bin_count AS "binCount", j.zone_id AS "zoneId",
  CASE WHEN j.status IN ('done', 'skipped')
    THEN coalesce(j.completed_at, j.edited_at) END AS "finishedAt",
  z.usual_driver_id AS "usualDriverId",
  c.id AS "customerId", c.name, c.address, c.street_line AS "streetLine",
  c.lat, c.lng, c.pin_source AS "pinSource", c.bins, c.placement,
  c.placement_note AS "placementNote", c.has_dog AS "hasDog",
  split_part(c.address_key, '|', 2) AS street,
  split_part(c.address_key, '|', 3) AS "houseNumber"`;

const IN_SEQUENCE = 'j.sequence, j.id';

const selectStops = (ctx, condition, values, order = IN_SEQUENCE) =>
  ctx.sql(
    `SELECT ${COLUMNS}
     FROM jobs j
     JOIN customers c ON c.id = j.customer_id
     LEFT JOIN zones z ON z.id = j.zone_id
     WHERE j.company_id = $companyId AND ${condition}
     ORDER BY ${order}`,
    values,
  );

export const stopsById = (ctx, ids) =>
  selectStops(ctx, 'j.id = ANY($ids)', { ids });

/** In their index's order, so that rows arrive as they are found, with no sort. */
export const stopsOnRoutes = (ctx, routeIds) =>
  selectStops(
    ctx,
    'j.route_id = ANY($routeIds)',
    { routeIds },
    `j.route_id, ${IN_SEQUENCE}`,
  );

/** Only `{stopIds, approximateCount}`, by route id, for lists. */
export async function stopOutlines(ctx, routeIds) {
  const rows = await ctx.sql(
    `WITH approximate AS (
       SELECT j.route_id AS id, count(*)
       FROM jobs j
       JOIN customers c ON c.company_id = $companyId AND c.id = j.customer_id
       WHERE j.company_id = $companyId AND j.route_id = ANY($routeIds)
         AND (c.pin_source IS NULL OR c.pin_source <> ALL($exact))
       GROUP BY j.route_id
     )
     SELECT id,
       to_json(ARRAY(
         SELECT j.id FROM jobs j
         WHERE j.company_id = $companyId AND j.route_id = routes.id
         ORDER BY ${IN_SEQUENCE}
       )) AS "stopIds",
       coalesce(approximate.count, 0) AS "approximateCount"
     FROM unnest($routeIds::uuid[]) AS routes (id)
     LEFT JOIN approximate USING (id)`,
    { routeIds, exact: EXACT_SOURCES },
  );

  return new Map(rows.map(({ id, ...outline }) => [id, outline]));
}

/** The visits still to be made on a date that no route has. */
export const unroutedStops = (ctx, date) =>
  selectStops(
    ctx,
    `j.date = $date AND j.route_id IS NULL
     AND j.status IN ('scheduled', 'in_progress')`,
    { date },
  );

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
