import { projector } from './projection';

export const WIDEST_TAG = 132;

const TAG_HEIGHT = 18;
const TAG_PADDING = 16;
const LETTER_WIDTH = 7;
const TRUCK_WIDTH = 38;

/** From the middle of a truck down to the middle of its tag. */
const DROPS = { bottom: 37, top: -37 };

/** The corner at the top right that the zoom buttons take, with a margin. */
const CONTROLS = { width: 62, height: 106 };

const tagWidth = (label = '') =>
  Math.min(WIDEST_TAG, TAG_PADDING + LETTER_WIDTH * label.length);

const overlap = (one, other) =>
  Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
  Math.abs(one.y - other.y) < (one.height + other.height) / 2;

/**
 * For each truck, the side on which its name covers no other truck or name. A
 * name with no such side waits until the map is zoomed in.
 */
export function tagSides(trucks, zoom) {
  const project = projector({ lat: 0, lng: 0, zoom });
  const taken = trucks.map((truck) => ({
    ...project(truck),
    width: TRUCK_WIDTH,
    height: TRUCK_WIDTH,
  }));

  return trucks.map(({ label }, index) => {
    const tagOn = (side) => ({
      x: taken[index].x,
      y: taken[index].y + DROPS[side],
      width: tagWidth(label),
      height: TAG_HEIGHT,
    });
    const free = Object.keys(DROPS).find((side) =>
      taken.every((box) => !overlap(box, tagOn(side))),
    );

    if (free) taken.push(tagOn(free));

    return free;
  });
}

/** How far a name slides left of the zoom buttons, without leaving its truck. */
export function tagSlide({ label, tagSide }, at, { width, height }) {
  if (!tagSide) return 0;

  const reach = tagWidth(label) / 2;
  const top = height / 2 + at.y + DROPS[tagSide] - TAG_HEIGHT / 2;
  const covered = at.x + reach - (width / 2 - CONTROLS.width);

  return top < CONTROLS.height && covered > 0 ? Math.min(covered, reach) : 0;
}
