import Color from 'color';

import { BLACK, WHITE } from './shapes.js';

const READABLE = 4.5;

const mix = (from, to, share) => Color(from).mix(Color(to), share).hex();
const contrast = (first, second) => Color(first).contrast(Color(second));

export const lighten = (color, share) => mix(color, WHITE, share);
export const darken = (color, share) => mix(color, '#000000', share);

/** The first of the choices that can be read on the ground. */
export const inkOn = (ground, ...choices) =>
  [...choices, WHITE, BLACK, '#000000'].find(
    (ink) => contrast(ink, ground) >= READABLE,
  );

/** All of a card's colors, from any two that the owner picks. */
export function paletteOf({ color, accent }) {
  const pale = lighten(color, 0.89);
  const deep = darken(color, 0.5);

  return {
    main: color,
    accent,
    pale,
    deep,
    soft: lighten(color, 0.72),
    ink: inkOn(pale, color, deep),
    onMain: inkOn(color),
    onDeep: inkOn(deep),
    onAccent: inkOn(accent, deep),
  };
}
