import { expect, it } from 'vitest';

import { greetingName, shortName } from '../src/names.js';

it.each([
  ['Ann Lee', 'Ann'],
  ['Drew Lee', 'Drew'],
  ['Mrs. Ann Lee', 'Ann'],
  ['Lee, Ann', 'Ann'],
  ['Bo Diaz, Jr.', 'Bo'],
  ['Acme, Inc.', 'Acme'],
  ['Mr. and Mrs. Lee', 'Mr. and Mrs. Lee'],
])('greets %s as %s', (name, greeting) => {
  expect(greetingName(name)).toBe(greeting);
});

it.each([
  ['Sam Rivera', 'Sam R.'],
  ['  Ana  María Ólafsdóttir ', 'Ana Ó.'],
  ['Cher', 'Cher'],
  ['Kim 🙂', 'Kim'],
  ['Lee, Ann', 'Ann L.'],
  ['Mrs. Ann Lee', 'Ann L.'],
  ['Mrs. Lee', 'Mrs. L.'],
])('shortens %s to %s', (name, short) => {
  expect(shortName(name)).toBe(short);
});
