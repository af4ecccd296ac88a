import { bubble, cleanBin, sparkle } from '../drawings.js';
import { lettering } from '../lettering.js';
import { brandMark, qrTile } from '../parts.js';
import {
  band,
  BLACK,
  circle,
  line,
  path,
  picture,
  rect,
  WHITE,
} from '../shapes.js';

const TEAR = 292;
const STUB = `M${TEAR} 18H402Q414 18 414 30V258Q414 270 402 270H${TEAR}Z`;

const mascot = (colors) => [
  cleanBin({ x: 353, y: 142, scale: 0.7 }, colors.main),
  sparkle(396, 42, 9, WHITE),
  sparkle(310, 92, 6, WHITE),
  bubble(398, 108, 6, WHITE),
];

/** A ticket whose stub has the QR code. The offer leads, if there is one. */
export function ticket(card) {
  const { colors, photo, offer, headline, t } = card;
  const column = { x: 40, width: 232 };

  return [
    rect(band(), colors.main),
    rect({ x: 18, y: 18, width: TEAR - 6, height: 252, rx: 12 }, WHITE),
    path(STUB, colors.accent),
    line(`M${TEAR} 18V270`, colors.main, 3, { strokeDasharray: '0.1 7.9' }),
    circle(TEAR, 18, 11, colors.main),
    circle(TEAR, 270, 11, colors.main),

    brandMark(card, { ...column, y: 32 }, colors.ink),
    offer &&
      lettering(
        headline,
        { ...column, y: 72, height: 36 },
        { size: 15, fill: BLACK, isBold: false, down: 'end' },
      ),
    lettering(
      offer || headline,
      { ...column, y: 112, height: 104 },
      { size: 56, leading: 1, fill: colors.ink, down: 'start' },
    ),
    rect({ x: 40, y: 224, width: 40, height: 4, rx: 2 }, colors.accent),
    lettering(
      card.contact,
      { ...column, y: 234, height: 22 },
      { size: 10, fill: BLACK, isBold: false },
    ),

    photo
      ? picture(photo, { x: 311, y: 36, width: 84, height: 108 })
      : mascot(colors),
    qrTile(card, { x: 311, y: 154, size: 84 }),
    lettering(
      t('Scan to sign up'),
      { x: 305, y: 243, width: 96, height: 16 },
      { size: 10, fill: colors.onAccent, across: 'middle' },
    ),
  ];
}
