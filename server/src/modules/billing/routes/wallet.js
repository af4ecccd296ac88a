import { UNPAID } from '@curbloop/domain/billing/ledger';
import { msg } from '@curbloop/domain/language';
import { OFFICE_OR_CUSTOMER, OWNER } from '@curbloop/domain/roles';
import { creditInput } from '@curbloop/domain/schemas/billing';
import { listQuery } from '@curbloop/domain/schemas/fields';

import { route } from '#platform';

import {
  loadCustomer,
  lockCustomer,
  recordActivity,
  refuseIfErased,
} from '../../customers/index.js';
import { grantCredit } from '../ledger/deposits.js';
import { Invoice } from '../models.js';
import { chargeNow } from '../payments/charges.js';
import { payDebtsFromBalances } from '../payments/settle.js';
import { describeWallet, listBalanceChanges } from '../reports/wallet.js';
import { limitCardTries } from './limits.js';

export const walletRoutes = [
  route('GET /companies/:companyId/customers/:id/wallet', {
    summary: "Read a customer's card, balances and debt",
    roles: OFFICE_OR_CUSTOMER,

    async handle(ctx, { params }) {
      return describeWallet(ctx, (await loadCustomer(ctx, params.id)).id);
    },
  }),

  route('GET /companies/:companyId/customers/:id/wallet/changes', {
    summary: "List the changes to a customer's gift money and credit",
    roles: OFFICE_OR_CUSTOMER,
    query: listQuery(),

    async handle(ctx, { params, query }) {
      const { id } = await loadCustomer(ctx, params.id);

      return listBalanceChanges(ctx, id, query);
    },
  }),

  route('POST /companies/:companyId/customers/:id/wallet/pay', {
    summary: 'Charge each unpaid invoice, stopping at a decline',
    roles: OFFICE_OR_CUSTOMER,
    transaction: false,

    async handle(ctx, { params }) {
      const { id: customerId } = await loadCustomer(ctx, params.id);

      await limitCardTries(ctx);

      const unpaid = await Invoice.of(ctx).findAll({
        where: { customerId, status: UNPAID },
        order: ['number'],
      });

      for (const invoice of unpaid) {
        await chargeNow(ctx, invoice.id);
        await invoice.reload();

        if (invoice.status === 'failed' || invoice.pendingAttemptId) break;
      }

      return describeWallet(ctx, customerId);
    },
  }),

  route('POST /companies/:companyId/customers/:id/credits', {
    summary: 'Grant credit, which goes at once toward anything unpaid',
    roles: OWNER,
    body: creditInput,

    async handle(ctx, { params, body: { cents, reason } }) {
      const customer = await lockCustomer(ctx, params.id);

      refuseIfErased(customer);

      await grantCredit(ctx, customer.id, cents, { reason });
      await payDebtsFromBalances(ctx, customer);
      await recordActivity(ctx, [
        {
          customerId: customer.id,
          text: msg('Gave {{cents}} of credit: {{reason}}'),
          values: { cents, reason },
        },
      ]);

      return describeWallet(ctx, customer.id);
    },
  }),
];
