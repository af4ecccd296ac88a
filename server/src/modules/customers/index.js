import { foldCustomerCounts } from './kept-counts.js';
import { customerRoutes } from './routes.js';
import { rezoneCustomers } from './zoning.js';

export {
  customerScope,
  loadCustomer,
  refuseIfErased,
  requireRightToSet,
} from './access.js';
export { listActivity, recordActivity } from './activity.js';
export { changeCustomer } from './change.js';
export { changeCustomers } from './change-many.js';
export { setTextConsent } from './consent.js';
export { createCustomers } from './create.js';
export { deleteCustomers, eraseCustomer } from './erase.js';
export { keptCountsByStatus, listTags } from './kept-counts.js';
export { lockCustomer } from './lock.js';
export { Customer } from './models.js';
export { improvePin, placeCustomersAgain } from './pins.js';
export { presentCustomer } from './presenters.js';
export { setCustomerStatus } from './status.js';
export { spellAsKnown, tagCustomers } from './tags.js';
export { chooseZone } from './zoning.js';

export const customersModule = {
  name: 'customers',
  routes: customerRoutes,
  emits: [
    'customers.created',
    'customer.updated',
    'customers.status_changed',
    'customers.rezoned',
    'customers.pins_moved',
    'customer.locking',
    'customer.erased',
  ],
  sweeps: [foldCustomerCounts],
  listeners: { 'zone.saved': rezoneCustomers },
};
