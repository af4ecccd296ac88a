import { expect, it } from 'vitest';

import { greetingName } from '../src/names.js';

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
