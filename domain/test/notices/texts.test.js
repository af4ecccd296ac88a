import { describe, expect, it } from 'vitest';

import { instantAt } from '../../src/dates.js';
import {
  keywordOf,
  measureText,
  nextMarketingTime,
} from '../../src/notices/texts.js';

describe('the length of a text', () => {
  it.each([
    [160, '', 1],
    [161, '', 2],
    [306, '', 2],
    [307, '', 3],
    [159, '€', 2],
    [159, 'ñ', 1],
    [69, '’', 1],
    [70, '–', 2],
    [69, '🙂', 2],
    [134, '’', 3],
  ])('of %i letters and "%s" is %i parts', (letters, extra, parts) => {
    expect(measureText('a'.repeat(letters) + extra).parts).toBe(parts);
  });
});

describe('keywords', () => {
  it.each([
    ['STOP', 'stop'],
    [' Stop. ', 'stop'],
    ['stop all', 'stop'],
    ['Opt-out!', 'stop'],
    ['cancel', 'stop'],
    ['UNSTOP', 'start'],
    ['Info?', 'help'],
    ['¡Alto!', 'stop'],
    ['Ayuda', 'help'],
    ["Don't stop by the side gate", null],
    ['Cancel Tuesday', null],
  ])('reads %j as %s', (reply, keyword) => {
    expect(keywordOf(reply)).toBe(keyword);
  });
});

describe('marketing hours', () => {
  const zone = 'America/Los_Angeles';
  const at = (wallTime) => instantAt(...wallTime.split(' '), zone);

  it.each([
    ['2027-01-08 09:59', '2027-01-08 10:00'],
    ['2027-01-08 16:59', '2027-01-08 16:59'],
    ['2027-01-08 17:00', '2027-01-09 10:00'],
    ['2027-01-10 12:00', '2027-01-11 10:00'],
    ['2027-03-13 17:00', '2027-03-15 10:00'],
  ])('let a text due at %s go at %s', (due, sent) => {
    expect(nextMarketingTime(at(due), zone)).toEqual(at(sent));
  });
});
