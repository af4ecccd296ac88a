import { expect, it } from 'vitest';

import {
  completeMention,
  mentionedIn,
  splitMentions,
  suggestMentions,
} from '../../src/messaging/mentions.js';
import { addressTo } from '../../src/messaging/messages.js';

const TEAM = [
  { userId: 'lee', name: 'Ann Lee' },
  { userId: 'diaz', name: 'Ann Díaz' },
  { userId: 'anna', name: "Anna O'Neil" },
];

it.each([
  ['@Ann Lee, are you there?', ['lee']],
  ['thanks @ann diaz!', ['diaz']],
  ['@Ann', ['lee', 'diaz']],
  ["@anna's truck and @ANNA", ['anna']],
  ['write to office@ann.example', []],
  ['@Annabel @ @@', []],
])('finds who "%s" mentions, and keeps its text whole', (text, expected) => {
  const parts = splitMentions(text, TEAM);

  expect(mentionedIn(text, TEAM)).toEqual(expected);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

it('completes a name from the start of any of its words', () => {
  expect(suggestMentions('Ask @di', TEAM)).toEqual([TEAM[1]]);
  expect(suggestMentions('me@a', TEAM)).toEqual([]);
  expect(completeMention('Ask @di', TEAM[1])).toBe('Ask @Ann Díaz ');
});

it('fills in a first name however its field was typed', () => {
  expect(
    addressTo('{{firstName}} {first name} {{ First_Name }}', '$& Ray'),
  ).toBe('$& $& $&');
});
