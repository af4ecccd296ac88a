/** Where cards and labels stand on each kind of paper. */
import { msg } from '../../language.js';
import { inGroupsOf, LETTER } from '../../paper.js';
import { addressBlock, addressedTo } from './address.js';
import { BLACK, BLEED, CARD, path, shape } from './shapes.js';

/** Centered, so that fronts and backs meet when flipped on the long edge. */
const LETTER_SLOTS = [72, 432].map((y) => ({ x: 90, y }));
const CROP_MARK = { gap: 13, length: 14 };

const AVERY_5160 = {
  columns: 3,
  perSheet: 30,
  left: 13.5,
  top: 36,
  width: 189,
  height: 72,
  pitch: 198,
  padding: 9,
};

const withBleed = (scale) => ({
  width: CARD.width * scale + 2 * BLEED,
  height: CARD.height * scale + 2 * BLEED,
});

/** One side of one card, whose trimmed corner is at `x` and `y`. */
function side(name, recipient, { x, y, scale = 1 }) {
  const { width, height } = withBleed(scale);
  const view = [-BLEED, -BLEED, width, height].map((each) => each / scale);
  const artwork = shape('use', { href: `#${name}` });

  return shape(
    'svg',
    { x: x - BLEED, y: y - BLEED, width, height, viewBox: view.join(' ') },
    name === 'back' && recipient ? addressedTo(recipient, artwork) : artwork,
  );
}

/** The front comes once, since a photo on every other page is slow to print. */
const cardPages = (scale) => (recipients) => {
  const corner = { x: BLEED, y: BLEED, scale };

  return [
    side('front', null, corner),
    ...(recipients ?? [null]).map((each) => side('back', each, corner)),
  ];
};

function cropMarks({ x, y }) {
  const { gap, length } = CROP_MARK;
  const [right, bottom] = [x + CARD.width, y + CARD.height];

  const marks = [
    ...[x, right].map(
      (at) => `M${at} ${y - gap}v${-length}M${at} ${bottom + gap}v${length}`,
    ),
    ...[y, bottom].map(
      (at) => `M${x - gap} ${at}h${-length}M${right + gap} ${at}h${length}`,
    ),
  ];

  return path(marks.join(''), 'none', { stroke: BLACK, strokeWidth: 0.4 });
}

const letterPages = (recipients) =>
  inGroupsOf(LETTER_SLOTS.length, recipients ?? [null, null]).flatMap((pair) =>
    ['front', 'back'].map((name) =>
      pair.map((recipient, index) => [
        side(name, recipient, LETTER_SLOTS[index]),
        cropMarks(LETTER_SLOTS[index]),
      ]),
    ),
  );

function label(recipient, index) {
  const { columns, left, top, width, height, pitch, padding } = AVERY_5160;

  return addressBlock(recipient, {
    x: left + (index % columns) * pitch + padding,
    y: top + Math.floor(index / columns) * height + padding,
    width: width - 2 * padding,
    height: height - 2 * padding,
  });
}

const labelPages = (recipients) =>
  inGroupsOf(AVERY_5160.perSheet, recipients).map((sheet) => sheet.map(label));

/**
 * `layOut(recipients)` gives each page's drawing. `perFile` keeps a document
 * small enough for a phone to make.
 */
export const PRINT_FORMATS = {
  card: {
    label: msg('6 × 4 cards'),
    hint: msg(
      'For a print shop: the front once, then each back, with a 1/8 inch bleed.',
    ),
    page: withBleed(1),
    perFile: 500,
    layOut: cardPages(1),
  },
  large: {
    label: msg('9 × 6 cards'),
    hint: msg(
      'With a 1/8 inch bleed. This size gets the card rate only in bulk mail.',
    ),
    page: withBleed(1.5),
    perFile: 500,
    layOut: cardPages(1.5),
  },
  letter: {
    label: msg('Letter sheets'),
    hint: msg(
      'Two cards a sheet, with crop marks. Print both sides at 100%, flipped on the long edge.',
    ),
    page: LETTER,
    perFile: 50,
    layOut: letterPages,
  },
  labels: {
    label: msg('Mailing labels'),
    hint: msg('Avery 5160, 30 to a sheet. Print at 100%.'),
    page: LETTER,
    perFile: 3000,
    layOut: labelPages,
  },
};
