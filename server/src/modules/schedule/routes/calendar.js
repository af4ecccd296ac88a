import { OFFICE } from '@curbloop/domain/roles';
import { listQuery } from '@curbloop/domain/schemas/fields';
import {
  calendarQuery,
  closureInput,
  closurePreviewInput,
  dayMoveInput,
} from '@curbloop/domain/schemas/schedule';

import { notFound, route } from '#platform';

import { Zone } from '../../catalog/index.js';
import {
  addClosure,
  previewClosure,
  removeClosure,
} from '../calendar/closures.js';
import { moveDay, previewDayMove } from '../calendar/move-day.js';
import { calendarOverview } from '../calendar/overview.js';
import { Closure } from '../models.js';
import { presentClosure } from '../presenters.js';

async function withOwnZones(ctx, input) {
  const { zoneIds } = input;

  if (zoneIds && (await Zone.of(ctx).byIds(zoneIds)).size < zoneIds.length) {
    throw notFound();
  }

  return input;
}

export const calendarRoutes = [
  route('GET /companies/:companyId/calendar', {
    summary: 'Count the stops of each day and zone in a range of dates',
    roles: OFFICE,
    query: calendarQuery,

    handle: (ctx, { query }) => calendarOverview(ctx, query),
  }),

  route('POST /companies/:companyId/day-moves/preview', {
    summary: 'See who moving a day would affect',
    roles: OFFICE,
    body: dayMoveInput,

    async handle(ctx, { body }) {
      return previewDayMove(ctx, await withOwnZones(ctx, body));
    },
  }),

  route('POST /companies/:companyId/day-moves', {
    summary: "Move a day's open visits, and tell their customers",
    roles: OFFICE,
    body: dayMoveInput,

    async handle(ctx, { body }) {
      return moveDay(ctx, await withOwnZones(ctx, body));
    },
  }),

  route('GET /companies/:companyId/closures', {
    summary: 'List closures, latest first',
    roles: OFFICE,
    query: listQuery(),

    async handle(ctx, { query }) {
      const page = await Closure.of(ctx).page({
        ...query,
        by: ['fromDate'],
        descending: true,
      });

      return { ...page, items: page.items.map(presentClosure) };
    },
  }),

  route('GET /companies/:companyId/closures/:id', {
    summary: 'Read a closure',
    roles: OFFICE,

    async handle(ctx, { params }) {
      return presentClosure(await Closure.of(ctx).find(params.id));
    },
  }),

  route('POST /companies/:companyId/closures/preview', {
    summary: 'See who a closure would affect',
    roles: OFFICE,
    body: closurePreviewInput,

    async handle(ctx, { body }) {
      return previewClosure(ctx, await withOwnZones(ctx, body));
    },
  }),

  route('POST /companies/:companyId/closures', {
    summary: 'Run some days a day late or drop them, and tell the customers',
    roles: OFFICE,
    body: closureInput,
    status: 201,

    async handle(ctx, { body }) {
      return presentClosure(
        await addClosure(ctx, await withOwnZones(ctx, body)),
      );
    },
  }),

  route('DELETE /companies/:companyId/closures/:id', {
    summary: 'Remove what is left of a closure, and put its visits back',
    roles: OFFICE,

    async handle(ctx, { params }) {
      return presentClosure(await removeClosure(ctx, params.id));
    },
  }),
];
