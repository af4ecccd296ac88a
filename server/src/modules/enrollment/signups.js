import { addDays, instantAt } from '@curbloop/domain/dates';
import { STEPS } from '@curbloop/domain/enrollment/signup';
import { v7 as newId } from 'uuid';

import { Signup } from './models.js';

const MOST_SOURCES = 50;

/** Notes that a visitor reached a step. Going back never lowers it. */
export async function recordProgress(ctx, { signupId, source }, step, changes) {
  const id = signupId ?? newId();

  await ctx.sql(
    `INSERT INTO signups AS old (id, company_id, source, step, created_at)
     VALUES ($id, $companyId, $source, $step, $now)
     ON CONFLICT (id) DO UPDATE
     SET step = greatest(old.step, excluded.step),
         source = coalesce(excluded.source, old.source)
     WHERE old.company_id = $companyId`,
    { id, source: source ?? null, step: STEPS.indexOf(step), now: ctx.now() },
  );

  if (changes) await Signup.of(ctx).update(changes, { where: { id } });
}

/** How many reached each step in the last `days`: in all, and by source. */
export async function readFunnel(ctx, { days }) {
  const firstDay = addDays(ctx.today(), 1 - days);
  const counts = STEPS.map(
    (name, index) => `'${name}', count(*) FILTER (WHERE step >= ${index})`,
  );

  const [{ reached, waitlisted }, ...sources] = await ctx.sql(
    `SELECT source, json_build_object(${counts}) AS reached,
       count(*) FILTER (WHERE is_waitlisted)::int AS waitlisted
     FROM signups WHERE company_id = $companyId AND created_at >= $since
     GROUP BY ROLLUP (source)
     ORDER BY grouping(source) DESC, count(*) DESC, source
     LIMIT ${MOST_SOURCES + 1}`,
    { since: instantAt(firstDay, '00:00', ctx.company.timeZone) },
  );

  return { reached, waitlisted, sources };
}
