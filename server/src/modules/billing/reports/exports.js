/** The books as spreadsheets. A report gives `[heading, cell]` columns and rows. */

import { dueOn } from '@curbloop/domain/billing/ledger';
import {
  describeLine,
  INVOICE_STATUSES,
  METHODS,
} from '@curbloop/domain/billing/words';
import { toDollars } from '@curbloop/domain/money';

import { currentLanguage, download, streamCsv, translatorFor } from '#platform';

import {
  agingRows,
  balanceRows,
  boundsOf,
  entryRows,
  invoiceRows,
  taxRows,
} from './export-rows.js';

const numberOf = (row) => row.number?.toString();

const entryColumns = (t) => [
  [t('Date'), (row) => row.date],
  [t('Invoice'), numberOf],
  [t('Customer'), (row) => row.name],
  [t('Method'), (row) => t(METHODS[row.method])],
  [t('Amount'), (row) => row.cents],
  [t('Sales tax'), (row) => row.taxCents],
  [t('Revenue'), (row) => row.revenueCents],
  [t('Reference'), (row) => row.reference],
  [t('Note'), (row) => row.note],
  [t('Recorded by'), (row) => row.actorName],
];

const REPORTS = {
  invoices: (ctx, range, t) => ({
    rows: invoiceRows(ctx, range),
    columns: [
      [t('Invoice'), numberOf],
      [t('Date'), (row) => row.date],
      [t('Customer'), (row) => row.name],
      [t('Zone'), (row) => row.zoneName],
      [t('Description'), (row) => describeLine(row.lines[0], t)],
      [t('Status'), (row) => t(INVOICE_STATUSES[row.status])],
      [t('Subtotal'), (row) => row.amountCents - row.taxCents],
      [t('Sales tax'), (row) => row.taxCents],
      [t('Total'), (row) => row.amountCents],
      [t('Paid', { context: 'amount' }), (row) => row.paidCents],
      [t('Refunded'), (row) => row.refundedCents],
      [t('Amount due'), dueOn],
      [t('Date paid'), (row) => row.paidDate],
    ],
  }),

  payments: (ctx, range, t) => ({
    rows: entryRows(ctx, range, ['payment', 'deposit', 'reversal']),
    columns: entryColumns(t),
  }),

  refunds: (ctx, range, t) => ({
    rows: entryRows(ctx, range, ['refund']),
    columns: entryColumns(t),
  }),

  tax: async (ctx, range, t) => ({
    rows: await taxRows(ctx, range),
    columns: [
      [t('Month'), (row) => row.month],
      [t('Zone'), (row) => row.zoneName],
      [t('Rate'), (row) => `${row.taxPercent}%`],
      [t('Sales invoiced'), (row) => row.salesCents],
      [t('Tax invoiced'), (row) => row.invoicedCents],
      [t('Tax collected'), (row) => row.collectedCents],
      [t('Tax refunded'), (row) => row.refundedCents],
      [t('Tax kept'), (row) => row.collectedCents + row.refundedCents],
      [t('Revenue'), (row) => row.revenueCents],
    ],
  }),

  aging: async (ctx, _range, t) => ({
    rows: await agingRows(ctx),
    columns: [
      [t('Customer'), (row) => row.name],
      [t('Email'), (row) => row.email],
      [t('Up to 30 days'), (row) => row.upTo30],
      [t('31 to 60 days'), (row) => row.upTo60 - row.upTo30],
      [t('61 to 90 days'), (row) => row.upTo90 - row.upTo60],
      [t('Over 90 days'), (row) => row.cents - row.upTo90],
      [t('Amount due'), (row) => row.cents],
    ],
  }),
};

export const REPORT_NAMES = Object.keys(REPORTS);

/** Every cell that is a number is cents, and is written as dollars. */
const IN_DOLLARS = { cast: { number: toDollars } };

/** `rows` is an array or, for a long report, a generator of batches. */
function toSpreadsheet(name, { rows, columns }) {
  const batches = Array.isArray(rows) ? [rows] : rows;

  return download(`${name}.csv`, streamCsv(columns, batches, IN_DOLLARS));
}

/** Every row asks for the same few phrases, and translating is its main cost. */
function rememberingTranslator() {
  const t = translatorFor(currentLanguage());
  const known = {};

  return (...phrase) => (known[JSON.stringify(phrase)] ??= t(...phrase));
}

export async function exportReport(ctx, name, range) {
  const t = rememberingTranslator();

  return toSpreadsheet(name, await REPORTS[name](ctx, range, t));
}

/**
 * What customers had left to spend at the end of the last day, followed by the
 * rows that `heldElsewhere(ctx, before)` gives for money outside the ledger.
 */
export async function exportBalances(ctx, range, heldElsewhere) {
  const t = translatorFor(currentLanguage());
  const { before } = boundsOf(ctx, range);

  return toSpreadsheet('balances', {
    rows: [
      ...(await balanceRows(ctx, before)),
      ...(await heldElsewhere(ctx, before)),
    ],
    columns: [
      [t('Customer'), (row) => row.name],
      [t('Email'), (row) => row.email],
      [t('Gift money'), (row) => row.giftCents],
      [t('Credit'), (row) => row.creditCents],
    ],
  });
}
