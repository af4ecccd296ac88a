import { supportRoutes } from './routes.js';
import { forgetTickets } from './tickets.js';

export const supportModule = {
  name: 'support',
  routes: supportRoutes,
  listeners: { 'customer.erased': forgetTickets },
};
