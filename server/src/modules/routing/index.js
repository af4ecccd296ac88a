import { makeEveningPlan, queueEveningPlan } from './evening-plan.js';
import { listeners } from './listeners.js';
import { routes } from './routes.js';

export { Route } from './models.js';
export { moveStops, sendStopToEnd } from './move-stops.js';
export { progressOf } from './progress.js';

export const routingModule = {
  name: 'routing',
  routes,
  emits: ['route.published', 'route.changed', 'route.finished'],
  listeners,
  jobs: { 'evening-plan': { handle: makeEveningPlan, concurrency: 1 } },
  sweeps: [queueEveningPlan],
};
