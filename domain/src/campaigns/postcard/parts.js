/** What several layouts show. Each part takes the `card` of draw.js first. */
import { qrOutline } from '../../qr.js';
import { rosette, sparkle } from './drawings.js';
import { fitText, widthOf } from './fitting.js';
import { lettering } from './lettering.js';
import { BLACK, circle, path, picture, placed, rect, WHITE } from './shapes.js';

const MARK_HEIGHT = 32;
const LOGO_PADDING = 3;
const WIDEST_LOGO = 2.6;

function logoTile(logo, { x, y }) {
  const height = MARK_HEIGHT - 2 * LOGO_PADDING;
  const width = height * Math.min(Math.max(logo.aspect, 1), WIDEST_LOGO);
  const tile = { x, y, width: width + 2 * LOGO_PADDING, height: MARK_HEIGHT };
  const inside = { x: x + LOGO_PADDING, y: y + LOGO_PADDING, width, height };

  return {
    width: tile.width,
    drawing: [rect(tile, WHITE, { rx: 7 }), picture(logo, inside, 'meet')],
  };
}

/** The company's name, after its logo or else a sparkle. */
export function brandMark({ logo, companyName }, { x, y, width }, fill) {
  const mark = logo
    ? logoTile(logo, { x, y })
    : { width: 13, drawing: sparkle(x + 7, y + MARK_HEIGHT / 2, 7.5, fill) };
  const indent = mark.width + 7;

  return [
    mark.drawing,
    lettering(
      companyName,
      { x: x + indent, y, width: width - indent, height: MARK_HEIGHT },
      { size: 12, fill },
    ),
  ];
}

export function offerSeal({ offer, colors }, place) {
  if (!offer) return null;

  return placed(
    place,
    rosette(47, colors.accent),
    circle(0, 0, 42, 'none', { stroke: colors.onAccent, strokeWidth: 0.6 }),
    lettering(
      offer,
      { x: -32, y: -26, width: 64, height: 52 },
      { size: 19, leading: 1.04, fill: colors.onAccent, across: 'middle' },
    ),
  );
}

/** As wide as the offer needs, up to the box. */
export function offerPill({ offer, colors }, box) {
  if (!offer) return null;

  const padding = box.height / 2;
  const style = { size: 14, leading: 1.1, fill: colors.onAccent };
  const room = { width: box.width - 2 * padding, height: box.height - 8 };

  const { lines, size } = fitText(offer, room, style);
  const width = Math.max(...lines.map((words) => widthOf(words, size)));
  const x = box.x + padding - (room.width - width) / 2;

  return [
    rect({ ...box, width: width + 2 * padding, rx: padding }, colors.accent),
    lettering(
      offer,
      { ...room, x, y: box.y + 4 },
      { ...style, across: 'middle' },
    ),
  ];
}

/** Black on a white tile, whatever the card's colors, so that it scans. */
export function qrTile({ link }, { x, y, size }) {
  const code = qrOutline(link);

  return [
    rect({ x, y, width: size, height: size, rx: 6 }, WHITE),
    placed({ x, y, scale: size / code.size }, path(code.path, BLACK)),
  ];
}
