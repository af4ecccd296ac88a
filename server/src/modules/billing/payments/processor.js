/**
 * The one way that money is moved at the processor: commit an attempt with its
 * key, call outside any transaction, and settle with a conditional update.
 */
import { randomBytes } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import pTimeout from 'p-timeout';
import { Op } from 'sequelize';

import { actorName, announce, lockCustomer } from '../customers.js';
import { PaymentAttempt } from '../models.js';

const ANSWER_SECONDS = 15;

/** A job that outlives this is run again, which the protocol makes harmless. */
export const PROCESSOR_JOB = { concurrency: 6, expireInSeconds: 10 };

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

/** Finds what became of an attempt, and sends it again if it never arrived. */
async function inquire(ctx, attempt) {
  const found = await ask(ctx, 'lookup', attempt.key, {});

  if (found.status !== 'not_found') return found;

  const [stillPending] = await PaymentAttempt.of(ctx).update(
    { resent: true },
    { where: { id: attempt.id, status: 'pending' } },
  );

  return stillPending ? send(ctx, attempt) : found;
}

/**
 * The result to settle on, or null. "Unavailable" speaks for one call alone, so
 * it ends only a charge that was sent once. A refund waits the outage out.
 */
async function learnResult(ctx, attempt, isUnsent) {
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

export const createAttempt = (ctx, invoice, details) =>
  PaymentAttempt.of(ctx).create({
    customerId: invoice.customerId,
    invoiceId: invoice.id,
    key: randomBytes(10).toString('hex'),
    checkAt: nextCheck(ctx),
    actorName: actorName(ctx),
    ...details,
  });

/**
 * Takes a committed attempt as far as the processor allows. However many
 * callers race, `onSettled` runs once, with the customer locked.
 */
export async function carryOut(ctx, attempt, { isUnsent, onSettled }) {
  const result = await learnResult(ctx, attempt, isUnsent);

  await ctx.transaction(async () => {
    await announce(ctx, [attempt.customerId]);

    if (!result) return;

    const { status, reason } = result;
    const customer = await lockCustomer(ctx, attempt.customerId);

    const [settled] = await PaymentAttempt.of(ctx).update(
      { status, reason, checkAt: null },
      {
        where: {
          id: attempt.id,
          status: 'pending',
          ...(status === 'unavailable' && { resent: false }),
        },
      },
    );

    if (settled) await onSettled(ctx, { customer, attempt: settled, result });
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
      .map(({ invoiceId }) => ({ invoiceId }));

    await ctx.enqueue(kind, jobs, { priority: 1 });
  }
}
