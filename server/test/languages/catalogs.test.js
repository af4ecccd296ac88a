import { translatorFor } from '@curbloop/server/platform/language';
import { describe, expect, it } from 'vitest';

import { matchCatalogs } from '../../../scripts/phrases.js';

const PLACEHOLDER_OR_KEYWORD = /{{.*?}}|\b(?:STOP|START|HELP)\b/g;

const fixedParts = (text) =>
  [...new Set(text.match(PLACEHOLDER_OR_KEYWORD))].sort().join();

describe('the Spanish catalogs', () => {
  const english = translatorFor('en');
  const spanish = translatorFor('es');

  it('keep every placeholder, and the words that a text is answered with', async () => {
    const translated = (await matchCatalogs())
      .flatMap(({ phrases }) => phrases)
      .filter((phrase) => phrase.spanish);

    const broken = translated.filter(
      (phrase) => fixedParts(phrase.english) !== fixedParts(phrase.spanish),
    );

    expect(translated.length).toBeGreaterThan(1000);
    expect(broken).toEqual([]);
  });

  it.each([
    [0, '0 paradas'],
    [1, '1 parada'],
    [2, '2 paradas'],
    [1_000_000, '1,000,000 paradas'],
  ])('count %i as "%s"', (count, words) => {
    expect(
      spanish('{{count}} stops', { count, defaultValue_one: '{{count}} stop' }),
    ).toBe(words);
  });

  it('tell apart two uses of one English word', () => {
    expect(spanish('Paid')).toBe('Pagada');
    expect(spanish('Paid', { context: 'amount' })).toBe('Pagado');
    expect(english('Paid', { context: 'amount' })).toBe('Paid');
  });
});
