import { OFFICE, TEAM } from '@curbloop/domain/roles';
import { hasPin } from '@curbloop/domain/routing/stops';
import { listQuery } from '@curbloop/domain/schemas/fields';
import {
  momentInput,
  positionInput,
  shiftStartInput,
} from '@curbloop/domain/schemas/fieldwork';
import { Op } from 'sequelize';

import { conflict, route, t } from '#platform';

import { lockJob, presentJob } from '../schedule/index.js';
import { Shift } from './models.js';
import { ownRoutes } from './own-routes.js';
import { markLocationOff, recordPosition } from './positions.js';
import { presentPosition, presentShift } from './presenters.js';
import { endShift, latestShift, startShift } from './shifts.js';
import { comeBackLater } from './stop-order.js';

/** Taken by a route and by the socket alike. */
export const positionReport = {
  roles: TEAM,
  body: positionInput,
  handle: (ctx, { body }) => recordPosition(ctx, ctx.actor.memberId, body),
};

const shiftRoute = (action, { act, ...declaration }) =>
  route(`POST /companies/:companyId/shifts/${action}`, {
    roles: TEAM,
    body: momentInput,
    ...declaration,

    async handle(ctx, { body }) {
      await act(ctx, ctx.actor.memberId, body);

      const shift = await latestShift(ctx, ctx.actor.memberId);

      if (!shift) throw conflict('off_shift', t("You aren't on shift"));

      return presentShift(shift);
    },
  });

const openShiftsRoute = (resource, { summary, where, present }) =>
  route(`GET /companies/:companyId/${resource}`, {
    summary,
    roles: OFFICE,
    query: listQuery({}, { limit: 200 }),

    async handle(ctx, { query }) {
      const page = await Shift.of(ctx).page({
        ...query,
        where: { ...where, endedAt: null },
        by: ['driverId'],
        raw: true,
      });

      return { ...page, items: page.items.map(present) };
    },
  });

export const routes = [
  route('GET /companies/:companyId/own-routes', {
    summary: 'Read your published routes from today on, with their stops',
    roles: TEAM,
    handle: ownRoutes,
  }),

  route('POST /companies/:companyId/jobs/:id/come-back', {
    summary: 'Send one of your stops to the end of your route',
    roles: TEAM,

    async handle(ctx, { params }) {
      const job = await lockJob(ctx, params.id);

      return presentJob(ctx, await comeBackLater(ctx, job));
    },
  }),

  route('GET /companies/:companyId/shifts/latest', {
    summary: 'Read your open shift, or else your last one',
    roles: TEAM,

    async handle(ctx) {
      return {
        shift: presentShift(await latestShift(ctx, ctx.actor.memberId)),
      };
    },
  }),

  shiftRoute('start', {
    summary: 'Start your shift. Until it has a position, its location is off',
    body: shiftStartInput,

    async act(ctx, driverId, { locationOff = true, ...position }) {
      await startShift(ctx, driverId, { at: position.at, locationOff });

      if (hasPin(position)) await recordPosition(ctx, driverId, position);
    },
  }),

  shiftRoute('end', {
    summary: 'End your shift, which forgets your position',
    act: (ctx, driverId, { at }) => endShift(ctx, driverId, at),
  }),

  shiftRoute('location-off', {
    summary: 'Say that your device has stopped giving its location',
    act: (ctx, driverId, { at }) => markLocationOff(ctx, driverId, at),
  }),

  openShiftsRoute('shifts', {
    summary: 'List the shifts that are open',
    present: presentShift,
  }),

  openShiftsRoute('positions', {
    summary: 'List the latest position of each driver on shift',
    where: { seenAt: { [Op.ne]: null } },
    present: presentPosition,
  }),

  route('POST /companies/:companyId/positions', {
    summary: 'Report where you are, while on shift',
    ...positionReport,
  }),
];
