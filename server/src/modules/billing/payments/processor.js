/**
 * The one way that money is moved at the processor: commit an attempt, look its
 * key up, send it if it is not there, and settle with a conditional update. No
 * call is made inside a transaction.
 */
import pMap from 'p-map';
import pTimeout from 'p-timeout';

import { conflict, t } from '#platform';

import { announce, lockCustomers } from '../customers.js';

const ANSWER_SECONDS = 15;
const CALLS_AT_ONCE = 8;
const SENDS_IN_A_ROW = 2;

/** A job that outlives this is run again, which the protocol makes harmless. */
export const PROCESSOR_JOB = {
  concurrency: 4,
  expireInSeconds: 10,
  retryDelay: 1,
};

const isDecided = ({ status }) => ['succeeded', 'declined'].includes(status);

export function requireProcessor(ctx) {
  if (!ctx.billing) {
    throw conflict('not_connected', t("Card payments aren't connected"));
  }
}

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

/** Says whether the attempt is still pending, and so may be sent. */
async function countSend(ctx, { id }) {
  const counted = await ctx.sql(
    `UPDATE payment_attempts SET sends = sends + 1
     WHERE company_id = $companyId AND id = $id AND status = 'pending'
     RETURNING id`,
    { id },
  );

  return counted.length > 0;
}

/** Gives the processor's last word, and how often this caller sent the key. */
async function pursue(ctx, attempt) {
  let result = await lookUp(ctx, attempt);
  let sends = 0;

  while (result.status === 'not_found' && sends < SENDS_IN_A_ROW) {
    if (!(await countSend(ctx, attempt))) break;

    sends += 1;
    result = await send(ctx, attempt);

    if (result.status === 'unknown') result = await lookUp(ctx, attempt);
  }

  return { result, sends };
}

/**
 * What to settle on, or null. "Unavailable" speaks for one call alone, so it
 * ends only a charge that no other call has sent. A refund waits an outage out.
 */
async function learnOutcome(ctx, attempt) {
  const { result, sends } = await pursue(ctx, attempt);

  if (isDecided(result)) return { attempt, result, sends };

  const movedNothing =
    sends === 0 || (sends === 1 && result.status === 'unavailable');

  return movedNothing && attempt.kind === 'charge'
    ? { attempt, result: { status: 'unavailable' }, sends }
    : null;
}

/** Ends the attempts that are still pending, and gives their outcomes. */
async function claimOutcomes(ctx, outcomes) {
  const results = outcomes.map(({ attempt, result, sends }) => ({
    id: attempt.id,
    status: result.status,
    reason: result.reason,
    cents: result.cents ?? attempt.cents,
    sends,
  }));

  const claimed = await ctx.sql(
    `UPDATE payment_attempts AS attempts
     SET status = results.status, reason = results.reason,
       cents = results.cents, check_at = NULL
     FROM json_to_recordset($results)
       AS results (id uuid, status text, reason text, cents int, sends int)
     WHERE company_id = $companyId AND attempts.id = results.id
       AND attempts.status = 'pending'
       AND (results.status <> 'unavailable' OR attempts.sends = results.sends)
     RETURNING attempts.id, attempts.cents,
       attempts.sends = 0 AND results.status <> 'unavailable' AS "wasNeverSent"`,
    { results: JSON.stringify(results) },
  );

  return claimed.map(({ id, cents, wasNeverSent }) => {
    const { attempt, result } = outcomes.find((each) => each.attempt.id === id);
    const isRecovered =
      wasNeverSent ||
      (result.status === 'succeeded' && cents !== attempt.cents);

    return { attempt, result: { ...result, cents }, isRecovered };
  });
}

/**
 * Takes committed attempts as far as the processor allows. However many callers
 * race, `onSettled` gets each `{customer, attempt, result, isRecovered}` once,
 * with the customer locked. A recovered result is from before a restore: this
 * database never sent its key, or asked for other `cents` under it.
 */
export async function carryOut(ctx, attempts, onSettled) {
  if (attempts.length === 0) return;

  const customerIds = attempts.map(({ customerId }) => customerId);
  const outcomes = await pMap(attempts, (each) => learnOutcome(ctx, each), {
    concurrency: CALLS_AT_ONCE,
  });
  const known = outcomes.filter(Boolean);

  await ctx.transaction(async () => {
    await announce(ctx, customerIds);

    if (known.length === 0) return;

    const customers = await lockCustomers(ctx, customerIds);
    const settled = await claimOutcomes(ctx, known);

    await onSettled(
      ctx,
      settled.map((outcome) => ({
        ...outcome,
        customer: customers.get(outcome.attempt.customerId),
      })),
    );
  });
}
