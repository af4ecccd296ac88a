/** Keeps the few lowest-scoring items of the many offered, best first. */
export class Shortlist {
  constructor(limit) {
    this.items = new Int32Array(limit);
    this.scores = new Float64Array(limit).fill(Infinity);
  }

  /** The score that an item must beat to get in. */
  get cutoff() {
    return this.scores[this.scores.length - 1];
  }

  offer(item, score) {
    if (score >= this.cutoff) return;

    const { items, scores } = this;
    let index = items.length - 1;

    for (; index > 0 && scores[index - 1] > score; index--) {
      items[index] = items[index - 1];
      scores[index] = scores[index - 1];
    }

    items[index] = item;
    scores[index] = score;
  }
}
