import {
  PHONE_RETURN_LINK,
  PHONE_RETURN_PATH,
} from '@curbloop/domain/billing/cards';
import { OFFICE_OR_CUSTOMER } from '@curbloop/domain/roles';
import { cardInput, cardSetupInput } from '@curbloop/domain/schemas/billing';

import { PUBLIC, refused, route, t } from '#platform';

import {
  loadCustomer,
  lockCustomer,
  refuseIfErased,
} from '../../customers/index.js';
import {
  attachCard,
  confirmCardSetup,
  detachCard,
  startCardSetup,
} from '../payments/card-setups.js';
import { describeWallet } from '../reports/wallet.js';
import { limitCardTries } from './limits.js';

export const cardRoutes = [
  route('POST /companies/:companyId/customers/:id/card-setups', {
    summary: "Open the processor's card page",
    roles: OFFICE_OR_CUSTOMER,
    body: cardSetupInput,
    status: 201,
    transaction: false,

    async handle(ctx, { params, body }) {
      const customer = await loadCustomer(ctx, params.id);

      refuseIfErased(customer);

      await limitCardTries(ctx);

      return startCardSetup(ctx, { customer, ...body });
    },
  }),

  route('PUT /companies/:companyId/customers/:id/card', {
    summary: 'Put the card from a finished card page on file',
    roles: OFFICE_OR_CUSTOMER,
    body: cardInput,
    transaction: false,

    async handle(ctx, { params, body }) {
      const customer = await loadCustomer(ctx, params.id);
      const setup = await confirmCardSetup(ctx, body.cardSetupId);

      if (!setup) throw refused('card_not_saved', t('No card was saved'));

      await ctx.transaction(() => attachCard(ctx, customer, setup));

      return describeWallet(ctx, customer.id);
    },
  }),

  route('DELETE /companies/:companyId/customers/:id/card', {
    summary: 'Remove the card on file',
    roles: OFFICE_OR_CUSTOMER,

    async handle(ctx, { params }) {
      const { id } = await lockCustomer(ctx, params.id);

      await detachCard(ctx, id);

      return describeWallet(ctx, id);
    },
  }),

  route(`GET ${PHONE_RETURN_PATH}`, {
    summary: 'Lead from the card page back into the phone app',
    roles: PUBLIC,
    status: 303,

    handle: () => ({}),

    deliver(_ctx, _answer, { res }) {
      res.location(PHONE_RETURN_LINK);
    },
  }),
];
