import { Shortlist } from '../shortlist.js';

/**
 * For each pair of points, the longest leg on the way between them through
 * the minimum spanning tree, filled in while Prim's method grows that tree.
 */
function longestTreeLegs(costs, size) {
  const longest = new Float64Array(size * size);
  const inTree = new Uint8Array(size);

  // For each point outside the tree, its closest point inside and the cost.
  const parent = new Int32Array(size);
  const reach = costs.slice(0, size);

  inTree[0] = 1;

  for (let grown = 1; grown < size; grown++) {
    let added = -1;

    for (let point = 0; point < size; point++) {
      if (inTree[point]) continue;
      if (added < 0 || reach[point] < reach[added]) added = point;
    }

    for (let point = 0; point < size; point++) {
      if (inTree[point]) {
        const leg = Math.max(
          reach[added],
          longest[parent[added] * size + point],
        );

        longest[added * size + point] = leg;
        longest[point * size + added] = leg;
      } else if (
        point !== added &&
        costs[added * size + point] < reach[point]
      ) {
        reach[point] = costs[added * size + point];
        parent[point] = added;
      }
    }

    inTree[added] = 1;
  }

  return longest;
}

/**
 * The `count` legs worth trying from each point, cheapest first, in one flat
 * array. A leg ranks by how much it would lengthen the spanning tree
 * (Helsgaun's alpha). Unlike plain nearness, that keeps the few long legs
 * which join one neighbourhood to the next.
 */
export function candidateLegs(costs, size, count) {
  const longest = longestTreeLegs(costs, size);
  const candidates = new Int32Array(size * count);

  for (let from = 0; from < size; from++) {
    const row = from * size;
    const best = new Shortlist(count);

    for (let to = 0; to < size; to++) {
      if (to !== from) best.offer(to, costs[row + to] - longest[row + to]);
    }

    candidates.set(
      best.items.sort((a, b) => costs[row + a] - costs[row + b]),
      from * count,
    );
  }

  return candidates;
}
