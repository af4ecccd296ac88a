import { lineOf } from '@curbloop/domain/billing/bills';
import { OFFICE, OFFICE_OR_CUSTOMER, OWNER } from '@curbloop/domain/roles';
import {
  invoiceQuery,
  invoiceTotalsQuery,
  oneOffChargeInput,
  reasonInput,
} from '@curbloop/domain/schemas/billing';

import { conflict, forbidden, route, t } from '#platform';

import { lockCustomer, refuseIfErased } from '../../customers/index.js';
import { lockInvoice } from '../customers.js';
import { issueInvoices, openDrafts } from '../invoicing/issue.js';
import { voidInvoice } from '../invoicing/void.js';
import { describeInvoice } from '../reports/invoice-detail.js';
import { listInvoices } from '../reports/invoice-list.js';
import { summarizeBilling, totalInvoices } from '../reports/invoice-totals.js';

export const invoiceRoutes = [
  route('GET /companies/:companyId/invoices', {
    summary: 'List invoices, newest first',
    roles: OFFICE_OR_CUSTOMER,
    query: invoiceQuery,

    handle: (ctx, { query }) => listInvoices(ctx, query),
  }),

  route('GET /companies/:companyId/invoices/totals', {
    summary: 'Add up the invoices that match some filters',
    roles: OFFICE,
    query: invoiceTotalsQuery,

    handle: (ctx, { query }) => totalInvoices(ctx, query),
  }),

  route('GET /companies/:companyId/invoices/summary', {
    summary: "Read this month's revenue, and what is unpaid, failed or draft",
    roles: OFFICE,

    handle: summarizeBilling,
  }),

  route('GET /companies/:companyId/invoices/:id', {
    summary: 'Read an invoice, with its history',
    roles: OFFICE_OR_CUSTOMER,

    handle: (ctx, { params }) => describeInvoice(ctx, params.id),
  }),

  route('POST /companies/:companyId/invoices', {
    summary: 'Make a one-off charge',
    roles: OWNER,
    body: oneOffChargeInput,
    status: 201,

    async handle(ctx, { body: { customerId, description, cents, taxable } }) {
      const lines = [lineOf('custom', description, cents)];

      refuseIfErased(await lockCustomer(ctx, customerId));

      const [{ id }] = await issueInvoices(ctx, [
        { customerId, kind: 'one_off', lines, taxable },
      ]);

      return describeInvoice(ctx, id);
    },
  }),

  route('POST /companies/:companyId/invoices/:id/issue', {
    summary: 'Number a draft, and collect it',
    roles: OFFICE,

    async handle(ctx, { params }) {
      const { customer, invoice } = await lockInvoice(ctx, params.id);

      if (invoice.status !== 'draft') {
        throw conflict('not_draft', t('This invoice is no longer a draft'));
      }

      await invoice.update({ dueDate: ctx.today() });
      await openDrafts(ctx, new Map([[customer.id, customer]]), [invoice]);

      return describeInvoice(ctx, params.id);
    },
  }),

  route('POST /companies/:companyId/invoices/:id/void', {
    summary: 'Void an unpaid invoice. Staff may only discard a draft',
    roles: OFFICE,
    body: reasonInput,

    async handle(ctx, { params, body }) {
      const locked = await lockInvoice(ctx, params.id);
      const { status, kind } = locked.invoice;
      const isHeldVisit = status === 'draft' && kind === 'visit';

      if (ctx.actor.role !== 'owner' && !isHeldVisit) {
        throw forbidden(t('Only the owner can void an invoice'));
      }

      await voidInvoice(ctx, locked, body.reason);

      return describeInvoice(ctx, params.id);
    },
  }),
];
