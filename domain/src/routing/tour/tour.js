/** A round trip through numbered points, which can be rewired in place. */
export class Tour {
  constructor(order) {
    this.size = order.length;
    this.order = Int32Array.from(order);
    this.position = new Int32Array(order.length);

    this.order.forEach((point, index) => {
      this.position[point] = index;
    });
  }

  copyFrom(other) {
    this.order.set(other.order);
    this.position.set(other.position);
  }

  /** The point at an index, which may run past the end and start again. */
  at(index) {
    return this.order[index % this.size];
  }

  /** The point after this one, going forward (1) or backward (-1). */
  step(point, direction) {
    const index = this.position[point] + direction;

    if (index < 0) return this.order[this.size - 1];

    return this.order[index === this.size ? 0 : index];
  }

  /** Whether the walk from `from` to `to` takes in `point`, ends included. */
  passes(from, point, to, direction) {
    const start = this.position[direction === 1 ? from : to];
    const end = this.position[direction === 1 ? to : from];
    const index = this.position[point];

    return start <= end
      ? start <= index && index <= end
      : start <= index || index <= end;
  }

  /** Replaces legs a–b and c–d, which run the same way, with a–c and b–d. */
  exchange(a, b, c, d) {
    if (this.step(a, 1) === b) this.reverse(b, c);
    else this.reverse(a, d);
  }

  reverse(first, last) {
    const { order, position, size } = this;

    let left = position[first];
    let right = position[last];
    let length = right - left + (right < left ? size + 1 : 1);

    // Reversing all the rest gives the same round trip, and may be less work.
    if (length * 2 > size) {
      const before = left - 1;

      left = right + 1;
      right = before;
      length = size - length;
    }

    for (; length > 1; length -= 2) {
      if (left === size) left = 0;
      if (right < 0) right = size - 1;

      const leftPoint = order[left];
      const rightPoint = order[right];

      order[left] = rightPoint;
      order[right] = leftPoint;
      position[rightPoint] = left++;
      position[leftPoint] = right--;
    }
  }

  /** Every point in turn, beginning with `start`. */
  walk(start, direction) {
    const points = [start];

    while (points.length < this.size) {
      points.push(this.step(points.at(-1), direction));
    }

    return points;
  }
}
