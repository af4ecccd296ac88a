import { dueOn, reversiblePayments } from '@curbloop/domain/billing/ledger';

import { conflict, notFound, t } from '#platform';

import { announce } from '../customers.js';
import { balancesOf } from '../ledger/balances.js';
import {
  append,
  entriesOf,
  keptAsCredit,
  post,
  returnOf,
} from '../ledger/entries.js';
import { returnableParts } from '../ledger/returnable.js';
import {
  chargePending,
  pay,
  payDebtsFromBalances,
  requireSettleable,
} from './settle.js';

/** Records cash or a check. Any excess is credit, toward whatever else is owed. */
export async function recordPayment(ctx, locked, { method, cents, note }) {
  const { customer, invoice } = locked;

  requireSettleable(invoice);

  const excessCents = Math.max(0, cents - dueOn(invoice));

  const [payment] = await pay(ctx, locked, [
    {
      kind: 'payment',
      source: method,
      target: 'invoice',
      cents: cents - excessCents,
      note,
    },
  ]);

  if (excessCents > 0) {
    await append(ctx, customer.id, [
      keptAsCredit(invoice, { payment, cents: excessCents }),
    ]);
    await payDebtsFromBalances(ctx, customer);
  }

  await announce(ctx, [customer.id]);
}

async function takeBackExcess(ctx, excess) {
  const { customerId, invoiceId, zoneId, cents } = excess;
  const balances = await balancesOf(ctx, [customerId]);

  if (balances.get(customerId).creditBalanceCents < cents) {
    throw conflict(
      'credit_spent',
      t(
        'Part of this payment became credit, which has been spent. Add a one-off charge for it instead.',
      ),
    );
  }

  await append(ctx, customerId, [
    {
      kind: 'reversal',
      source: 'credit',
      target: excess.source,
      cents,
      invoiceId,
      zoneId,
    },
  ]);
}

/** Takes back a check that bounced, or a payment recorded by mistake. */
export async function reversePayment(ctx, locked, paymentId, { reason }) {
  const { customer, invoice } = locked;
  const entries = await entriesOf(ctx, invoice);

  if (!entries.some(({ id }) => id === paymentId)) throw notFound();
  if (invoice.pendingAttemptId) throw chargePending();

  const part = reversiblePayments(
    invoice,
    await returnableParts(ctx, invoice),
  ).find(({ payment }) => payment.id === paymentId);

  if (!part) {
    throw conflict('not_reversible', t("This payment can't be taken back"));
  }

  const excess = entries.find(
    (entry) => entry.kind === 'deposit' && entry.paymentId === paymentId,
  );

  if (excess) await takeBackExcess(ctx, excess);

  await post(ctx, invoice, [{ ...returnOf('reversal', part), note: reason }]);

  if (invoice.status === 'paid')
    invoice.set({ status: 'open', paidDate: null });

  await invoice.save();
  await announce(ctx, [customer.id]);
}
