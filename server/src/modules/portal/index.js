import { confirmCancellation } from './plan.js';
import { portalRoutes } from './routes.js';

export const portalModule = {
  name: 'portal',
  routes: portalRoutes,
  listeners: { 'subscription.changed': confirmCancellation },
};
