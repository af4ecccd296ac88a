import { planRoutes } from './plan-routes.js';
import { zoneRoutes } from './zone-routes.js';
import { forgetUsualDriver } from './zones.js';

export { Plan, Zone } from './models.js';
export { presentPlan, presentZone } from './presenters.js';
export { openZones } from './zones.js';

export const catalogModule = {
  name: 'catalog',
  routes: [...planRoutes, ...zoneRoutes],
  emits: ['zone.saved'],
  listeners: { 'member.removed': forgetUsualDriver },
};
