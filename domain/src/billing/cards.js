import { addDays, addMonths } from '../dates.js';

const WARNING_DAYS = 21;

/** The processor's page leads here from a phone, and this leads to the app. */
export const PHONE_RETURN_PATH = '/public/card-return';
export const PHONE_RETURN_LINK = 'curbloop://card-return';

/** The first day on which a card no longer works. An imported card has none. */
export const expiryOf = ({ expMonth, expYear }) =>
  expYear ? addMonths(`${expYear}-01-01`, expMonth) : null;

export const warningDateOf = (card) =>
  card.expYear ? addDays(expiryOf(card), -WARNING_DAYS) : null;

/** "Visa 4242", which reads the same in every language. */
export const cardLabel = ({ brand, last4 }) =>
  [brand, last4].filter(Boolean).join(' ') || null;
