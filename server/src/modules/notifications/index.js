import { forgetOldAlerts, pushNotices } from './alerts.js';
import { listenForTexts } from './inbound-texts.js';
import { jobOf, SENDERS_BY_LANE } from './queueing.js';
import { automaticMessageRoutes } from './routes/automatic-messages.js';
import { bellRoutes } from './routes/bell.js';
import { undeliveredRoutes } from './routes/undelivered.js';
import { unsubscribeRoutes } from './routes/unsubscribe.js';
import { wakeDueLanes, workLane } from './sending.js';

export { alertUsers, markNoticesRead, withdrawAlerts } from './alerts.js';
export { consentsOf, recordConsents } from './consents.js';
export {
  countFailedDeliveries,
  countHeldUp,
  dismissFailures,
} from './failures.js';
export { Delivery, Notice } from './models.js';
export { notifyCustomers, withdrawNotices } from './notices.js';
export {
  emailAnyone,
  forgetDeliveries,
  retryDeliveries,
  sendToCustomers,
  textMember,
  withdrawDeliveries,
} from './queueing.js';
export { forgetRecipient, readdressTexts } from './recipients.js';
export {
  checkTemplate,
  defineNotice,
  isNoticeOn,
  refuseIfSwitchedOff,
} from './templates.js';

const laneJobs = Object.entries(SENDERS_BY_LANE).map(([lane, concurrency]) => [
  jobOf(lane),
  { handle: workLane, concurrency },
]);

export const notificationsModule = {
  name: 'notifications',
  routes: [
    ...bellRoutes,
    ...automaticMessageRoutes,
    ...undeliveredRoutes,
    ...unsubscribeRoutes,
  ],
  emits: ['notices.created', 'deliveries.settled', 'text.received'],
  jobs: { ...Object.fromEntries(laneJobs), push: { handle: pushNotices } },
  sweeps: [wakeDueLanes, forgetOldAlerts],
  start: listenForTexts,
};
