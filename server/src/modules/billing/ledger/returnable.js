import { standingPayments } from '@curbloop/domain/billing/ledger';

import { PaymentAttempt } from '../models.js';
import { entriesOf } from './entries.js';

export const pendingRefunds = (ctx, invoiceId) =>
  PaymentAttempt.of(ctx).findAll({
    where: { invoiceId, kind: 'refund', status: 'pending' },
  });

/** The parts of an invoice's payments that can still be given back. */
export const returnableParts = async (ctx, invoice) =>
  standingPayments(
    await entriesOf(ctx, invoice),
    await pendingRefunds(ctx, invoice.id),
  );
