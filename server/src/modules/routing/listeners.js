import { bestRouteFor } from '@curbloop/domain/routing/assign/best-route';
import { insertStop } from '@curbloop/domain/routing/order';
import { groupsOf, idsOf, isFinished } from '@curbloop/domain/routing/stops';
import { Op } from 'sequelize';

import { activeMembers } from '../accounts/index.js';
import { findItineraries, hasChanged, lockRoutes } from './itineraries.js';
import { Route } from './models.js';
import { dropEmpty, saveItineraries } from './save.js';
import { stopsById } from './stops.js';

/** More newcomers than this on one day call for sharing it out afresh. */
const MOST_JOINING = 50;

const upcoming = (ctx) => ({
  date: { [Op.gte]: ctx.today() },
  status: { [Op.ne]: 'done' },
});

async function editRoutes(ctx, where, edit = () => {}) {
  await lockRoutes(ctx);

  const itineraries = await findItineraries(ctx, where);

  itineraries.forEach(edit);

  await saveItineraries(ctx, itineraries);

  return itineraries;
}

const flag = ({ route }) => route.set({ needsReoptimize: true });

/** Puts new visits on the routes that their days already have. */
async function joinRoutes(ctx, jobs) {
  await ctx.changed(['routes']);

  const today = ctx.today();
  const waiting = jobs.filter(
    (job) => job.status === 'scheduled' && job.date >= today,
  );
  const days = groupsOf(waiting, (job) => job.date).filter(
    (day) => day.length <= MOST_JOINING,
  );
  const where = { ...upcoming(ctx), date: days.map(([job]) => job.date) };

  if ((await Route.of(ctx).count({ where })) === 0) return;

  await lockRoutes(ctx);

  const driverId = idsOf(await activeMembers(ctx));
  const itineraries = await findItineraries(ctx, { ...where, driverId });

  for (const stop of await stopsById(ctx, idsOf(days.flat()))) {
    const sameDay = itineraries.filter(({ route }) => route.date === stop.date);
    const best = stop.routeId ? null : bestRouteFor(stop, sameDay);

    if (best) best.stops = insertStop(best, stop);
  }

  await saveItineraries(ctx, itineraries.filter(hasChanged));
}

/** Closes the gaps that visits have left, and tells their drivers. */
async function leaveRoutes(ctx, departures) {
  const routeIdOf = new Map(
    departures
      .filter(({ fromRouteId }) => fromRouteId)
      .map(({ job, fromRouteId }) => [job.id, fromRouteId]),
  );

  // Even with no route to leave: a plan being saved may be about to add one.
  await lockRoutes(ctx);

  if (routeIdOf.size === 0) return ctx.changed(['routes']);

  const gone = await stopsById(ctx, [...routeIdOf.keys()]);

  await editRoutes(
    ctx,
    { id: [...new Set(routeIdOf.values())] },
    (itinerary) => {
      const { id } = itinerary.route;
      const left = gone.filter(
        (stop) => routeIdOf.get(stop.id) === id && stop.routeId !== id,
      );

      itinerary.saved = [...itinerary.stops, ...left];
    },
  );
}

async function followProgress(ctx, changes) {
  const departures = changes.filter(
    ({ job, fromRouteId }) => fromRouteId || !job.routeId,
  );
  const routeIds = changes.flatMap(({ job }) => job.routeId ?? []);

  if (departures.length > 0) await leaveRoutes(ctx, departures);
  if (routeIds.length > 0) await editRoutes(ctx, { id: routeIds });
}

async function editRoutesOf(ctx, customerIds, edit) {
  const routes = await ctx.sql(
    `SELECT DISTINCT route_id AS id FROM jobs
     WHERE company_id = $companyId AND customer_id = ANY($customerIds)
       AND date >= $today AND status = 'scheduled' AND route_id IS NOT NULL`,
    { customerIds, today: ctx.today() },
  );

  if (routes.length > 0) await editRoutes(ctx, { id: idsOf(routes) }, edit);
  else await ctx.changed(['routes']);
}

export const listeners = {
  'jobs.created': (ctx, { jobs }) => joinRoutes(ctx, jobs),

  'jobs.cancelled': (ctx, { cancellations }) => leaveRoutes(ctx, cancellations),

  async 'jobs.moved'(ctx, { moves }) {
    await leaveRoutes(ctx, moves);
    await joinRoutes(
      ctx,
      moves.map(({ job }) => job),
    );
  },

  'job.started': (ctx, change) => followProgress(ctx, [change]),
  'job.completed': (ctx, change) => followProgress(ctx, [change]),
  'jobs.skipped': (ctx, { skips }) => followProgress(ctx, skips),

  'job.reopened': (ctx, { job }) =>
    job.routeId ? followProgress(ctx, [{ job }]) : joinRoutes(ctx, [job]),

  'customers.pins_moved': (ctx, { customerIds }) =>
    editRoutesOf(ctx, customerIds, flag),

  async 'customer.updated'(ctx, { customer, changed }) {
    if (changed.includes('bins')) await editRoutesOf(ctx, [customer.id]);
  },

  async 'company.updated'(ctx, { changed }) {
    if (!changed.includes('depot')) return;

    await editRoutes(ctx, upcoming(ctx), flag);
    await ctx.changed(['routes']);
  },

  async 'member.updated'(ctx, { member: { id, truckName } }) {
    if (!truckName) return;

    await Route.of(ctx).update(
      { truckName },
      { where: { ...upcoming(ctx), driverId: id } },
    );
    await ctx.changed(['routes']);
  },

  async 'member.removed'(ctx, { member }) {
    const where = { driverId: member.id, status: { [Op.ne]: 'done' } };
    const itineraries = await editRoutes(ctx, where, (itinerary) => {
      itinerary.stops = itinerary.stops.filter(isFinished);
    });

    await dropEmpty(ctx, itineraries);
  },
};
