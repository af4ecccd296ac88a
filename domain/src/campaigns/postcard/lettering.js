/** SVG wraps no text, so lines are broken and sized here to fit their box. */
import { BLACK, group, shape } from './shapes.js';

const FONT = 'Helvetica, Arial, sans-serif';
const SIZE_STEP = 0.5;

// In ems, for Helvetica and Arial in bold. Their regular weight is narrower.
const WIDTHS = new Map(
  [
    [0.28, " ',./\\|Iijl·’"],
    [0.335, '!()-:;[]ft'],
    [0.39, '*r{}'],
    [0.56, '"#$0123456789_Jaceksvxyz'],
    [0.615, '+<=>?FLTZbdghnopqu'],
    [0.67, 'EPSVXY'],
    [0.725, '&ABCDHKNRU'],
    [0.78, 'GOQw'],
    [0.89, '%Mm'],
  ].flatMap(([width, letters]) => [...letters].map((each) => [each, width])),
);

export const widthOf = (text, size = 1) =>
  [...text.normalize('NFD').replace(/\p{M}/gu, '')].reduce(
    (sum, letter) => sum + size * (WIDTHS.get(letter) ?? letter.length),
    0,
  );

function pack(pieces, glue, ems) {
  const lines = [];

  for (const piece of pieces) {
    const longer = lines.length > 0 && lines.at(-1) + glue + piece;

    if (longer && widthOf(longer) <= ems) lines[lines.length - 1] = longer;
    else lines.push(piece);
  }

  return lines;
}

const wordsOf = (text) => text.split(/[^\S\u00A0]+/).filter(Boolean);

/** A word that is wider than the line breaks after a hyphen or slash if it can. */
function split(word, ems) {
  const pieces = word
    .match(/[^-/]+[-/]*|[-/]+/g)
    .flatMap((piece) => (widthOf(piece) > ems ? [...piece] : piece));

  return pack(pieces, '', ems);
}

const wrap = (text, ems) =>
  pack(
    wordsOf(text).flatMap((word) => split(word, ems)),
    ' ',
    ems,
  );

/** As many lines as `wrap` gives, but of even length. */
function wrapEvenly(text, ems) {
  const count = wrap(text, ems).length;
  const longestWord = Math.max(...wordsOf(text).map((word) => widthOf(word)));
  const holds = (room) =>
    room >= longestWord && wrap(text, room).length === count;

  let room = ems;

  while (count > 1 && holds(room - 0.5)) room -= 0.5;

  return wrap(text, room);
}

function largestSize(from, downTo, fits) {
  let size = from;

  while (size > downTo && !fits(size)) size -= SIZE_STEP;

  return size;
}

/** The `{lines, size}` that fill a box. A word is split only in small type. */
export function fitText(text, box, { size: largest, leading, isEven = true }) {
  const wordsFit = (size) =>
    wordsOf(text).every((word) => widthOf(word, size) <= box.width);
  const linesFit = (size) =>
    wrap(text, box.width / size).length * size * leading <= box.height;

  const size = largestSize(largestSize(largest, 7, wordsFit), 3, linesFit);

  return { size, lines: (isEven ? wrapEvenly : wrap)(text, box.width / size) };
}

const SHARES = { start: 0, middle: 0.5, end: 1 };

function setLines({ lines, size }, box, style) {
  const { fill, leading, isBold, across = 'start', down = 'middle' } = style;

  const pitch = size * leading;
  const top = box.y + (box.height - lines.length * pitch) * SHARES[down];
  const firstBaseline = top + pitch / 2 + size * 0.35;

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

/** Text in a box, at `size` or as much smaller as it takes to fit. */
export function lettering(text, box, given) {
  const style = { leading: 1.12, isBold: true, ...given };

  return setLines(fitText(text, box, style), box, style);
}

const ADDRESS = { size: 11, smallest: 8, leading: 1.15 };

/** Sorting machines need 8 pt, so a name that won't fit is cut, not shrunk. */
export function addressBlock({ name, streetLine, townLine }, box) {
  const { leading } = ADDRESS;
  const roomAt = (size) => Math.floor(box.height / (size * leading));
  const partsAt = (size) =>
    [name, streetLine, townLine].map((part) => wrap(part, box.width / size));

  const size = largestSize(
    ADDRESS.size,
    ADDRESS.smallest,
    (tried) => partsAt(tried).flat().length <= 3,
  );
  const [names, streets, towns] = partsAt(size);

  const room = roomAt(size) - towns.length;
  const street = streets.slice(0, Math.max(1, room - 1));
  const lines = [
    ...names.slice(0, Math.max(0, room - street.length)),
    ...street,
    ...towns,
  ];

  return setLines({ lines, size }, box, { fill: BLACK, leading });
}
