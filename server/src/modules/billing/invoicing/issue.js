import { addUp, taxPercentFor } from '@curbloop/domain/billing/bills';
import { dueOn } from '@curbloop/domain/billing/ledger';

import { actorName, announce, lockCustomers } from '../customers.js';
import { potsOf } from '../ledger/balances.js';
import { Invoice } from '../models.js';
import { INVOICE, notifyOfInvoices } from '../notices.js';
import { cardsOf } from '../payments/cards.js';
import { queueCharges } from '../payments/charge-queue.js';
import { payFromBalances } from '../payments/settle.js';
import { salesTax } from '../tax.js';

/**
 * Saves bills as drafts, taxed at today's rates. A bill is `{customerId, kind,
 * lines}` and any other fields of an invoice. One that comes to nothing, or
 * whose `sourceKey` is already billed, is left out.
 */
export async function draftInvoices(ctx, customers, bills) {
  const tax = await salesTax.read(ctx);

  const drafts = bills.map(({ taxable = true, ...bill }) => {
    const customer = customers.get(bill.customerId);
    const zoneId = bill.zoneId ?? customer.zoneId;
    const taxExempt = customer.taxExempt || !taxable;
    const taxPercent = taxPercentFor(tax, { zoneId, taxExempt });
    const { taxCents, totalCents } = addUp(bill.lines, taxPercent);

    return {
      dueDate: ctx.today(),
      ...bill,
      zoneId,
      taxPercent,
      taxCents,
      amountCents: totalCents,
      issuedAt: ctx.now(),
    };
  });

  return Invoice.of(ctx).createManyOnce(
    drafts.filter(({ amountCents }) => amountCents > 0),
  );
}

async function giveNumbers(ctx, ids) {
  await ctx.sql(
    `WITH counter AS (
       INSERT INTO invoice_counters AS old VALUES ($companyId, $count)
       ON CONFLICT (company_id) DO UPDATE
       SET last_number = old.last_number + $count
       RETURNING last_number
     )
     UPDATE invoices
     SET number = last_number - $count + place, status = 'open',
         issued_at = $now, issued_by = $issuedBy
     FROM counter, unnest($ids::uuid[]) WITH ORDINALITY AS drafts (id, place)
     WHERE company_id = $companyId AND invoices.id = drafts.id`,
    {
      ids,
      count: ids.length,
      now: ctx.now(),
      issuedBy: actorName(ctx) ?? null,
    },
  );

  return Invoice.of(ctx).findAll({ where: { id: ids }, order: ['number'] });
}

/**
 * Numbers drafts, whose customers are locked, and collects them: from gift
 * money and credit, then from the card, or else by sending the invoice.
 */
export async function openDrafts(ctx, customers, drafts) {
  if (drafts.length === 0) return [];

  const customerIds = [...new Set(drafts.map((draft) => draft.customerId))];
  const pots = await potsOf(ctx, customerIds);
  const cards = await cardsOf(ctx, customerIds);

  const invoices = await giveNumbers(
    ctx,
    drafts.map(({ id }) => id),
  );

  const toCharge = [];
  const toSend = [];

  for (const invoice of invoices) {
    const customer = customers.get(invoice.customerId);

    if (pots.get(customer.id).length > 0) {
      await payFromBalances(ctx, { customer, invoice });
    }

    const cents = dueOn(invoice);

    if (cents === 0) continue;

    if (cards.has(customer.id)) toCharge.push(invoice.id);
    else toSend.push({ customer, invoice, cents });
  }

  if (toCharge.length > 0) await queueCharges(ctx, { id: toCharge });

  await notifyOfInvoices(ctx, INVOICE, toSend);
  await announce(ctx, customerIds);

  return invoices;
}

export async function issueInvoices(ctx, bills) {
  const customers = await lockCustomers(
    ctx,
    bills.map(({ customerId }) => customerId),
  );

  return openDrafts(ctx, customers, await draftInvoices(ctx, customers, bills));
}
