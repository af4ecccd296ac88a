import { cleanBin, house, tree } from '../drawings.js';
import { lettering } from '../lettering.js';
import { lighten } from '../palette.js';
import { brandMark, offerSeal } from '../parts.js';
import { band, path, picture, placed, rect, WHITE } from '../shapes.js';

const LAWN = 234;
const CURB = 246;
const LOTS = [46, 152, 258, 364];

function lot(x, index, { main, deep, accent, soft }) {
  const isPlain = index % 2 === 0;
  const paint = isPlain
    ? { wall: WHITE, roof: main, door: accent, glass: soft }
    : { wall: lighten(main, 0.25), roof: deep, door: deep, glass: WHITE };

  return [
    tree(
      { x: x + 53, y: LAWN, scale: isPlain ? 1 : 0.85 },
      lighten(main, 0.5),
      deep,
    ),
    house({ x, y: LAWN, scale: isPlain ? 0.95 : 1.08 }, paint),
    cleanBin({ x: x + 33, y: CURB - 4, scale: 0.27 }, isPlain ? main : accent),
  ];
}

const snapshot = (photo) =>
  placed(
    { x: 322, y: 194, tilt: -3 },
    rect({ x: -84, y: -52, width: 168, height: 104, rx: 3 }, WHITE),
    picture(photo, { x: -79, y: -47, width: 158, height: 94 }),
  );

/** A row of houses with their bins out. A photo takes the last two lots. */
export function street(card) {
  const { colors, photo } = card;
  const lots = photo ? LOTS.slice(0, 2) : LOTS;

  return [
    rect(band(), colors.pale),
    path('M-9 196Q70 160 170 188T441 172V240H-9Z', colors.soft),
    rect(band({ top: LAWN }), WHITE),
    rect(band({ top: CURB }), colors.deep),
    lots.map((x, index) => lot(x, index, colors)),
    photo && snapshot(photo),

    brandMark(card, { x: 24, y: 16, width: 270 }, colors.ink),
    lettering(
      card.headline,
      { x: 24, y: 52, width: 282, height: 86 },
      { size: 39, leading: 1.02, fill: colors.ink },
    ),
    offerSeal(card, { x: 364, y: 72, tilt: 8 }),
    lettering(
      card.contact,
      { x: 24, y: 255, width: 384, height: 22 },
      { size: 11, fill: colors.onDeep, across: 'middle' },
    ),
  ];
}
