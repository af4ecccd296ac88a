import { Console } from 'node:console';
import { Writable } from 'node:stream';

import pino from 'pino';

// What an error's own words may quote.
const PRIVATE_TEXT = [
  [/\b(?:https?|smtps?|postgres(?:ql)?):\/\/\S+/g, '[address]'],
  [/[^\s<>"(/]{1,64}@[\p{L}\d-]+\.[\p{L}\d.-]+/gu, '[email]'],
  [/\+\d{8,15}|\(?\b\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}\b/g, '[phone]'],
  [/: ".*"/g, ': [value]'],
];

const scrub = (text) =>
  PRIVATE_TEXT.reduce(
    (rest, [pattern, label]) => rest.replace(pattern, label),
    String(text ?? ''),
  );

// Database and mail errors carry the query's values and the recipient's
// address in other properties, so only these are kept.
const describeError = (error) => ({
  type: error.name,
  code: error.code ?? error.parent?.code,
  message: scrub(error.message),
  stack: scrub(error.stack),
});

export const createLog = (level, destination) =>
  pino({ level, serializers: { error: describeError } }, destination);

/**
 * A console that writes to the log. Sequelize reports a failed commit or
 * rollback with `console.warn`, whatever its `logging` option says.
 */
export function createConsole(log) {
  const streamTo = (level) =>
    new Writable({
      write(text, _encoding, done) {
        log[level](scrub(text).trimEnd());
        done();
      },
    });

  return new Console({ stdout: streamTo('info'), stderr: streamTo('warn') });
}
