import { UNPAID } from '@curbloop/domain/billing/ledger';
import { addDays, instantAt } from '@curbloop/domain/dates';
import { searchWords } from '@curbloop/domain/search';

import { customerFilterSql } from '../../audiences/index.js';
import { customerScope } from '../../customers/index.js';

/** Each filter's SQL, which names the filter's own value. */
const CONDITIONS = {
  customerId: 'customer_id = $customerId',
  jobId: `job_id = $jobId AND customer_id = (
    SELECT customer_id FROM jobs WHERE company_id = $companyId AND id = $jobId
  )`,
  status: 'status = $status',
  statuses: 'status = ANY($statuses)',
  since: 'issued_at >= $since',
  before: 'issued_at < $before',
  number: 'number = $number',
  lowestNumber: 'number >= $lowestNumber',
  last: `(issued_at, id) <
    (($last::text[])[1]::timestamptz, ($last::text[])[2]::uuid)`,
};

/** Digits alone are an invoice's number. Other words describe its customer. */
function searchFor(ctx, q = '', { customerId }) {
  const number = /^(?:invoice)?\s*#?(\d{1,9})$/i.exec(q)?.[1];

  if (number || searchWords(q).length === 0) return { number };

  const { where, values } = customerFilterSql(ctx, {
    q,
    customerIds: customerId && [customerId],
  });

  return { described: `SELECT id FROM customers WHERE ${where}`, values };
}

export function issuedBetween({ company }, { from, to }) {
  const midnight = (date) => instantAt(date, '00:00', company.timeZone);

  return {
    since: from && midnight(from),
    before: to && midnight(addDays(to, 1)),
  };
}

/**
 * The list's filters as `{where, values}`, with the `names` of those in use. A
 * search for customers is left to the caller: `described` is SQL for their ids.
 */
export function invoiceFilterSql(ctx, filters) {
  const { customerId, jobId, status, q, last } = filters;
  const scope = customerScope(ctx, customerId);
  const search = searchFor(ctx, q, scope);

  const values = {
    ...scope,
    ...issuedBetween(ctx, filters),
    number: search.number,
    ...(status === 'unpaid' ? { statuses: UNPAID } : { status }),
    jobId,
    // A draft has no number, and is not the customer's to see.
    lowestNumber: ctx.actor?.customerId && 1,
    last,
  };

  const names = Object.keys(values).filter((name) => values[name]);
  const conditions = names.map((name) => CONDITIONS[name]);

  return {
    names,
    described: search.described,
    values: { ...values, ...search.values },
    where: ['company_id = $companyId', ...conditions].join(' AND '),
  };
}
