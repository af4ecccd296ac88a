import { addressBlock, lettering } from './lettering.js';
import { qrTile } from './parts.js';
import { BLACK, group, path, rect } from './shapes.js';

const GRAY = '#5F6B70';

// It ends above the strip that the post office keeps for its barcode.
const PANEL = 'M-9-9H198V220Q198 238 180 238H-9Z';

/** The size of a mailing label, and inside the postal limits at 9 × 6 too. */
const ADDRESS_BOX = { x: 216, y: 160, width: 180, height: 72 };

const STAMP = { x: 360, y: 18, width: 54, height: 62 };

export const addressedTo = (recipient, side) =>
  group(side, addressBlock(recipient, ADDRESS_BOX));

function pitch(card) {
  const { colors, t } = card;
  const column = { x: 20, width: 164 };
  const besideCode = { x: 104, width: 84 };

  return [
    path(PANEL, colors.pale),
    rect({ x: -9, y: -9, width: 207, height: 71 }, colors.main),
    rect({ x: -9, y: 62, width: 207, height: 3 }, colors.accent),
    lettering(
      card.backHeadline || card.companyName,
      { ...column, y: 15, height: 40 },
      { size: 17, fill: colors.onMain },
    ),
    lettering(
      card.message,
      { ...column, y: 72, width: 170, height: 72 },
      { size: 10, leading: 1.3, fill: BLACK, isBold: false, isEven: false },
    ),

    qrTile(card, { x: 20, y: 150, size: 76 }),
    lettering(
      t('Scan for your price and first date'),
      { ...besideCode, y: 153, height: 40 },
      { size: 11, fill: colors.ink, down: 'end' },
    ),
    lettering(
      card.otherWay,
      { ...besideCode, y: 197, height: 30 },
      { size: 9, leading: 1.2, fill: BLACK, isBold: false, down: 'start' },
    ),
  ];
}

function postage({ companyName, returnAddress, colors, t }) {
  const column = { x: ADDRESS_BOX.x, width: 132 };

  return [
    lettering(
      companyName,
      { ...column, y: 14, height: 20 },
      { size: 10, fill: colors.ink, down: 'end' },
    ),
    lettering(
      returnAddress,
      { ...column, y: 36, height: 42 },
      { size: 8, leading: 1.3, fill: GRAY, isBold: false, down: 'start' },
    ),

    rect(STAMP, 'none', {
      rx: 3,
      stroke: GRAY,
      strokeWidth: 0.5,
      strokeDasharray: '2 2',
    }),
    lettering(
      t('Place stamp here'),
      { ...STAMP, x: STAMP.x + 10, width: STAMP.width - 20 },
      { size: 7, leading: 1.3, fill: GRAY, isBold: false, across: 'middle' },
    ),
  ];
}

export const back = (card) => [pitch(card), postage(card)];
