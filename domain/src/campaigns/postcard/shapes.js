/**
 * A card is drawn as a tree of SVG elements, so that the app can show the very
 * drawing that is printed. Lengths are points from the card's top left corner.
 */
export const CARD = { width: 432, height: 288 };

/** How far the artwork runs past the edges, where the card is trimmed. */
export const BLEED = 9;

export const WHITE = '#FFFFFF';
export const BLACK = '#171717';

export const shape = (tag, attributes, ...children) => ({
  tag,
  attributes,
  children: children.flat(Infinity).filter(Boolean),
});

export const group = (...children) => shape('g', {}, children);

export const placed = ({ x, y, scale = 1, tilt = 0 }, ...children) =>
  shape(
    'g',
    { transform: `translate(${x} ${y}) rotate(${tilt}) scale(${scale})` },
    children,
  );

export const rect = (box, fill, more) =>
  shape('rect', { ...box, fill, ...more });

export const circle = (cx, cy, r, fill, more) =>
  shape('circle', { cx, cy, r, fill, ...more });

export const path = (d, fill, more) => shape('path', { d, fill, ...more });

export const line = (d, stroke, strokeWidth, more) =>
  path(d, 'none', { stroke, strokeWidth, strokeLinecap: 'round', ...more });

/** `slice` fills the box and crops the picture, and `meet` shows all of it. */
export const picture = ({ href }, box, fit = 'slice') =>
  shape('image', { ...box, href, preserveAspectRatio: `xMidYMid ${fit}` });

/** A box across the whole card, running off its edges into the bleed. */
export const band = ({ top = -BLEED, bottom = CARD.height + BLEED } = {}) => ({
  x: -BLEED,
  y: top,
  width: CARD.width + 2 * BLEED,
  height: bottom - top,
});
