import { idsOf } from '@curbloop/domain/routing/stops';
import { Op } from 'sequelize';

import { Customer } from '../customers/index.js';
import { presentPhoto } from '../media/index.js';
import { Route } from '../routing/index.js';
import { Job, presentJobPhotos, skipReasons } from '../schedule/index.js';

/** A phone keeps them all for working offline, and has room for this many. */
const MOST_ROUTES = 5;

/** Only what the work needs, also when it is the owner who drives. */
const presentStop = (ctx, job, customer) => ({
  id: job.id,
  sequence: job.sequence,
  kind: job.kind,
  isFirst: job.isFirst,
  status: job.status,
  skipReason: job.skipReason,
  skipNote: job.skipNote,
  photos: presentJobPhotos(ctx, job),
  completedAt: job.completedAt,
  editedAt: job.editedAt,
  reopenedAt: job.reopenedAt,
  name: customer.name,
  address: customer.address,
  streetLine: customer.streetLine,
  bins: customer.bins,
  placement: customer.placement,
  placementNote: customer.placementNote,
  placementPhoto: presentPhoto(ctx, customer.placementPhotoPath),
  gateCode: customer.gateCode,
  hasDog: customer.hasDog,
});

/** The caller's published routes from today on, and all it takes to work them. */
export async function ownRoutes(ctx) {
  const routes = await Route.of(ctx).findAll({
    where: {
      driverId: ctx.actor.memberId,
      date: { [Op.gte]: ctx.today() },
      status: { [Op.ne]: 'draft' },
    },
    order: ['date'],
    limit: MOST_ROUTES,
  });
  const jobs = await Job.of(ctx).findAll({
    where: { routeId: idsOf(routes) },
    order: ['sequence', 'id'],
    raw: true,
  });
  const customers = await Customer.of(ctx).byIds(
    jobs.map(({ customerId }) => customerId),
    { raw: true },
  );
  const reasons = await skipReasons(ctx);

  return {
    routes: routes.map(({ id, date, truckName }) => ({
      id,
      date,
      truckName,
      stops: jobs
        .filter(({ routeId }) => routeId === id)
        .map((job) => presentStop(ctx, job, customers.get(job.customerId))),
    })),
    skipReasons: reasons.map(({ label, photoRequired }) => ({
      label,
      photoRequired,
    })),
  };
}

/** A new gate code or note reaches the driver who is waiting for it. */
export async function refreshDriversOf(ctx, { customer }) {
  const jobs = await Job.of(ctx).findAll({
    attributes: ['driverId'],
    where: {
      customerId: customer.id,
      date: { [Op.gte]: ctx.today() },
      driverId: { [Op.ne]: null },
    },
  });
  const memberIds = jobs.map(({ driverId }) => driverId);

  if (memberIds.length > 0) await ctx.changed(['routes'], { memberIds });
}
