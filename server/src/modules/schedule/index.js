import { forgetCustomer, removeVisitPhotos } from './erase.js';
import {
  followCustomer,
  followZones,
  followZoneWeekday,
} from './follow-homes.js';
import { calendarRoutes } from './routes/calendar.js';
import { jobChangeRoutes } from './routes/job-changes.js';
import { jobReadRoutes } from './routes/job-reads.js';
import { priceChangeRoutes } from './routes/price-changes.js';
import { skipReasonRoutes } from './routes/skip-reasons.js';
import { subscriptionRoutes } from './routes/subscriptions.js';
import { lockSubscriptions } from './subscriptions/find.js';
import {
  applyDuePrices,
  endPauses,
  planAhead,
} from './subscriptions/sweeps.js';
import { sendReminders } from './visits/reminders.js';

export { overdueVisits } from './calendar/overview.js';
export {
  droppedRanges,
  firstVisitDates,
  firstVisitDatesIn,
  refuseIfPast,
} from './calendar/service-days.js';
export { Job, Subscription } from './models.js';
export {
  presentJob,
  presentJobPhotos,
  presentSubscription,
} from './presenters.js';
export { requireQuotedPrice } from './price-guards.js';
export {
  liveSubscriptionOf,
  refuseIfPastDue,
  subscriptionOf,
  subscriptionsOf,
} from './subscriptions/find.js';
export { moveGoLive } from './subscriptions/go-live.js';
export { startSubscriptions } from './subscriptions/start.js';
export {
  cancelSubscription,
  pauseSubscription,
  resumeSubscription,
  setPastDue,
} from './subscriptions/status.js';
export { lockJob, requireOpen } from './visits/access.js';
export { notInFuture } from './visits/field-edits.js';
export { placeJobs } from './visits/place.js';
export { skipJob } from './visits/skip.js';
export { binsNotOutLabels, skipReasons } from './visits/skip-reasons.js';
export { unstartJob } from './visits/work.js';

export const scheduleModule = {
  name: 'schedule',
  routes: [
    ...jobReadRoutes,
    ...jobChangeRoutes,
    ...subscriptionRoutes,
    ...calendarRoutes,
    ...skipReasonRoutes,
    ...priceChangeRoutes,
  ],
  emits: [
    'subscriptions.started',
    'subscriptions.repricing',
    'subscriptions.reanchored',
    'subscription.changed',
    'jobs.created',
    'jobs.moved',
    'jobs.cancelled',
    'job.started',
    'job.completed',
    'jobs.skipped',
    'job.reopened',
  ],
  listeners: {
    'zone.saved': followZoneWeekday,
    'customer.locking': (ctx, { customerId }) =>
      lockSubscriptions(ctx, { customerId }, { attributes: ['id'], raw: true }),
    'customer.updated': followCustomer,
    'customers.rezoned': followZones,
    'customer.erased': forgetCustomer,
  },
  jobs: { 'remove-visit-photos': { handle: removeVisitPhotos } },
  sweeps: [applyDuePrices, endPauses, planAhead, sendReminders],
};
