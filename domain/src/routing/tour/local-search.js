import { candidateLegs } from './candidates.js';

const CANDIDATES_PER_POINT = 8;

/** Rounding errors below this are not savings. */
export const TOLERANCE = 1e-6;

/**
 * Shortens a tour by swapping two or three legs at a time (sequential 3-opt),
 * looking only around points whose legs have just changed.
 *
 * A move drops the legs a–b, c–d and e–f, and adds b–c, d–e and f–a. It is
 * given up as soon as the legs added so far cost more than those dropped.
 * `costs` is the matrix as one flat array, row after row.
 */
export class LocalSearch {
  constructor(costs, tour) {
    this.costs = costs;
    this.tour = tour;
    this.size = tour.size;
    this.perPoint = Math.min(CANDIDATES_PER_POINT, tour.size - 1);
    this.candidates = candidateLegs(costs, this.size, this.perPoint);
    this.waiting = new Int32Array(this.size);
    this.waitingCount = 0;
    this.isWaiting = new Uint8Array(this.size);
  }

  cost(from, to) {
    return this.costs[from * this.size + to];
  }

  /** Asks for another look at a point's legs. */
  wake(point) {
    if (this.isWaiting[point]) return;

    this.isWaiting[point] = 1;
    this.waiting[this.waitingCount++] = point;
  }

  /** Rewires as `Tour.exchange` does, and gives the change in length. */
  exchange(a, b, c, d) {
    this.tour.exchange(a, b, c, d);
    this.wake(a);
    this.wake(b);
    this.wake(c);
    this.wake(d);

    return (
      this.cost(a, c) + this.cost(b, d) - this.cost(a, b) - this.cost(c, d)
    );
  }

  /** Makes moves until none helps, and gives the change in length. */
  settle() {
    let change = 0;

    while (this.waitingCount > 0) {
      const point = this.waiting[--this.waitingCount];

      this.isWaiting[point] = 0;
      change += this.improve(point, 1) || this.improve(point, -1);
    }

    return change;
  }

  /** Makes the first move that pays for dropping a leg of `a`, if there is one. */
  improve(a, direction) {
    const { tour, candidates, perPoint } = this;
    const b = tour.step(a, direction);

    for (let rank = 0; rank < perPoint; rank++) {
      const c = candidates[b * perPoint + rank];
      const gain = this.cost(a, b) - this.cost(b, c);

      if (gain <= TOLERANCE) break;
      if (c === tour.step(b, direction)) continue;

      const change =
        this.reverseStretch(a, b, c, gain, direction) ||
        this.moveStretch(a, b, c, gain, direction);

      if (change) return change;
    }

    return 0;
  }

  /** With d before c, the tour can close at once or after one more swap. */
  reverseStretch(a, b, c, gainSoFar, direction) {
    const { tour, candidates, perPoint } = this;
    const d = tour.step(c, -direction);
    const opened = gainSoFar + this.cost(c, d);

    if (opened - this.cost(d, a) > TOLERANCE) return this.exchange(a, b, d, c);

    for (let rank = 0; rank < perPoint; rank++) {
      const e = candidates[d * perPoint + rank];
      const gain = opened - this.cost(d, e);

      if (gain <= TOLERANCE) break;
      if (e === a || e === c) continue;

      const isReversed = tour.passes(b, e, d, direction);
      const f = tour.step(e, isReversed ? direction : -direction);

      if (gain + this.cost(e, f) - this.cost(f, a) > TOLERANCE) {
        return this.exchange(a, b, d, c) + this.exchange(a, d, f, e);
      }
    }

    return 0;
  }

  /** With d after c, b to c becomes a loop, which e–f must open again. */
  moveStretch(a, b, c, gainSoFar, direction) {
    const { tour, candidates, perPoint } = this;
    const d = tour.step(c, direction);
    const opened = gainSoFar + this.cost(c, d);

    for (let rank = 0; rank < perPoint; rank++) {
      const e = candidates[d * perPoint + rank];
      const gain = opened - this.cost(d, e);

      if (gain <= TOLERANCE) break;
      if (e === c || !tour.passes(b, e, c, direction)) continue;

      // The loop can be opened on either side of e.
      let f = tour.step(e, direction);

      if (gain + this.cost(e, f) - this.cost(f, a) > TOLERANCE) {
        return (
          this.exchange(a, b, c, d) +
          this.exchange(a, c, f, e) +
          this.exchange(c, e, b, d)
        );
      }

      f = tour.step(e, -direction);

      if (e !== b && gain + this.cost(e, f) - this.cost(f, a) > TOLERANCE) {
        return this.exchange(a, b, f, e) + this.exchange(b, e, c, d);
      }
    }

    return 0;
  }
}
