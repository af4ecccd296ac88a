import { addDays } from '@curbloop/domain/dates';
import { STAGES } from '@curbloop/domain/onboarding/checklist';
import { Op } from 'sequelize';

import { decodeCursor, toPage } from '#platform';

import { Onboarding } from './models.js';
import { progressOf, progressOfSnoozed, progressUnderWay } from './progress.js';

const MEASURED_DAYS = 90;

const COMPLETE = {
  startedOn: { [Op.ne]: null },
  completedAt: { [Op.ne]: null },
};

const filterOf = ({ stage, snoozedUntil }) =>
  snoozedUntil ? 'snoozed' : stage;

/** By first visit, with those who only have yet to pay at the end. */
const placeOf = ({ cleanedOn, firstVisitDate, id }) =>
  [cleanedOn ? 1 : 0, firstVisitDate ?? 0, id].join(' ');

async function listComplete(ctx, paging) {
  const page = await Onboarding.of(ctx).page({
    ...paging,
    where: COMPLETE,
    by: ['completedAt'],
    descending: true,
  });
  const ids = page.items.map(({ customerId }) => customerId);
  const all = await progressOf(ctx, ids);

  return {
    ...page,
    items: all.toSorted((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)),
  };
}

export async function listQueue(ctx, { stage, cursor, limit }) {
  if (stage === 'complete') return listComplete(ctx, { cursor, limit });

  const [after = ''] = decodeCursor(cursor, 1) ?? [];
  const read = stage === 'snoozed' ? progressOfSnoozed : progressUnderWay;

  const rows = (await read(ctx))
    .filter((progress) =>
      stage ? filterOf(progress) === stage : !progress.snoozedUntil,
    )
    .map((progress) => ({ progress, place: placeOf(progress) }))
    .filter(({ place }) => place > after)
    .sort((a, b) => (a.place < b.place ? -1 : 1));

  const page = toPage(rows, limit, ['place']);

  return { ...page, items: page.items.map(({ progress }) => progress) };
}

async function countUnderWay(ctx) {
  const filters = (await progressUnderWay(ctx)).map(filterOf);

  return Object.fromEntries(
    [...Object.keys(STAGES), 'snoozed'].map((name) => [
      name,
      filters.filter((filter) => filter === name).length,
    ]),
  );
}

export const countAtRisk = async (ctx) => (await countUnderWay(ctx)).at_risk;

// A skip that the driver came back to on the same day still succeeded.
const RESULTS = `
  SELECT
    percentile_cont(0.5) WITHIN GROUP (ORDER BY cleaned_on - started_on)
      AS "daysToFirstClean",
    count(*) FILTER (WHERE coalesce(missed_on, cleaned_on) = cleaned_on)
      AS "firstVisitsSucceeded",
    count(*) FILTER (WHERE coalesce(missed_on, cleaned_on) IS NOT NULL OR is_overdue)
      AS "firstVisitsDue",
    avg(rating)::float AS "averageRating"
  FROM onboardings o
  CROSS JOIN LATERAL (
    SELECT min(date) FILTER (WHERE status = 'done') AS cleaned_on,
      bool_or(status IN ('scheduled', 'in_progress') AND date < $today) AS is_overdue
    FROM jobs
    WHERE company_id = $companyId AND customer_id = o.customer_id
      AND date >= o.started_on
  ) visits
  WHERE o.company_id = $companyId AND started_on >= $since`;

export async function summarizeQueue(ctx) {
  const today = ctx.today();

  const [counts, complete, [results]] = await Promise.all([
    countUnderWay(ctx),
    Onboarding.of(ctx).count({ where: COMPLETE }),
    ctx.sql(RESULTS, { today, since: addDays(today, -MEASURED_DAYS) }),
  ]);

  return { counts: { ...counts, complete }, ...results };
}
