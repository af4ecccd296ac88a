/** Folds what the ledger's trigger has added into one row a day and zone. */
export const foldDailyRevenue = (ctx) =>
  ctx.sql(
    `WITH parts AS (
       DELETE FROM daily_revenue
       WHERE company_id = $companyId AND date = ANY(ARRAY(
         SELECT DISTINCT date FROM daily_revenue
         WHERE company_id = $companyId AND NOT folded
       ))
       RETURNING *
     )
     INSERT INTO daily_revenue (company_id, date, zone_id, cents, folded)
     SELECT company_id, date, zone_id, sum(cents), true FROM parts
     GROUP BY company_id, date, zone_id`,
  );
