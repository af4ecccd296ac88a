import { OFFICE } from '@curbloop/domain/roles';
import { customerInput } from '@curbloop/domain/schemas/customers';

import { route } from '#platform';

import { presentCustomer, requireRightToSet } from '../customers/index.js';
import { addCustomer } from './add-customer.js';

export const crmRoutes = [
  route('POST /companies/:companyId/customers', {
    summary: 'Add a customer. With a plan they are active and scheduled',
    roles: OFFICE,
    body: customerInput,
    status: 201,

    async handle(ctx, { body }) {
      requireRightToSet(ctx, body);

      return presentCustomer(ctx, await addCustomer(ctx, body));
    },
  }),
];
