import { addDays, dateIn, instantAt, timeIn, weekdayOf } from '../dates.js';

const GSM_BASIC = new Set(
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
    '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
);

/** Each of these takes the room of two. */
const GSM_EXTENDED = new Set('\f^{}\\[~]|€');

const GSM_ROOM = { alone: 160, split: 153 };
const UNICODE_ROOM = { alone: 70, split: 67 };

/**
 * How long a text is to a carrier, and how many parts it is billed as.
 * `costly` lists the characters that make the parts shorter.
 */
export function measureText(text) {
  const characters = [...text];
  const costly = [...new Set(characters)].filter(
    (character) => !GSM_BASIC.has(character) && !GSM_EXTENDED.has(character),
  );
  const isGsm = costly.length === 0;

  const doubled = characters.filter((character) => GSM_EXTENDED.has(character));
  const length = text.length + (isGsm ? doubled.length : 0);
  const room = isGsm ? GSM_ROOM : UNICODE_ROOM;
  const parts = length <= room.alone ? 1 : Math.ceil(length / room.split);

  return { length, parts, costly };
}

/** A text comes from a bare number, so it must say who is writing. */
export const withSender = (text, companyName) =>
  text.includes(companyName) ? text : `${companyName}: ${text}`;

const KEYWORDS = {
  stop: [
    'stop',
    'stopall',
    'quit',
    'end',
    'revoke',
    'optout',
    'cancel',
    'unsubscribe',
    'alto',
    'baja',
    'cancelar',
    'detener',
    'parar',
  ],
  start: ['start', 'unstop'],
  help: ['help', 'info', 'ayuda'],
};

/** `stop`, `start` or `help` where a reply is one of their words, or null. */
export function keywordOf(reply) {
  const word = reply.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

  return (
    Object.keys(KEYWORDS).find((key) => KEYWORDS[key].includes(word)) ?? null
  );
}

const SUNDAY = 0;
const OPENS = '10:00';
const CLOSES = '17:00';

/** The first instant, from `now` on, at which a marketing text may go. */
export function nextMarketingTime(now, timeZone) {
  const today = dateIn(now, timeZone);

  let day = timeIn(now, timeZone) < CLOSES ? today : addDays(today, 1);

  if (weekdayOf(day) === SUNDAY) day = addDays(day, 1);

  const opening = instantAt(day, OPENS, timeZone);

  return opening > now ? opening : now;
}
