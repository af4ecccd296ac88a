import { EventEmitter } from 'node:events';

import pg from 'pg';

import { digest } from './secrets.js';

const CHANNEL = 'curbloop';
const RECONNECT_MS = 500;
const PING_MS = 5000;
const MAX_UNANSWERED_PINGS = 3;

// A notification holds under 8,000 bytes, and a character takes up to four.
const PARTS = /.{1,1900}/gsu;

/**
 * Signals between server processes, over LISTEN and NOTIFY. One sent in a
 * transaction arrives when it commits, and identical ones arrive once.
 * `lost` says that none are arriving, and `resumed` that some may have been missed.
 */
export function createSignals(database, log) {
  const emitter = new EventEmitter();

  let client;
  let retry;
  let received = '';
  let isLost = false;

  // A transaction's notifications arrive together and in order.
  function receive({ payload }) {
    const [header, number, total] = /^\S+ (\d+)\/(\d+) /.exec(payload);

    received = (number === '1' ? '' : received) + payload.slice(header.length);

    if (number === total) emitter.emit(...JSON.parse(received));
  }

  const report = (error) =>
    log.warn({ error }, 'Not listening to the database');

  // A database that goes silent, as in a failover, closes no connection, so
  // every request would wait on it for many minutes.
  function watch(connection) {
    let unanswered = 0;

    const timer = setInterval(() => {
      if (unanswered === MAX_UNANSWERED_PINGS)
        return database.dropConnections();

      unanswered += 1;

      if (unanswered === 1) {
        connection.query('SELECT').then(() => (unanswered = 0), report);
      }
    }, PING_MS);

    connection.once('end', () => clearInterval(timer));
  }

  async function listen() {
    const attempt = new pg.Client(database.options);

    client = attempt;
    attempt.on('notification', receive);
    attempt.on('error', report);
    attempt.once('end', () => {
      if (client === attempt) retry = setTimeout(resume, RECONNECT_MS);
    });

    await attempt.connect();

    watch(attempt);

    await attempt.query(`LISTEN ${CHANNEL}`);
  }

  function regain() {
    isLost = false;
    emitter.emit('resumed');
  }

  function lose(error) {
    report(error);

    if (!isLost) emitter.emit('lost');

    isLost = true;
  }

  const resume = () => listen().then(regain, lose);

  return {
    start: listen,

    on: (kind, handle) => emitter.on(kind, handle),

    async send(kind, data) {
      const text = JSON.stringify([kind, data]);
      const id = digest(text);
      const parts = text
        .match(PARTS)
        .map((part, index, all) => `${id} ${index + 1}/${all.length} ${part}`);

      await database.sql(
        `SELECT pg_notify('${CHANNEL}', part) FROM unnest($parts::text[]) part`,
        { parts },
      );
    },

    async stop() {
      const last = client;

      client = null;
      clearTimeout(retry);

      await last?.end();
    },
  };
}
