/** Counts that the customers' triggers keep, so that none reads every customer. */

/** How many have each status, of those in a zone or with a tag if one is given. */
export const keptCountsByStatus = (ctx, { zoneId, tag } = {}) =>
  ctx.sql(
    `SELECT status, sum(count) AS count FROM customer_counts
     WHERE company_id = $companyId AND tag = $tag
       AND ($zoneId::uuid IS NULL OR zone_id = $zoneId)
     GROUP BY status HAVING sum(count) > 0`,
    { zoneId: zoneId || null, tag: tag || '' },
  );

/** The company's tags as `{name, count}`, the most used first. */
export const listTags = (ctx) =>
  ctx.sql(
    `SELECT tag AS name, sum(count) AS count FROM customer_counts
     WHERE company_id = $companyId AND tag <> ''
     GROUP BY tag HAVING sum(count) > 0 ORDER BY 2 DESC, 1`,
  );

/**
 * Sweep: folds what the triggers have added into one row a tag, status and zone.
 * Two folds at once can leave a sum below zero, which the next one takes in.
 */
export const foldCustomerCounts = (ctx) =>
  ctx.sql(
    `WITH parts AS (
       DELETE FROM customer_counts
       WHERE company_id = $companyId AND (tag, status) IN (
         SELECT tag, status FROM customer_counts
         WHERE company_id = $companyId AND NOT folded
       )
       RETURNING *
     )
     INSERT INTO customer_counts (company_id, tag, status, zone_id, count, folded)
     SELECT company_id, tag, status, zone_id, sum(count), sum(count) > 0
     FROM parts GROUP BY company_id, tag, status, zone_id HAVING sum(count) <> 0`,
  );
