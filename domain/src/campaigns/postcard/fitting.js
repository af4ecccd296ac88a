/** SVG wraps no text, so lines are broken and sized here to fit their box. */
const SIZE_STEP = 0.5;
const SMALLEST = 3;

/** Type shrinks this far to keep a word whole, and then the word is split. */
const SMALLEST_FOR_A_WORD = 7;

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

/** A letter that isn't listed counts as one em, and an emoji as two. */
export const widthOf = (text, size = 1) =>
  [...text.normalize('NFD').replace(/\p{M}/gu, '')].reduce(
    (sum, letter) => sum + size * (WIDTHS.get(letter) ?? letter.length),
    0,
  );

/** Joins the pieces into as few lines as it can, each at most `ems` wide. */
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

export const wrap = (text, ems) =>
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

export function largestSize(from, downTo, fits) {
  let size = from;

  while (size > downTo && !fits(size)) size -= SIZE_STEP;

  return size;
}

/** The `{lines, size}` that fill a box. */
export function fitText(text, box, { size: largest, leading, isEven = true }) {
  const wordsFit = (size) =>
    wordsOf(text).every((word) => widthOf(word, size) <= box.width);
  const linesFit = (size) =>
    wrap(text, box.width / size).length * size * leading <= box.height;

  const withWholeWords = largestSize(largest, SMALLEST_FOR_A_WORD, wordsFit);
  const size = largestSize(withWholeWords, SMALLEST, linesFit);

  return { size, lines: (isEven ? wrapEvenly : wrap)(text, box.width / size) };
}
