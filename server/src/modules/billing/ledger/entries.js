import { applyMovements } from '@curbloop/domain/billing/ledger';

import { actorName } from '../customers.js';
import { LedgerEntry } from '../models.js';

async function reportGiftMoney(ctx, entries) {
  const gifts = entries.filter(({ giftCardId }) => giftCardId);

  if (gifts.length === 0) return;

  const balances = await ctx.sql(
    `SELECT gift_card_id AS "giftCardId", sum(cents) AS "balanceCents"
     FROM balance_changes
     WHERE company_id = $companyId AND customer_id = ANY($customerIds)
       AND gift_card_id = ANY($ids)
     GROUP BY gift_card_id`,
    {
      customerIds: gifts.map(({ customerId }) => customerId),
      ids: gifts.map(({ giftCardId }) => giftCardId),
    },
  );

  for (const balance of balances) await ctx.emit('gift_money.changed', balance);
}

export const toEntry = (ctx, movement) => ({
  taxCents: 0,
  date: ctx.today(),
  actorName: actorName(ctx),
  ...movement,
});

/** Adds movements to the ledger. A `key` makes one happen once per customer. */
export async function appendAll(ctx, movements) {
  const entries = await LedgerEntry.of(ctx).createManyOnce(
    movements.map((movement) => toEntry(ctx, movement)),
  );

  await reportGiftMoney(ctx, entries);

  return entries;
}

export const append = (ctx, customerId, movements) =>
  appendAll(
    ctx,
    movements.map((movement) => ({ ...movement, customerId })),
  );

/** Sets an invoice's sums after some movements, and gives them to append. */
export function applyTo(invoice, movements) {
  const { sums, entries } = applyMovements(invoice, movements);
  const { id: invoiceId, customerId, zoneId } = invoice;

  invoice.set(sums);

  return entries.map((entry) => ({ ...entry, invoiceId, customerId, zoneId }));
}

/** Appends movements on an invoice and sets its sums. The caller saves it. */
export const post = (ctx, invoice, movements) =>
  appendAll(ctx, applyTo(invoice, movements));

/** The movement that takes part of a payment back to where it came from. */
export const returnOf = (kind, { payment, cents }) => ({
  kind,
  source: 'invoice',
  target: payment.source,
  cents,
  paymentId: payment.id,
  giftCardId: payment.giftCardId,
});

/** The movement that keeps the part of a payment that an invoice doesn't need. */
export const keptAsCredit = (invoice, { payment, cents }) => ({
  kind: 'deposit',
  source: payment.source,
  target: 'credit',
  cents,
  invoiceId: invoice.id,
  zoneId: invoice.zoneId,
  paymentId: payment.id,
});

export const entriesOf = (ctx, invoice) =>
  LedgerEntry.of(ctx).findAll({
    where: { invoiceId: invoice.id },
    order: ['createdAt', 'id'],
  });
