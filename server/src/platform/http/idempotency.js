import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';

import { refused, unavailable } from '../errors.js';
import { t } from '../language.js';
import { digest } from '../secrets.js';
import { Download } from './route.js';

const WAIT_MS = 100;
const MAX_WAITS = 300;
const RENEW_MS = 4000;

async function fingerprintOf(ctx, { req, file }) {
  const hash = createHash('sha256');

  hash.update(JSON.stringify([req.method, req.originalUrl, req.body ?? {}]));

  if (file) {
    for await (const chunk of createReadStream(file.path)) hash.update(chunk);
  }

  // Keyed, because a body may hold a password.
  return ctx.signer.mac('request', hash.digest());
}

/** Takes the key where it is new, or was left unanswered by a crash. */
async function claim(ctx, entry) {
  const rows = await ctx.database.sql(
    `INSERT INTO answers AS old (key, fingerprint) VALUES ($key, $fingerprint)
     ON CONFLICT (key) DO UPDATE SET claimed_at = now()
     WHERE old.answer IS NULL AND old.fingerprint = $fingerprint
       AND old.claimed_at < now() - interval '20 seconds'
     RETURNING key`,
    entry,
  );

  return rows.length > 0;
}

const free = (ctx, key) =>
  ctx.database.sql('DELETE FROM answers WHERE key = $key', { key });

/** Shows that the work is still going on, however long it takes. */
const renew = (ctx, key) =>
  ctx.database.sidePool
    .query('UPDATE answers SET claimed_at = now() WHERE key = $1', [key])
    .catch((error) => ctx.log.warn({ error }, 'A claim was not renewed'));

async function actAndRemember(ctx, { key }, act, inTransaction) {
  const renewal = inTransaction ? null : setInterval(renew, RENEW_MS, ctx, key);

  try {
    const result = await act();

    // An export changes nothing, so a repeat makes it again.
    if (result instanceof Download) {
      await free(ctx, key);

      return result;
    }

    const answer = await ctx.signer.seal(JSON.parse(JSON.stringify(result)));

    await ctx.database.sql(
      'UPDATE answers SET answer = $answer WHERE key = $key',
      { key, answer },
    );

    return result;
  } catch (error) {
    // In a transaction, the rollback frees the key.
    if (!inTransaction) await free(ctx, key);

    throw error;
  } finally {
    clearInterval(renewal);
  }
}

/** Acts once for each `Idempotency-Key`, and gives repeats the first answer. */
export async function actOnce(ctx, input, act, { inTransaction }) {
  const header = input.req.get('Idempotency-Key');

  if (!header || input.req.method === 'GET') return act();

  const entry = {
    key: digest(`${ctx.actor?.userId ?? 'public'} ${header}`),
    fingerprint: await fingerprintOf(ctx, input),
  };

  for (let waits = 0; waits < MAX_WAITS; waits += 1) {
    if (await claim(ctx, entry)) {
      return actAndRemember(ctx, entry, act, inTransaction);
    }

    const [first] = await ctx.database.sql(
      'SELECT fingerprint, answer FROM answers WHERE key = $key',
      entry,
    );

    if (first && first.fingerprint !== entry.fingerprint) {
      throw refused(
        'key_reused',
        t('This Idempotency-Key was used for a different request'),
      );
    }

    if (first?.answer) return ctx.signer.unseal(first.answer);

    await pause(WAIT_MS);
  }

  throw unavailable();
}

export const forgetOldAnswers = (ctx) =>
  ctx.database.sql(
    `DELETE FROM answers WHERE claimed_at < now() - interval '14 days'`,
  );
