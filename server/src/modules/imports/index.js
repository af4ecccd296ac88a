import { addressRoutes } from './addresses/routes.js';
import { ImportedCustomer } from './customers/models.js';
import { customerImportRoutes } from './customers/routes.js';

export const importsModule = {
  name: 'imports',
  routes: [...addressRoutes, ...customerImportRoutes],
  listeners: {
    'customer.erased': (ctx, { customer }) =>
      ImportedCustomer.of(ctx).destroy({ where: { customerId: customer.id } }),
  },
};
