/** Each reads one filled cell, or throws a Problem that says what is wrong. */
import { msg } from '@curbloop/domain/language';
import { MAX_CENTS, parseDollars } from '@curbloop/domain/money';
import { MAX_BINS_OF_A_TYPE } from '@curbloop/domain/plans';

import { headingKey } from '../files/header.js';
import { Problem } from '../files/problem.js';

function choice(meanings, message) {
  const byWord = new Map(
    meanings.flatMap(([meaning, words]) =>
      words.split(' ').map((word) => [word, meaning]),
    ),
  );

  return (value) => {
    const meaning = byWord.get(headingKey(value));

    if (meaning === undefined) throw new Problem(message, { value });

    return meaning;
  };
}

const YES = 'yes y true t 1 x si';
const NO = 'no n false f 0';

export const readYesOrNo = choice(
  [
    [true, `${YES} optedin subscribed`],
    [false, `${NO} optedout unsubscribed`],
  ],
  msg('"{{value}}" is not a yes or a no.'),
);

export const readStatus = choice(
  [
    ['active', `${YES} active current customer subscribed pastdue activo`],
    ['paused', 'paused pause hold onhold suspended enpausa'],
    [
      'cancelled',
      `${NO} cancelled canceled inactive archived former closed cancelado`,
    ],
    ['lead', 'lead prospect quote quoted prospecto'],
    ['waitlist', 'waitlist waitlisted waiting waitinglist listadeespera'],
  ],
  msg(
    '"{{value}}" is not a status. Use active, paused, cancelled, lead or waitlist.',
  ),
);

export const readWeekday = choice(
  [
    'sunday sundays sun su domingo',
    'monday mondays mon mo m lunes',
    'tuesday tuesdays tues tue tu martes',
    'wednesday wednesdays weds wed we w miercoles',
    'thursday thursdays thurs thur thu th jueves',
    'friday fridays fri fr f viernes',
    'saturday saturdays sat sa sabado',
  ].map((words, weekday) => [weekday, words]),
  msg('"{{value}}" is not one day of the week.'),
);

/** Takes "$1,200.50", "20,00", "20 USD" and an accountant's "(20.00)". */
export function readCents(value) {
  const cents = parseDollars(
    value
      .replace(/USD|US(?=\$)/i, '')
      .replace('−', '-')
      .replace(/^\$? ?\((.*)\)$|^(.*)-$/, '-$1$2')
      .replace(/\.(?=\d{3},\d\d$)/, '')
      .replace(/^([^.,]*),(\d\d?\D*)$/, '$1.$2')
      .replace(/(\.\d\d)0+$/, '$1'),
  );

  if (cents === null || Math.abs(cents) > MAX_CENTS) {
    throw new Problem(msg('"{{value}}" is not an amount like $20.00.'), {
      value,
    });
  }

  return cents || 0;
}

export function readBinCount(value) {
  const [, count] =
    /^(\d+)(?:[.,]0+)?(?: ?(?:bin|can|cart)s?)?$/i.exec(value) ?? [];

  if (!count || count > MAX_BINS_OF_A_TYPE) {
    throw new Problem(msg('"{{value}}" is not a number of bins.'), { value });
  }

  return Number(count);
}
