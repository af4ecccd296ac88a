/** A module's settings for each company, with defaults for those not set. */
export function defineSettings(area, defaults) {
  const withDefaults = ([row]) => ({ ...defaults, ...row?.choices });

  return {
    read: (ctx) =>
      ctx
        .sql(
          `SELECT choices FROM company_settings
           WHERE company_id = $companyId AND area = $area`,
          { area },
        )
        .then(withDefaults),

    change: (ctx, changes) =>
      ctx
        .sql(
          `INSERT INTO company_settings VALUES ($companyId, $area, $changes)
           ON CONFLICT (company_id, area) DO UPDATE
           SET choices = company_settings.choices || excluded.choices
           RETURNING choices`,
          { area, changes: JSON.stringify(changes) },
        )
        .then(withDefaults),
  };
}
