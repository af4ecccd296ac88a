import { ADDRESS_BOX } from './address.js';
import { lettering } from './lettering.js';
import { qrTile } from './parts.js';
import { band, BLACK, path, rect } from './shapes.js';

const GRAY = '#5F6B70';

// It ends above the strip that the post office keeps for its barcode.
const PANEL = 'M-9-9H198V220Q198 238 180 238H-9Z';
const PANEL_WIDTH = 207;

const STAMP = { x: 360, y: 18, width: 54, height: 62 };

function pitch(card) {
  const { colors, t } = card;
  const column = { x: 20, width: 164 };
  const besideCode = { x: 104, width: 84 };

  return [
    path(PANEL, colors.pale),
    rect({ ...band({ bottom: 62 }), width: PANEL_WIDTH }, colors.main),
    rect(
      { ...band({ top: 62, bottom: 65 }), width: PANEL_WIDTH },
      colors.accent,
    ),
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
      { ...STAMP, x: STAMP.x + 8, width: STAMP.width - 16 },
      { size: 7, leading: 1.3, fill: GRAY, isBold: false, across: 'middle' },
    ),
  ];
}

export const back = (card) => [pitch(card), postage(card)];
