import { reportListeners } from './follow-reports.js';
import { routePosts } from './route-posts.js';
import { routes } from './routes.js';

export const dispatchModule = {
  name: 'dispatch',
  routes,
  listeners: { ...routePosts, ...reportListeners },
};
