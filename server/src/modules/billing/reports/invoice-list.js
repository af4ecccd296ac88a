import { decodeCursor, toPage } from '#platform';

import { fewOrMany } from '../../audiences/index.js';
import { Customer } from '../../customers/index.js';
import { Invoice } from '../models.js';
import { presentInvoice } from '../presenters.js';
import { invoiceFilterSql } from './invoice-filter.js';

const SORT_KEYS = ['issuedAt', 'id'];

const NEWEST_FIRST = 'ORDER BY "issuedAt" DESC, id DESC';

const newest = (where, count = '$limit') => `
  SELECT id, issued_at AS "issuedAt", customer_id AS "customerId" FROM invoices
  WHERE ${where} ${NEWEST_FIRST} LIMIT ${count}`;

/** A page can only hold the customers whose own newest invoices come first. */
const newestOfFound = (where) => `
  SELECT theirs.* FROM (
    SELECT latest.* FROM found AS customer (found_id),
      LATERAL (${newest(`${where} AND customer_id = found_id`, 1)}) AS latest
    ${NEWEST_FIRST} LIMIT $limit
  ) AS leader,
  LATERAL (${newest(`${where} AND customer_id = leader."customerId"`)}) AS theirs
  ${NEWEST_FIRST} LIMIT $limit`;

function pageSql({ where, described }) {
  if (!described) return newest(where);

  const search = fewOrMany({
    matches: described,
    few: newestOfFound(where),
    many: newest(`${where} AND customer_id IN (${described})`),
  });

  return `${search} ${NEWEST_FIRST}`;
}

/** Newest first, each with its customer's name. */
export async function listInvoices(ctx, { cursor, limit, ...filters }) {
  const last = decodeCursor(cursor, SORT_KEYS.length);
  const filter = invoiceFilterSql(ctx, { ...filters, last });

  const found = await ctx.sql(pageSql(filter), {
    ...filter.values,
    limit: limit + 1,
  });

  const { items, nextCursor } = toPage(found, limit, SORT_KEYS);

  const invoices = await Invoice.of(ctx).byIds(
    items.map(({ id }) => id),
    { raw: true },
  );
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
