import { setTimeout as pause } from 'node:timers/promises';

import { ConnectionError } from 'sequelize';

const RETRY_MS = 250;
const PATIENCE_MS = 100_000;

// PostgreSQL's classes for lost connections, lack of resources and shutdowns,
// a standby's refusal to write, and then the network's own errors.
const CODES =
  /^(08|53|57P|25006|ECONN|EHOST|ENET|ENOTFOUND|EAI_AGAIN|ENOENT|EPIPE|ETIMEDOUT)/;

// pg gives these no code.
const MESSAGES =
  /^Connection terminated|not queryable$|^timeout (expired|exceeded)/;

export const codeOf = (error) => String(error.parent?.code ?? error.code);

export const isOutage = (error) =>
  error instanceof ConnectionError ||
  CODES.test(codeOf(error)) ||
  MESSAGES.test(error.message);

/**
 * Waits out a short outage to record what has already happened elsewhere, such
 * as a sent email, which would otherwise be done again.
 */
export async function throughOutage(record) {
  const deadline = performance.now() + PATIENCE_MS;

  for (;;) {
    try {
      return await record();
    } catch (error) {
      if (!isOutage(error) || performance.now() > deadline) throw error;

      await pause(RETRY_MS);
    }
  }
}
