import { codeOf, isOutage } from '../database/outages.js';
import { conflict, Refusal, refused, unavailable } from '../errors.js';
import { t } from '../language.js';

const BAD_VALUE = /^22/;
const DUPLICATE = '23505';

/** What a caller is told about an error. Unexpected ones are logged. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;

  if (error.status === 413) {
    return new Refusal(413, 'too_large', t('This request is too large'));
  }

  if (error.status >= 400 && error.status < 500) {
    return new Refusal(400, 'malformed', t("This request couldn't be read"));
  }

  const code = codeOf(error);

  if (BAD_VALUE.test(code)) {
    log.warn({ error }, 'The database refused a value');

    return refused('invalid', t("One of these values can't be used"));
  }

  if (code === DUPLICATE)
    return conflict('duplicate', t('This already exists'));

  log.error({ error }, 'A request failed');

  return isOutage(error)
    ? unavailable()
    : new Refusal(500, 'server_error', t('Something went wrong on our side'));
}

export const answerErrors = (log) => (error, _req, res, _next) => {
  // A download that broke off, usually because the caller left.
  if (res.headersSent) return res.destroy();

  const refusal = toRefusal(error, log);

  if (refusal.status === 429) {
    res.set('Retry-After', String(refusal.details.retryAfterS));
  }

  res.status(refusal.status).json(refusal);
};
