import { searchWords } from './search.js';

/** Enough of a word to find its other forms: "cancelling" finds "cancel". */
const STEM_LENGTH = 5;

const NEAR_BEST = 0.75;

const stemOf = (word) => word.replace(/(...)s$/, '$1').slice(0, STEM_LENGTH);

/**
 * The entries that best fit what was typed, which may be a whole question. A
 * word weighs less the shorter and commoner it is, so "how do I" decides nothing.
 */
export function bestAnswers(entries, textOf, typed) {
  const stems = [...new Set(searchWords(typed).map(stemOf))];

  if (stems.length === 0) return entries;

  const scores = new Map();

  for (const stem of stems) {
    const holders = entries.filter((entry) =>
      searchWords(textOf(entry)).some((word) => word.startsWith(stem)),
    );
    const weight =
      stem.length ** 2 * Math.log(1 + entries.length / holders.length);

    for (const entry of holders) {
      scores.set(entry, (scores.get(entry) ?? 0) + weight);
    }
  }

  const best = Math.max(...scores.values());

  return entries.filter((entry) => scores.get(entry) >= best * NEAR_BEST);
}
