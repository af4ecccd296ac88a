import { OFFICE, OFFICE_OR_CUSTOMER, OWNER } from '@curbloop/domain/roles';
import {
  paymentInput,
  reasonInput,
  refundInput,
} from '@curbloop/domain/schemas/billing';

import { digest, route } from '#platform';

import { announce, lockInvoice } from '../customers.js';
import { recordPayment, reversePayment } from '../payments/by-hand.js';
import { queueCharges } from '../payments/charge-queue.js';
import { chargeNow } from '../payments/charges.js';
import { refundNow } from '../payments/refunds.js';
import { describeInvoice } from '../reports/invoice-detail.js';
import { limitCardTries } from './limits.js';

export const paymentRoutes = [
  route('POST /companies/:companyId/invoices/:id/retry', {
    summary: 'Charge the card on file now',
    roles: OFFICE_OR_CUSTOMER,
    transaction: false,

    async handle(ctx, { params }) {
      await limitCardTries(ctx);
      await chargeNow(ctx, params.id);

      return describeInvoice(ctx, params.id);
    },
  }),

  route('POST /companies/:companyId/invoices/retry-failed', {
    summary: 'Queue a retry of every failed invoice',
    roles: OFFICE,

    async handle(ctx) {
      const where = { status: 'failed', pendingAttemptId: null };

      await announce(ctx, []);

      return { count: await queueCharges(ctx, where) };
    },
  }),

  route('POST /companies/:companyId/invoices/:id/payments', {
    summary: 'Record cash or a check. An overpayment becomes credit',
    roles: OFFICE,
    body: paymentInput,

    async handle(ctx, { params, body }) {
      await recordPayment(ctx, await lockInvoice(ctx, params.id), body);

      return describeInvoice(ctx, params.id);
    },
  }),

  route('POST /companies/:companyId/invoices/:id/payments/:paymentId/reverse', {
    summary: 'Take back a bounced check, or a payment recorded by mistake',
    roles: OWNER,
    body: reasonInput,

    async handle(ctx, { params: { id, paymentId }, body }) {
      await reversePayment(ctx, await lockInvoice(ctx, id), paymentId, body);

      return describeInvoice(ctx, id);
    },
  }),

  route('POST /companies/:companyId/invoices/:id/refund', {
    summary: 'Refund all or part of a paid invoice, to where it came from',
    roles: OWNER,
    body: refundInput,
    transaction: false,

    async handle(ctx, { params: { id }, body, req }) {
      const key = req.get('Idempotency-Key');
      const requestKey = key && digest(`refund ${id} ${key}`);

      await refundNow(ctx, id, { ...body, requestKey });

      return describeInvoice(ctx, id);
    },
  }),
];
