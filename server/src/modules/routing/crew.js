import { idsOf } from '@curbloop/domain/routing/stops';

import { t } from '#platform';

import { activeMembers } from '../accounts/index.js';
import { itinerariesOf } from './itineraries.js';
import { PlannedDay, Route } from './models.js';

/** The ids of those with stops left that are published, or were placed by hand. */
async function committedOn(ctx, date, { byHandToo }) {
  const drivers = await ctx.sql(
    `SELECT routes.driver_id AS id FROM routes, LATERAL (
       SELECT FROM jobs
       WHERE route_id = routes.id AND jobs.status NOT IN ('done', 'skipped')
         AND (published_at IS NOT NULL OR placed_by_hand AND $byHandToo)
       LIMIT 1
     ) AS stop
     WHERE company_id = $companyId AND date = $date`,
    { date, byHandToo },
  );

  return idsOf(drivers);
}

/**
 * Who drives on a date: those whom the office chose, now or earlier, or else
 * every driver, or else the owner. So does anyone with published work left.
 */
export async function crewOn(ctx, date, driverIds) {
  const team = await activeMembers(ctx);
  const day = await PlannedDay.of(ctx).findOne({ where: { date } });
  const chosenIds = driverIds ?? day?.driverIds ?? [];

  const expected = [
    team.filter(({ id }) => chosenIds.includes(id)),
    team.filter(({ role }) => role === 'driver'),
    team.filter(({ role }) => role === 'owner'),
  ].find((members) => members.length > 0);

  // Only a choice made now takes away a draft that someone has worked on.
  const committedIds = await committedOn(ctx, date, { byHandToo: !driverIds });

  const crew = team.filter(
    (member) => expected.includes(member) || committedIds.includes(member.id),
  );

  return { team, crew };
}

/** Records that a date is planned, and who drives it if that was chosen. */
export async function markPlanned(ctx, date, chosenCrew) {
  await PlannedDay.of(ctx).createOnce({ date });

  if (chosenCrew) {
    await PlannedDay.of(ctx).update(
      { driverIds: idsOf(chosenCrew) },
      { where: { date } },
    );
  }
}

/** Empty drafts for those of `drivers` who have none of the `itineraries`. */
export async function openRoutes(ctx, { date, team, itineraries }, drivers) {
  const routes = itineraries.map(({ route }) => route);
  const taken = new Set([...team, ...routes].map(({ truckName }) => truckName));

  function spareName(number = 1) {
    const name = t('Truck {{number}}', { number });

    if (taken.has(name)) return spareName(number + 1);

    taken.add(name);

    return name;
  }

  const created = await Route.of(ctx).createMany(
    drivers
      .filter(({ id }) => routes.every((route) => route.driverId !== id))
      .map(({ id, truckName }) => ({
        date,
        driverId: id,
        truckName: truckName ?? spareName(),
      })),
  );

  return itinerariesOf(ctx, created);
}
