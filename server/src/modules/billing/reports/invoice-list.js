import { decodeCursor, toPage } from '#platform';

import { Customer } from '../../customers/index.js';
import { Invoice } from '../models.js';
import { presentInvoice } from '../presenters.js';
import { invoiceFilterSql } from './invoice-filter.js';

const SORT_KEYS = ['issuedAt', 'id'];

/** Newest first, each with its customer's name. */
export async function listInvoices(ctx, { cursor, limit, ...filters }) {
  const last = decodeCursor(cursor, SORT_KEYS.length);
  const { where, values } = await invoiceFilterSql(ctx, { ...filters, last });

  // OFFSET 0 finds a few customers' invoices first, where walking back through
  // everyone's could read them all.
  const found = await ctx.sql(
    `SELECT * FROM (
       SELECT id, issued_at AS "issuedAt", customer_id AS "customerId"
       FROM invoices WHERE ${where} ${values.customerIds ? 'OFFSET 0' : ''}
     ) AS found
     ORDER BY "issuedAt" DESC, id DESC LIMIT $limit`,
    { ...values, limit: limit + 1 },
  );

  const { items, nextCursor } = toPage(found, limit, SORT_KEYS);

  const invoices = await Invoice.of(ctx).byIds(items.map(({ id }) => id));
  const customers = await Customer.of(ctx).byIds(
    items.map(({ customerId }) => customerId),
    { attributes: ['id', 'name'] },
  );

  return {
    nextCursor,
    items: items
      .filter(({ id }) => invoices.has(id))
      .map(({ id, customerId }) => ({
        ...presentInvoice(ctx, invoices.get(id)),
        customerName: customers.get(customerId)?.name,
      })),
  };
}
