import { isOffice } from '@curbloop/domain/roles';
import { extraVisitPrice } from '@curbloop/domain/schedule/prices';

import { Customer } from '../customers/index.js';
import { presentPhoto } from '../media/index.js';

const charges = (job) => ({
  amountCents: job.amountCents,
  skipFeeCents: job.skipFeeCents,
});

const teamDetails = (job) => ({
  routeId: job.routeId,
  sequence: job.sequence,
  driverId: job.driverId,
  skipNote: job.skipNote,
});

export const presentJobPhotos = (ctx, job) =>
  job.photoPaths.map((path) => ({
    ...presentPhoto(ctx, path),
    isBefore: job.beforePhotoPaths.includes(path),
  }));

/** A driver sees no prices, and a customer nothing of the route. */
export const presentJob = (ctx, job) => ({
  id: job.id,
  companyId: job.companyId,
  customerId: job.customerId,
  subscriptionId: job.subscriptionId,
  zoneId: job.zoneId,
  date: job.date,
  madeFor: job.madeFor,
  movedFrom: job.movedFrom,
  kind: job.kind,
  isFirst: job.isFirst,
  status: job.status,
  cancelCause: job.cancelCause,
  skipReason: job.skipReason,
  binCount: job.binCount,
  photoPaths: job.photoPaths,
  beforePhotoPaths: job.beforePhotoPaths,
  photos: presentJobPhotos(ctx, job),
  startedAt: job.startedAt,
  completedAt: job.completedAt,
  editedAt: job.editedAt,
  reopenedAt: job.reopenedAt,
  ...(ctx.actor?.role !== 'driver' && charges(job)),
  ...(ctx.actor?.role !== 'customer' && teamDetails(job)),
});

/** Each with its customer's name and address, for the office. */
export async function presentJobs(ctx, jobs) {
  const ids = isOffice(ctx.actor.role) ? jobs.map((job) => job.customerId) : [];
  const customers = await Customer.of(ctx).byIds(ids, {
    attributes: ['id', 'name', 'address', 'streetLine'],
    raw: true,
  });

  return jobs.map((job) => ({
    ...presentJob(ctx, job),
    customer: customers.get(job.customerId),
  }));
}

export const presentSubscription = (subscription) =>
  subscription
    ? {
        id: subscription.id,
        companyId: subscription.companyId,
        customerId: subscription.customerId,
        planId: subscription.planId,
        planName: subscription.planName,
        frequency: subscription.frequency,
        billingMode: subscription.billingMode,
        binsIncluded: subscription.binsIncluded,
        priceCents: subscription.priceCents,
        extraBinCents: subscription.extraBinCents,
        totalCents: subscription.totalCents,
        extraVisitCents: extraVisitPrice(subscription),
        hasOwnPrice: subscription.hasOwnPrice,
        comingPrice: subscription.comingPrice,
        status: subscription.status,
        anchorDate: subscription.anchorDate,
        nextVisit: subscription.nextVisit,
        goLiveDate: subscription.goLiveDate,
        pausedUntil: subscription.pausedUntil,
        pauseCause: subscription.pauseCause,
        cancelledAt: subscription.cancelledAt,
        cancelReason: subscription.cancelReason,
        createdAt: subscription.createdAt,
      }
    : null;

export const presentClosure = (closure) => ({
  id: closure.id,
  companyId: closure.companyId,
  name: closure.name,
  kind: closure.kind,
  fromDate: closure.fromDate,
  toDate: closure.toDate,
  zoneIds: closure.zoneIds,
});

export const presentPriceChange = (change) => ({
  id: change.id,
  companyId: change.companyId,
  planId: change.planId,
  priceCents: change.priceCents,
  extraBinCents: change.extraBinCents,
  date: change.date,
  customerCount: change.customerCount,
  createdAt: change.createdAt,
});
