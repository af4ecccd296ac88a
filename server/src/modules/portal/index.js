import { confirmCancellation } from './cancellation-notice.js';
import { portalRoutes } from './routes.js';

export const portalModule = {
  name: 'portal',
  routes: portalRoutes,
  listeners: { 'subscription.changed': confirmCancellation },
};
