/**
 * The one way that money is moved at the processor: commit an attempt with its
 * key, call outside any transaction, and settle with a conditional update.
 */
import { randomBytes } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import pMap from 'p-map';
import pTimeout from 'p-timeout';
import { Op } from 'sequelize';
import { v7 as newId } from 'uuid';

import { actorName, announce, lockCustomers } from '../customers.js';
import { PaymentAttempt } from '../models.js';

const ANSWER_SECONDS = 15;
const CALLS_AT_ONCE = 8;

/** A job that outlives this is run again, which the protocol makes harmless. */
export const PROCESSOR_JOB = {
  concurrency: 4,
  expireInSeconds: 10,
  retryDelay: 1,
};

const isDecided = ({ status }) => ['succeeded', 'declined'].includes(status);

const nextCheck = (ctx) => addMinutes(ctx.now(), 1);

/** Calls a method of the Billing adapter. Its last argument gains the company. */
export function callProcessor(ctx, method, ...values) {
  const options = { ...values.pop(), companyId: ctx.company.id };
  const call = async () => ctx.billing[method](...values, options);

  return pTimeout(call(), { milliseconds: ANSWER_SECONDS * 1000 });
}

/** An error or a silence says nothing of whether the money moved. */
const ask = (ctx, ...call) =>
  callProcessor(ctx, ...call).catch((error) => {
    ctx.log.warn({ error }, 'The payment service did not answer');

    return { status: 'unknown' };
  });

function send(ctx, { kind, invoiceId, key, cents, customerRef, paymentRef }) {
  return kind === 'charge'
    ? ask(ctx, 'charge', invoiceId, { key, cents, customerRef })
    : ask(ctx, 'refund', invoiceId, cents, { key, paymentRef });
}

const lookUp = (ctx, { key }) => ask(ctx, 'lookup', key, {});

/** Finds what became of an attempt, and sends it again if it never arrived. */
async function inquire(ctx, attempt) {
  const found = await lookUp(ctx, attempt);

  if (found.status !== 'not_found') return found;

  const [stillPending] = await PaymentAttempt.of(ctx).update(
    { resent: true },
    { where: { id: attempt.id, status: 'pending' } },
  );

  if (!stillPending) return found;

  const answer = await send(ctx, attempt);

  return answer.status === 'unknown' ? lookUp(ctx, attempt) : answer;
}

/**
 * The result to settle on, or null. "Unavailable" speaks for one call alone, so
 * it ends only a charge that was sent once. A refund waits the outage out.
 */
async function learnResult(ctx, { attempt, isUnsent }) {
  if (isUnsent) {
    const answer = await send(ctx, attempt);

    if (isDecided(answer)) return answer;

    if (answer.status === 'unavailable') {
      return attempt.kind === 'charge' ? answer : null;
    }
  }

  const answer = await inquire(ctx, attempt);

  return isDecided(answer) ? answer : null;
}

export const draftAttempt = (ctx, invoice, details) => ({
  id: newId(),
  customerId: invoice.customerId,
  invoiceId: invoice.id,
  key: randomBytes(10).toString('hex'),
  checkAt: nextCheck(ctx),
  actorName: actorName(ctx),
  ...details,
});

export const createAttempt = (ctx, invoice, details) =>
  PaymentAttempt.of(ctx).create(draftAttempt(ctx, invoice, details));

/** Ends the attempts that are still pending, and gives their outcomes. */
async function claimOutcomes(ctx, outcomes) {
  const results = outcomes.map(({ attempt, result: { status, reason } }) => ({
    id: attempt.id,
    status,
    reason,
  }));

  const claimed = await ctx.sql(
    `UPDATE payment_attempts AS attempts
     SET status = results.status, reason = results.reason, check_at = NULL
     FROM json_to_recordset($results)
       AS results (id uuid, status text, reason text)
     WHERE company_id = $companyId AND attempts.id = results.id
       AND attempts.status = 'pending'
       AND NOT (resent AND results.status = 'unavailable')
     RETURNING attempts.id`,
    { results: JSON.stringify(results) },
  );

  return outcomes.filter(({ attempt }) =>
    claimed.some(({ id }) => id === attempt.id),
  );
}

/**
 * Takes committed `[{attempt, isUnsent}]` as far as the processor allows.
 * However many callers race, `onSettled` gets each `{customer, attempt,
 * result}` once, with the customer locked.
 */
export async function carryOut(ctx, tasks, onSettled) {
  if (tasks.length === 0) return;

  const customerIds = tasks.map(({ attempt }) => attempt.customerId);
  const outcomes = await pMap(
    tasks,
    async (task) => ({ ...task, result: await learnResult(ctx, task) }),
    { concurrency: CALLS_AT_ONCE },
  );
  const known = outcomes.filter(({ result }) => result);

  await ctx.transaction(async () => {
    await announce(ctx, customerIds);

    if (known.length === 0) return;

    const customers = await lockCustomers(ctx, customerIds);
    const settled = await claimOutcomes(ctx, known);

    await onSettled(
      ctx,
      settled.map(({ attempt, result }) => ({
        customer: customers.get(attempt.customerId),
        attempt,
        result,
      })),
    );
  });
}

/** Sweep: goes after attempts that a crash or a lost answer left undecided. */
export async function chaseAttempts(ctx) {
  if (!ctx.billing) return;

  const attempts = await PaymentAttempt.of(ctx).update(
    { checkAt: nextCheck(ctx) },
    { where: { status: 'pending', checkAt: { [Op.lte]: ctx.now() } } },
  );

  for (const kind of ['charge', 'refund']) {
    const jobs = attempts
      .filter((attempt) => attempt.kind === kind)
      .map(({ invoiceId }) => ({ invoiceIds: [invoiceId] }));

    await ctx.enqueue(kind, jobs, { priority: 1 });
  }
}
