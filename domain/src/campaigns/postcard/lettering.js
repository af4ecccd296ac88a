import { fitText } from './fitting.js';
import { group, shape } from './shapes.js';

const FONT = 'Helvetica, Arial, sans-serif';

/** In ems, from the middle of a line to its baseline. */
const BASELINE_DROP = 0.35;

const SHARES = { start: 0, middle: 0.5, end: 1 };

export function setLines({ lines, size }, box, style) {
  const { fill, leading, isBold, across = 'start', down = 'middle' } = style;

  const pitch = size * leading;
  const top = box.y + (box.height - lines.length * pitch) * SHARES[down];
  const firstBaseline = top + pitch / 2 + size * BASELINE_DROP;

  return group(
    lines.map((words, index) =>
      shape(
        'text',
        {
          x: box.x + box.width * SHARES[across],
          y: firstBaseline + index * pitch,
          fill,
          fontFamily: FONT,
          fontSize: size,
          fontWeight: isBold ? 'bold' : 'normal',
          letterSpacing: size > 16 ? size * -0.025 : 0,
          textAnchor: across,
        },
        words,
      ),
    ),
  );
}

/**
 * Text in a box, at `size` or as much smaller as it takes to fit. `across` and
 * `down` place it at the box's `start`, `middle` or `end`, and `leading` is the
 * line height in ems. It is bold, in even lines, unless `isBold` or `isEven` is
 * false.
 */
export function lettering(text, box, given) {
  const style = { leading: 1.12, isBold: true, ...given };

  return setLines(fitText(text, box, style), box, style);
}
