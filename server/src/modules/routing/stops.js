/** Enough to name a stop, map it, and estimate when the truck gets there. */
export const OUTLINE = `
  j.id, j.route_id AS "routeId", j.status, j.bin_count AS "binCount",
  j.placed_by_hand AS "placedByHand",
  CASE WHEN j.status IN ('done', 'skipped')
    THEN coalesce(j.completed_at, j.edited_at) END AS "finishedAt",
  c.street_line AS "streetLine", split_part(c.address_key, '|', 2) AS street,
  c.lat, c.lng, c.pin_source AS "pinSource"`;

export const IN_FULL = `${OUTLINE},
  j.date, j.sequence, j.kind, j.is_first AS "isFirst",
  j.driver_id AS "driverId", j.zone_id AS "zoneId",
  z.usual_driver_id AS "usualDriverId",
  c.id AS "customerId", c.name, c.address, c.bins, c.placement,
  c.placement_note AS "placementNote", c.has_dog AS "hasDog",
  split_part(c.address_key, '|', 3) AS "houseNumber"`;

/** In their index's order, so that rows arrive as they are found, with no sort. */
const selectStops = (ctx, condition, values, columns = IN_FULL) =>
  ctx.sql(
    `SELECT ${columns}
     FROM jobs j
     JOIN customers c ON c.id = j.customer_id
     LEFT JOIN zones z ON z.id = j.zone_id
     WHERE j.company_id = $companyId AND ${condition}
     ORDER BY j.route_id, j.sequence, j.id`,
    values,
  );

export const stopsById = (ctx, ids) =>
  selectStops(ctx, 'j.id = ANY($ids)', { ids });

export const stopsOnRoutes = (ctx, routeIds, columns) =>
  selectStops(ctx, 'j.route_id = ANY($routeIds)', { routeIds }, columns);

/** The visits still to be made on a date that no route has. */
export const unroutedStops = (ctx, date, columns) =>
  selectStops(
    ctx,
    `j.date = $date AND j.route_id IS NULL
     AND j.status IN ('scheduled', 'in_progress')`,
    { date },
    columns,
  );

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
