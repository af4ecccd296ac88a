import { bubble, cleanBin, sparkle } from '../drawings.js';
import { lettering } from '../lettering.js';
import { lighten } from '../palette.js';
import { brandMark, offerPill } from '../parts.js';
import { circle, path, picture, rect, WHITE } from '../shapes.js';

const WINDOW = { x: 224, y: 22, width: 217, height: 244 };
const GROUND_WITH_HOLE =
  'M-9-9H480V297H-9ZM226 144a120 120 0 1 0 240 0a120 120 0 1 0-240 0Z';

const twoBins = (colors) => [
  rect(WINDOW, colors.pale),
  rect({ ...WINDOW, y: 208, height: 58 }, colors.soft),
  cleanBin({ x: 386, y: 218, scale: 0.72 }, colors.accent),
  cleanBin({ x: 308, y: 228, scale: 1.04 }, colors.main),
  sparkle(378, 76, 14, colors.main),
  sparkle(402, 96, 6, colors.main),
  sparkle(246, 140, 8, colors.main),
  sparkle(342, 56, 6, colors.accent),
];

/** The headline beside a round window, which shows two bins or the photo. */
export function spotlight(card) {
  const { colors, photo } = card;

  return [
    photo ? picture(photo, WINDOW) : twoBins(colors),
    path(GROUND_WITH_HOLE, colors.main, { fillRule: 'evenodd' }),
    circle(346, 144, 124, 'none', {
      stroke: lighten(colors.main, 0.2),
      strokeWidth: 9,
    }),
    bubble(254, 46, 15, WHITE),
    bubble(281, 20, 7, WHITE),
    bubble(250, 246, 9, WHITE),
    bubble(270, 266, 5, WHITE),

    brandMark(card, { x: 24, y: 20, width: 200 }, colors.onMain),
    lettering(
      card.headline,
      { x: 24, y: 62, width: 190, height: 136 },
      { size: 40, leading: 1.02, fill: colors.onMain },
    ),
    offerPill(card, { x: 24, y: 206, width: 196, height: 32 }),
    lettering(
      card.contact,
      { x: 24, y: 248, width: 208, height: 22 },
      { size: 10, fill: colors.onMain, isBold: false },
    ),
  ];
}
