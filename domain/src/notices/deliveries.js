import { msg } from '../language.js';

/** Why an email or text is still queued, has failed or was skipped. */
export const DELIVERY_REASONS = {
  hours: msg('Waiting for sending hours'),
  outage: msg("The service didn't answer. We keep trying."),
  settings: msg("On hold until the server's sending settings are fixed"),
  email_refused: msg('The mail server refused this address'),
  sms_refused: msg("This number can't get texts"),
  unconfirmed: msg('Sending was cut off, so this may or may not have arrived'),
  no_email: msg('No email address'),
  no_phone: msg('No mobile number'),
  no_consent: msg("Hasn't agreed to texts"),
  opted_out: msg('Opted out of texts'),
  unsubscribed: msg('Unsubscribed from marketing email'),
  not_connected: msg("Texting isn't connected"),
  closed: msg('The account is closed'),
  outdated: msg('Out of date before it could go'),
};

const LONGEST_WAIT_MINUTES = 15;

/** Doubles from a minute, and never gives up. */
export const minutesUntilRetry = (attempts) =>
  Math.min(2 ** (attempts - 1), LONGEST_WAIT_MINUTES);
