import { UNPAID } from '@curbloop/domain/billing/ledger';
import { addDays, instantAt } from '@curbloop/domain/dates';
import { searchWords } from '@curbloop/domain/search';

import { likePattern } from '#platform';

import { customerScope } from '../../customers/index.js';

/** A search that describes more customers than this is still being typed. */
const MOST_SEARCHED = 300;

const DESCRIBED = `
  SELECT id FROM customers
  WHERE company_id = $companyId AND search_text LIKE ($words::text[])[1]
    AND search_text LIKE ALL ($words)`;

/** Each filter's SQL, which names the filter's own value. */
const CONDITIONS = {
  customerId: 'customer_id = $customerId',
  customerIds: 'customer_id = ANY($customerIds)',
  jobId: `job_id = $jobId AND customer_id = (
    SELECT customer_id FROM jobs WHERE company_id = $companyId AND id = $jobId
  )`,
  status: 'status = $status',
  statuses: 'status = ANY($statuses)',
  since: 'issued_at >= $since',
  before: 'issued_at < $before',
  number: 'number = $number',
  lowestNumber: 'number >= $lowestNumber',
  words: `customer_id IN (${DESCRIBED})`,
  last: `(issued_at, id) <
    (($last::text[])[1]::timestamptz, ($last::text[])[2]::uuid)`,
};

/** Digits alone are an invoice's number. Other words describe its customer. */
async function searchFor(ctx, q = '') {
  const number = /^(?:invoice)?\s*#?(\d{1,9})$/i.exec(q)?.[1];
  const words = searchWords(q)
    .sort((a, b) => b.length - a.length)
    .map(likePattern);

  if (number) return { number };
  if (words.length === 0) return {};

  const found = await ctx.sql(`${DESCRIBED} LIMIT ${MOST_SEARCHED + 1}`, {
    words,
  });

  return found.length > MOST_SEARCHED
    ? { words }
    : { customerIds: found.map(({ id }) => id) };
}

export function issuedBetween({ company }, { from, to }) {
  const midnight = (date) => instantAt(date, '00:00', company.timeZone);

  return {
    since: from && midnight(from),
    before: to && midnight(addDays(to, 1)),
  };
}

/** The list's filters as `{where, values}`, with the `names` of those in use. */
export async function invoiceFilterSql(ctx, filters) {
  const { customerId, jobId, status, q, last } = filters;

  const values = {
    ...customerScope(ctx, customerId),
    ...issuedBetween(ctx, filters),
    ...(await searchFor(ctx, q)),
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
    values,
    where: ['company_id = $companyId', ...conditions].join(' AND '),
  };
}
