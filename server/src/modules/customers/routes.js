import { msg } from '@curbloop/domain/language';
import { isApproximate } from '@curbloop/domain/places/pins';
import { OFFICE, OFFICE_OR_CUSTOMER } from '@curbloop/domain/roles';
import {
  activityQuery,
  customerChanges,
  pinInput,
} from '@curbloop/domain/schemas/customers';

import { refused, route, t } from '#platform';

import { loadCustomer, refuseIfErased, requireRightToSet } from './access.js';
import { lockCustomer } from './lock.js';
import { listActivity, recordActivity } from './activity.js';
import { changeCustomer } from './change.js';
import { improvePin } from './pins.js';
import { presentCustomer } from './presenters.js';

export const customerRoutes = [
  route('PATCH /companies/:companyId/customers/:id', {
    summary: 'Edit a customer. A new address is placed and zoned again',
    roles: OFFICE_OR_CUSTOMER,
    body: customerChanges,

    async handle(ctx, { params, body }) {
      const customer = await lockCustomer(ctx, params.id);

      requireRightToSet(ctx, body, customer);

      return presentCustomer(ctx, await changeCustomer(ctx, customer, body));
    },
  }),

  route('PUT /companies/:companyId/customers/:id/pin', {
    summary: "Place a customer's pin by hand, or from GPS at the home",
    roles: OFFICE_OR_CUSTOMER,
    body: pinInput,

    async handle(ctx, { params, body }) {
      const customer = await lockCustomer(ctx, params.id);
      const source = body.accuracy == null ? 'manual' : 'customer_gps';

      refuseIfErased(customer);

      if (await improvePin(ctx, customer, { ...body, source })) {
        await recordActivity(ctx, [
          { customerId: customer.id, text: msg('Moved the pin') },
        ]);
      } else if (isApproximate(customer.pinSource)) {
        throw refused(
          'poor_fix',
          t("That location isn't exact enough. Place the pin on the map."),
        );
      }

      return presentCustomer(ctx, customer);
    },
  }),

  route('GET /companies/:companyId/customers/:id/activity', {
    summary: 'List who changed what for a customer, newest first',
    roles: OFFICE,
    query: activityQuery,

    async handle(ctx, { params, query }) {
      const customer = await loadCustomer(ctx, params.id);

      return listActivity(ctx, { ...query, customerId: customer.id });
    },
  }),
];
