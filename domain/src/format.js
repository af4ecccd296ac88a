import { toLocalNoon } from './dates.js';

const METRES_PER_MILE = 1609.344;
const A_SUNDAY = { year: 2023, month: 0, day: 1 };

const DATE_STYLES = {
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  full: { month: 'short', day: 'numeric', year: 'numeric' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
};

const TIME_STYLE = { hour: 'numeric', minute: '2-digit' };

// Building an Intl formatter costs far more than using one.
const built = new Map();

function intl(kind, language, options) {
  const key = JSON.stringify([kind, language, options]);

  if (!built.has(key)) {
    built.set(key, new Intl[kind](`${language}-US`, options));
  }

  return built.get(key);
}

const capitalized = (text) => text[0].toUpperCase() + text.slice(1);

/** Values in words, for screens, messages and printed pages alike. */
export function createFormat(language, timeZone) {
  const number = (value, options) =>
    intl('NumberFormat', language, options).format(value);

  // Intl's narrow spaces would push a text message out of the GSM alphabet.
  const moment = (value, options) =>
    intl('DateTimeFormat', language, options).format(value).replace(/\s/g, ' ');

  const dollars = (cents, digits) =>
    number(cents / 100, {
      style: 'currency',
      currency: 'USD',
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });

  const date = (day, style = 'long') =>
    moment(toLocalNoon(day), DATE_STYLES[style]);

  const weekday = (day, width = 'long') =>
    moment(new Date(A_SUNDAY.year, A_SUNDAY.month, A_SUNDAY.day + day), {
      weekday: width,
    });

  return {
    /** "$20.00" */
    money: (cents) => dollars(cents, 2),

    /** "$20", or "$20.50" where there are cents */
    price: (cents) => dollars(cents, cents % 100 === 0 ? 0 : 2),

    /** To the nearest dollar: "$14,280" */
    wholeDollars: (cents) => dollars(cents, 0),

    /** For a chart's axis: "$600", "$1.5k". */
    shortMoney(cents) {
      if (cents >= 1e8) return `$${number(cents / 1e8)}M`;

      return cents >= 1e5 ? `$${number(cents / 1e5)}k` : dollars(cents, 0);
    },

    number: (value, maximumFractionDigits = 0) =>
      number(value, { maximumFractionDigits }),

    /** Takes a share: 0.025 is "2.5%". */
    percent: (share, maximumFractionDigits = 1) =>
      number(share, { style: 'percent', maximumFractionDigits }),

    /** A calendar date: "Tuesday, January 12" */
    date,

    /** 0 is "Sunday". The width is `long`, `short` or `narrow`. */
    weekday,

    /** Spanish days and months take a capital only where they begin a label. */
    dateLabel: (day, style) => capitalized(date(day, style)),
    weekdayLabel: (day, width) => capitalized(weekday(day, width)),

    /** An instant, on the company's clock: "3:05 PM" */
    time: (instant) => moment(new Date(instant), { ...TIME_STYLE, timeZone }),

    /** An instant, on the company's clock: "Jan 12, 3:05 PM" */
    dateTime: (instant, style = 'short') =>
      moment(new Date(instant), {
        ...DATE_STYLES[style],
        ...TIME_STYLE,
        timeZone,
      }),

    miles(metres) {
      const miles = metres / METRES_PER_MILE;

      return `${number(miles, { maximumFractionDigits: miles < 10 ? 1 : 0 })} mi`;
    },

    /** "2 h 10 min" */
    duration(seconds) {
      const total = Math.round(seconds / 60);
      const hours = Math.floor(total / 60);
      const minutes = total % 60;

      if (hours === 0) return `${minutes} min`;

      return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
    },

    /** "+14045550123" is "(404) 555-0123". */
    phone: (phone) => phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3'),
  };
}
