import { addDays, fromLocalDay, toLocalNoon } from '@curbloop/domain/dates';
import { msg } from '@curbloop/domain/language';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { Problem } from '../files/problem.js';
import { remembering } from '../files/remembering.js';

const TIME = /[ T,]+\d\d?:\d\d.*$/;
const WEEKDAY = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*\W+/i;
const ALL_DIGITS = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;

// A spreadsheet's date, once its format is lost, is a count of days.
const DAY_NUMBER = /^\d{5}$/;
const DAY_ZERO = '1899-12-30';

const PATTERNS = [
  [/^\d{4} \d/, 'yyyy M d'],
  [/^\d{8}$/, 'yyyyMMdd'],
  [/^\d+ \d+ \d\d$/, 'M d yy'],
  [/^\d+ \d+ \d{4}$/, 'M d yyyy'],
  [/^\D+ \d+ \d{4}$/, 'MMMM d yyyy'],
  [/^\d+ \D+ \d\d$/, 'd MMMM yy'],
  [/^\d+ \D+ \d{4}$/, 'd MMMM yyyy'],
];

const bare = (value) =>
  value
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)|(?<=sep)t\b/i, '')
    .replace(/[-/., ]+/g, ' ');

const putsDayFirst = (value) => {
  const [, first, second] = ALL_DIGITS.exec(bare(value)) ?? [];

  return first > 12 && first <= 31 && second <= 12;
};

/**
 * Gives the reader for a column of dates. Month comes first, as in the US. If
 * the column shows otherwise (25/01/2027, or dots), 02/01/2027 is not guessed.
 */
export function dateReader(column, today) {
  const hasDayFirst = [...new Set(column)].some(putsDayFirst);

  return remembering((value) => {
    if (DAY_NUMBER.test(value)) return addDays(DAY_ZERO, Number(value));

    const text = bare(value);
    const [, month, day] = ALL_DIGITS.exec(text) ?? [];
    const mayBeDayFirst = day <= 12 && Number(day) !== Number(month);

    if (mayBeDayFirst && (hasDayFirst || /^\d+\./.test(value))) {
      throw new Problem(
        msg(
          '"{{value}}" may have the day before the month. Write dates like 2027-01-25 or 1/25/2027.',
        ),
        { value },
      );
    }

    const [, pattern] = PATTERNS.find(([shape]) => shape.test(text)) ?? [];
    const date = pattern && parse(text, pattern, toLocalNoon(today));

    if (!isValid(date)) {
      throw new Problem(
        msg('"{{value}}" is not a date like 2027-01-25 or 1/25/2027.'),
        { value },
      );
    }

    return fromLocalDay(date);
  });
}
