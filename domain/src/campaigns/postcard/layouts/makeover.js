import { bubble, cleanBin, dirtyBin, foam, sparkle } from '../drawings.js';
import { lettering } from '../lettering.js';
import { lighten } from '../palette.js';
import { brandMark, offerSeal } from '../parts.js';
import { band, BLACK, circle, path, picture, rect, WHITE } from '../shapes.js';

const SUDS_LINE = 200;
const SCENE = band({ bottom: SUDS_LINE + 6 });
const MURK = '#DDD6C1';

const caption = (text, fill, across) =>
  lettering(
    text.toUpperCase(),
    { x: 20, y: 16, width: 392, height: 14 },
    { size: 10, fill, across },
  );

const beforeAndAfter = ({ colors, t }) => [
  rect(SCENE, MURK),
  path('M234-9H441V206H198Z', colors.main),
  circle(332, 108, 76, lighten(colors.main, 0.16)),
  dirtyBin({ x: 98, y: 178, scale: 0.94, tilt: -3 }),
  cleanBin({ x: 332, y: 178, scale: 0.98 }, colors.pale),
  sparkle(398, 66, 12, colors.accent),
  sparkle(276, 34, 8, colors.accent),
  sparkle(410, 92, 5, WHITE),
  bubble(400, 148, 10, WHITE),
  bubble(414, 124, 5, WHITE),
  bubble(268, 164, 7, WHITE),
  caption(t('Before'), BLACK, 'start'),
  caption(t('After'), colors.onMain, 'end'),
];

/** A dirty bin and a clean one, or the photo, over a bank of suds. */
export function makeover(card) {
  const { colors, photo } = card;

  return [
    photo ? picture(photo, SCENE) : beforeAndAfter(card),
    foam(SUDS_LINE),
    rect(band({ top: SUDS_LINE + 4 }), WHITE),
    offerSeal(
      card,
      photo ? { x: 364, y: 68, tilt: 8 } : { x: 216, y: 98, tilt: -8 },
    ),

    lettering(
      card.headline,
      { x: 24, y: 208, width: 228, height: 64 },
      { size: 29, leading: 1.02, fill: colors.ink },
    ),
    rect({ x: 262, y: 214, width: 1, height: 54 }, colors.soft),
    brandMark(card, { x: 276, y: 210, width: 140 }, colors.ink),
    lettering(
      card.contact,
      { x: 276, y: 245, width: 140, height: 24 },
      { size: 9, leading: 1.25, fill: BLACK, isBold: false, down: 'start' },
    ),
  ];
}
