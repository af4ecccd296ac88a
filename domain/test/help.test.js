import { expect, it } from 'vitest';

import { bestAnswers } from '../src/help.js';

const REFUND = 'How do I refund an invoice?';
const CANCEL = 'How do I pause or cancel a customer?';
const ROUTE = 'How do I plan a route?';
const PHOTO = '¿Cómo añado una foto?';
const ALL = [REFUND, CANCEL, ROUTE, PHOTO];

it.each([
  ['', ALL],
  ['Refunds', [REFUND]],
  ['how do i refund a payment', [REFUND]],
  ['cancelling', [CANCEL]],
  ['routes', [ROUTE]],
  ['anado fotos', [PHOTO]],
  ['zebra', []],
])('finds the answers for "%s"', (typed, expected) => {
  expect(bestAnswers(ALL, (text) => text, typed)).toEqual(expected);
});
