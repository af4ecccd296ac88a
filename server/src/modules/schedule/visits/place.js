/** Whoever had a stop may still report on it, so leaving drivers are kept. */
const pastDriversWith = (newDriver) =>
  `CASE WHEN driver_id IS NULL OR driver_id = ANY(past_driver_ids)
          OR driver_id = ${newDriver}
        THEN past_driver_ids ELSE past_driver_ids || driver_id END`;

/** Saves `{jobId, routeId, sequence, placedByHand, driverId}` places on routes. */
export async function placeJobs(ctx, placements) {
  if (placements.length === 0) return;

  await ctx.sql(
    `UPDATE jobs SET route_id = new."routeId", sequence = new.sequence,
       placed_by_hand = coalesce(new."placedByHand", false),
       past_driver_ids = ${pastDriversWith('new."driverId"')},
       driver_id = new."driverId"
     FROM json_to_recordset($placements) AS new (
       "jobId" uuid, "routeId" uuid, sequence integer,
       "placedByHand" boolean, "driverId" uuid
     )
     WHERE company_id = $companyId AND id = new."jobId"`,
    { placements: JSON.stringify(placements) },
  );
}

/** Takes jobs off their routes, and gives each one's old route by job id. */
export async function unrouteJobs(ctx, jobs) {
  const rows = await ctx.sql(
    `WITH held AS MATERIALIZED (
       SELECT id, route_id FROM jobs
       WHERE company_id = $companyId AND id = ANY($ids)
       ORDER BY id FOR NO KEY UPDATE
     )
     UPDATE jobs SET route_id = NULL, sequence = NULL, placed_by_hand = false,
       past_driver_ids = ${pastDriversWith('NULL')}, driver_id = NULL
     FROM held WHERE jobs.id = held.id AND held.route_id IS NOT NULL
     RETURNING jobs.id, held.route_id AS "routeId"`,
    { ids: jobs.map(({ id }) => id) },
  );

  return new Map(rows.map(({ id, routeId }) => [id, routeId]));
}
