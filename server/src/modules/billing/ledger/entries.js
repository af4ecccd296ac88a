import { applyMovements } from '@curbloop/domain/billing/ledger';

import { actorName } from '../customers.js';
import { LedgerEntry } from '../models.js';

async function reportGiftMoney(ctx, customerId, entries) {
  const ids = entries.map(({ giftCardId }) => giftCardId).filter(Boolean);

  if (ids.length === 0) return;

  const balances = await ctx.sql(
    `SELECT gift_card_id AS "giftCardId", sum(cents) AS "balanceCents"
     FROM balance_changes
     WHERE company_id = $companyId AND customer_id = $customerId
       AND gift_card_id = ANY($ids)
     GROUP BY gift_card_id`,
    { customerId, ids },
  );

  for (const balance of balances) await ctx.emit('gift_money.changed', balance);
}

export const toEntry = (ctx, movement) => ({
  taxCents: 0,
  date: ctx.today(),
  actorName: actorName(ctx),
  ...movement,
});

/** Adds one customer's movements to the ledger. A `key` makes one happen once. */
export async function append(ctx, customerId, movements) {
  const entries = await LedgerEntry.of(ctx).createManyOnce(
    movements.map((movement) => toEntry(ctx, { ...movement, customerId })),
  );

  await reportGiftMoney(ctx, customerId, entries);

  return entries;
}

/** Appends movements on an invoice and sets its sums. The caller saves it. */
export function post(ctx, invoice, movements) {
  const { sums, entries } = applyMovements(invoice, movements);
  const { id: invoiceId, customerId, zoneId } = invoice;

  invoice.set(sums);

  return append(
    ctx,
    customerId,
    entries.map((entry) => ({ ...entry, invoiceId, zoneId })),
  );
}

/** The movement that takes part of a payment back to where it came from. */
export const returnOf = (kind, { payment, cents }) => ({
  kind,
  source: 'invoice',
  target: payment.source,
  cents,
  paymentId: payment.id,
  giftCardId: payment.giftCardId,
});

export const entriesOf = (ctx, invoice) =>
  LedgerEntry.of(ctx).findAll({
    where: { invoiceId: invoice.id },
    order: ['createdAt', 'id'],
  });
