import { msg } from '../language.js';

/** Shown beside the box, and stored, as `t(SMS_CONSENT, {companyName})`. */
export const SMS_CONSENT = msg(
  'I agree to get texts from {{companyName}} about my visits, billing and offers. Frequency varies, and message and data rates may apply. Consent is not a condition of purchase. Reply STOP to opt out or HELP for help.',
);
