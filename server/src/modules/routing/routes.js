import { isOffice, OFFICE, TEAM } from '@curbloop/domain/roles';
import { describeOverflow } from '@curbloop/domain/routing/words';
import {
  autoAssignInput,
  dayPageQuery,
  handOverInput,
  routeQuery,
  routeSettingsChanges,
  stopMoveInput,
  stopsQuery,
} from '@curbloop/domain/schemas/routing';
import { Op } from 'sequelize';

import { notFound, route, t } from '#platform';

import { autoAssign } from './auto-assign.js';
import { readDay, readStops } from './board.js';
import { loadDay } from './day.js';
import { findItineraries } from './itineraries.js';
import { Route, routeSettings } from './models.js';
import { handOver, moveStops } from './move-stops.js';
import { optimizeRoute } from './optimize.js';
import {
  presentItineraries,
  presentItinerary,
  presentRoutes,
} from './presenters.js';
import { publishRoute } from './publish.js';

const ASSIGNING = { name: 'auto-assign', points: 60, seconds: 60 };
const OPTIMIZING = { name: 'optimize', points: 600, seconds: 60 };

/** A driver sees only their own published routes. */
function visibleTo({ role, memberId }, where) {
  const own = { driverId: memberId, status: { [Op.ne]: 'draft' } };

  return isOffice(role) ? where : { [Op.and]: [where, own] };
}

export const routes = [
  route('GET /companies/:companyId/routes', {
    summary: 'List routes',
    roles: TEAM,
    query: routeQuery,

    async handle(ctx, { query: { cursor, limit, ...filters } }) {
      const where = visibleTo(ctx.actor, filters);
      const page = await Route.of(ctx).page({
        where,
        by: ['date'],
        cursor,
        limit,
        raw: true,
      });

      return { ...page, items: await presentRoutes(ctx, page.items) };
    },
  }),

  route('GET /companies/:companyId/routes/day', {
    summary: "Read a date's routes with their stops, and its unassigned stops",
    roles: OFFICE,
    query: dayPageQuery,
    handle: (ctx, { query }) => readDay(ctx, query),
  }),

  route('GET /companies/:companyId/routes/stops', {
    summary: 'Read in full up to 150 stops that a large day only outlines',
    roles: OFFICE,
    query: stopsQuery,

    async handle(ctx, { query }) {
      return { items: await readStops(ctx, query.jobIds), nextCursor: null };
    },
  }),

  route('GET /companies/:companyId/routes/:id', {
    summary: 'Read a route',
    roles: TEAM,

    async handle(ctx, { params: { id } }) {
      const [itinerary] = await findItineraries(
        ctx,
        visibleTo(ctx.actor, { id }),
      );

      if (!itinerary) throw notFound();

      return presentItinerary(ctx, itinerary);
    },
  }),

  route('POST /companies/:companyId/routes/auto-assign', {
    summary: "Share a date's stops among the drivers",
    roles: OFFICE,
    body: autoAssignInput,
    limit: ASSIGNING,
    transaction: false,

    async handle(ctx, { body }) {
      await autoAssign(ctx, body);

      const { itineraries, unrouted } = await loadDay(ctx, body.date);

      return {
        items: await presentItineraries(ctx, itineraries),
        nextCursor: null,
        unroutedCount: unrouted.length,
        message:
          unrouted.length > 0 ? describeOverflow(unrouted.length, t) : null,
      };
    },
  }),

  route('POST /routes/:id/optimize', {
    summary: "Put a route's unfinished stops in the shortest order",
    roles: OFFICE,
    limit: OPTIMIZING,
    transaction: false,

    async handle(ctx, { params }) {
      const { itinerary, ...outcome } = await optimizeRoute(ctx, params.id);

      return { ...(await presentItinerary(ctx, itinerary)), ...outcome };
    },
  }),

  route('POST /companies/:companyId/routes/:id/publish', {
    summary: 'Publish a route, which notifies its driver',
    roles: OFFICE,

    async handle(ctx, { params }) {
      return presentItinerary(ctx, await publishRoute(ctx, params.id));
    },
  }),

  route('POST /companies/:companyId/routes/move-stops', {
    summary: 'Move stops to another route, to a place in the order, or off',
    roles: OFFICE,
    body: stopMoveInput,

    async handle(ctx, { body: { jobIds, routeId, sequence } }) {
      const touched = await moveStops(ctx, jobIds, routeId, sequence);

      return { items: await presentItineraries(ctx, touched) };
    },
  }),

  route('POST /companies/:companyId/routes/:id/hand-over', {
    summary: "Give a route's unfinished stops to another driver",
    roles: OFFICE,
    body: handOverInput,

    async handle(ctx, { params, body }) {
      return presentItinerary(
        ctx,
        await handOver(ctx, params.id, body.driverId),
      );
    },
  }),

  route('PATCH /companies/:companyId/routes/settings', {
    summary: 'Set when trucks leave, and whether tomorrow is planned by itself',
    roles: OFFICE,
    body: routeSettingsChanges,

    async handle(ctx, { body }) {
      await ctx.changed(['routes']);

      return routeSettings.change(ctx, body);
    },
  }),
];
