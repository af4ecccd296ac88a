import { sumCents } from '@curbloop/domain/billing/bills';
import { applyMovements, spendBalances } from '@curbloop/domain/billing/ledger';

import { LedgerEntry } from '../../server/src/modules/billing/models.js';
import { dayOf } from './times.js';

/** No deposit in the demo outlasts this many invoices. */
const INVOICES_A_DEPOSIT = 8;

const NEXT_INVOICES = `
  SELECT DISTINCT next.*
  FROM json_to_recordset($deposits)
    AS deposit ("customerId" uuid, "createdAt" timestamptz),
  LATERAL (
    SELECT id, customer_id AS "customerId", issued_at AS "issuedAt",
      amount_cents AS "amountCents", tax_cents AS "taxCents"
    FROM invoices
    WHERE company_id = $companyId AND customer_id = deposit."customerId"
      AND issued_at > deposit."createdAt" AND status = 'paid'
      AND refunded_cents + gift_cents + credit_cents = 0
    ORDER BY issued_at LIMIT ${INVOICES_A_DEPOSIT}
  ) AS next
  ORDER BY "issuedAt"`;

const RESTATE_INVOICES = `
  WITH restated AS (
    SELECT * FROM json_to_recordset($restated) AS restated
      (id uuid, "giftCents" int, "creditCents" int, rest int, reference text)
  ), uncharged AS (
    DELETE FROM dev.store USING restated
    WHERE collection = 'movements' AND key = reference AND rest = 0
  ), lessened AS (
    UPDATE dev.store SET value = value || jsonb_build_object('cents', rest)
    FROM restated WHERE collection = 'movements' AND key = reference AND rest > 0
  )
  UPDATE invoices
  SET gift_cents = "giftCents", credit_cents = "creditCents",
    payment_ref = CASE WHEN rest > 0 THEN payment_ref END,
    attempts = attempts * sign(rest)
  FROM restated WHERE company_id = $companyId AND invoices.id = restated.id`;

const UNPAID = { giftCents: 0, creditCents: 0, paidCents: 0, refundedCents: 0 };

/** Splits an invoice's one payment between the pots and its own source. */
function restate(invoice, { id: replacedId, ...payment }, pots) {
  const atHand = pots.filter(({ since }) => since < invoice.issuedAt);
  const parts = spendBalances(atHand, invoice.amountCents);
  const rest = invoice.amountCents - sumCents(parts);

  for (const { name, cents } of parts) {
    pots.find((pot) => pot.name === name).cents -= cents;
  }

  const { sums, entries } = applyMovements({ ...invoice, ...UNPAID }, [
    ...parts.map((part) => ({ ...payment, ...part, reference: null })),
    ...(rest > 0 ? [{ ...payment, cents: rest }] : []),
  ]);

  return {
    replacedId,
    entries,
    record: { ...sums, id: invoice.id, rest, reference: payment.reference },
  };
}

/**
 * Writes backdated deposits of gift money or credit, and has them pay the
 * invoices that followed, which history had paid by card or check.
 */
export async function writePastDeposits(ctx, deposits) {
  const ledger = LedgerEntry.of(ctx);
  const pots = new Map(deposits.map(({ customerId }) => [customerId, []]));

  for (const {
    customerId,
    key,
    target,
    cents,
    giftCardId,
    createdAt,
  } of deposits) {
    pots
      .get(customerId)
      .push({ name: key, source: target, cents, giftCardId, since: createdAt });
  }

  const invoices = await ctx.sql(NEXT_INVOICES, {
    deposits: JSON.stringify(deposits),
  });
  const payments = await ledger.findAll({
    where: { invoiceId: invoices.map(({ id }) => id) },
    raw: true,
  });

  const paymentOf = new Map(payments.map((entry) => [entry.invoiceId, entry]));
  const restated = invoices.map((invoice) =>
    restate(invoice, paymentOf.get(invoice.id), pots.get(invoice.customerId)),
  );

  await ledger.destroy({
    where: { id: restated.map(({ replacedId }) => replacedId) },
  });
  await ledger.createMany([
    ...deposits.map((deposit) => ({
      ...deposit,
      kind: 'deposit',
      taxCents: 0,
      date: dayOf(deposit.createdAt),
    })),
    ...restated.flatMap(({ entries }) => entries),
  ]);
  await ctx.sql(RESTATE_INVOICES, {
    restated: JSON.stringify(restated.map(({ record }) => record)),
  });
}
