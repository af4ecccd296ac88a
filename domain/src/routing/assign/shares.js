import { MAX_STOPS } from '../stops.js';

/** Hands out stops one by one, each to the truck that has the fewest. */
function evenCounts(keptCounts, freeCount) {
  const counts = [...keptCounts];

  for (let left = freeCount; left > 0; left--) {
    counts[counts.indexOf(Math.min(...counts))]++;
  }

  return counts;
}

/**
 * How many stops each truck may end with: within 10% of the mean, or one of
 * the whole numbers next to it. Where stops that must stay rule that out, the
 * range stretches just far enough to hold the most even split.
 */
export function fairShares(keptCounts, freeCount) {
  const counts = evenCounts(keptCounts, freeCount);
  const total = counts.reduce((sum, count) => sum + count, 0);

  // In tenths, since multiplying by 0.9 or 1.1 can just miss a whole number.
  const ofMean = (tenths) => (total * tenths) / (counts.length * 10);

  const fewest = Math.min(Math.floor(ofMean(10)), Math.ceil(ofMean(9)));
  const most = Math.max(Math.ceil(ofMean(10)), Math.floor(ofMean(11)));

  return {
    even: counts,
    fewest: counts.map((even) => Math.min(even, fewest)),
    most: counts.map((even) => Math.max(even, Math.min(most, MAX_STOPS))),
  };
}
