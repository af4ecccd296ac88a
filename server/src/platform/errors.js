import { t } from './language.js';

/** An expected "no". It reaches the caller as `{code, message, ...details}`. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);

    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const unauthorized = (message = t('Sign in to continue')) =>
  new Refusal(401, 'unauthorized', message);

export const forbidden = (message = t("Your role can't do this")) =>
  new Refusal(403, 'forbidden', message);

export const notFound = (message = t("We couldn't find that")) =>
  new Refusal(404, 'not_found', message);

/** The record is not in a state that allows this. */
export const conflict = (code, message, details) =>
  new Refusal(409, code, message, details);

/** The input breaks a business rule. */
export const refused = (code, message, details) =>
  new Refusal(422, code, message, details);

/** A refusal that a form shows beside one field. */
export const fieldError = (field, code, message) =>
  refused(code, message, { fields: { [field]: message } });

export const unavailable = (message = t('Try again later')) =>
  new Refusal(503, 'unavailable', message);
