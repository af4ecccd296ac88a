import { printDocument } from '@curbloop/domain/campaigns/postcard/documents';
import { drawPostcard } from '@curbloop/domain/campaigns/postcard/draw';
import { PRINT_FORMATS } from '@curbloop/domain/campaigns/postcard/formats';
import { LAYOUTS, startingDesign } from '@curbloop/domain/campaigns/postcards';
import { createFormat } from '@curbloop/domain/format';
import { renderTemplate } from '@curbloop/domain/notices/templates';
import { expect, test } from '@playwright/test';

import { printToPdf } from './support/pdf.js';

const INCH = 72;
const BLEED = INCH / 8;

const RECIPIENT = {
  name: '<b>& Maximiliana Wolfeschlegelsteinhausenbergerdorff-Montgomery of the WWW Homeowners Association',
  streetLine: '12345 Martin Luther King Jr Memorial Blvd NW Apt 1204',
  townLine: 'Atlanta GA 30301',
};

function htmlOf(formatName, layout, count = 1) {
  const t = (text, values) => renderTemplate(text, values ?? {});
  const design = {
    ...startingDesign(layout, t),
    headline:
      '<b>& The most extraordinarily thorough bin cleaning in all of Georgia',
    offer: 'W'.repeat(40),
    message: 'We wash & deodorize. '.repeat(10),
  };

  return printDocument(PRINT_FORMATS[formatName], {
    title: '</title><b>&',
    recipients: Array(count).fill(RECIPIENT),
    sides: drawPostcard(design, {
      t,
      format: createFormat('en', 'UTC'),
      link: 'https://curbloop.test/join/greater-atlanta-bins?source=postcard-1',
      company: {
        name: '<b>& Greater Metropolitan Atlanta Bin and Dumpster Sanitation Company',
        postalAddress:
          '100 Depot Way, Building 4, Suite 1200, Atlanta, GA 30318',
      },
    }),
  });
}

/** Each page's shapes and lines of text, in points from the page's corner. */
const measure = (page) =>
  page.locator('section').evaluateAll((sections) => {
    const { ownerDocument } = sections[0];

    for (const use of ownerDocument.querySelectorAll('use')) {
      const artwork = ownerDocument.querySelector(use.getAttribute('href'));

      use.replaceWith(artwork.cloneNode(true));
    }

    return sections.map((section) => {
      const origin = section.getBoundingClientRect();
      const points = (pixels) => Math.round(pixels * 7.5) / 10;

      return [...section.querySelectorAll('text, rect, path')].map((mark) => {
        const box = mark.getBoundingClientRect();

        return {
          text: mark.textContent,
          size: Number(mark.getAttribute('font-size')),
          isArtwork: Boolean(mark.closest('#front, #back')),
          left: points(box.left - origin.left),
          right: points(box.right - origin.left),
          top: points(box.top - origin.top),
          bottom: points(box.bottom - origin.top),
        };
      });
    });
  });

const textIn = (marks) => marks.filter(({ text }) => text);
const addressIn = (marks) =>
  textIn(marks).filter(({ isArtwork }) => !isArtwork);

const isWithin = (box) => (mark) =>
  mark.left >= box.left - 1 &&
  mark.right <= box.right + 1 &&
  mark.top >= box.top - 1 &&
  mark.bottom <= box.bottom + 1;

const outside = (box, marks) => marks.filter((mark) => !isWithin(box)(mark));

function expectMailable(lines) {
  const words = lines.map(({ text }) => text).join(' ');

  expect(words).toMatch(/^<b>& Maximiliana/);
  expect(words).toContain(`${RECIPIENT.streetLine} ${RECIPIENT.townLine}`);
  expect(lines.filter(({ size }) => size < 8)).toEqual([]);
}

const CARDS = [
  ...Object.keys(LAYOUTS).map((layout) => ['card', layout, 6, 4]),
  ['large', 'spotlight', 9, 6],
];

for (const [formatName, layout, wide, high] of CARDS) {
  test(`a ${wide} by ${high} ${layout} card has its bleed, and keeps to the postal zones`, async ({
    page,
  }) => {
    const [right, bottom] = [BLEED + wide * INCH, BLEED + high * INCH];
    const paper = { width: right + BLEED, height: bottom + BLEED };

    const sizes = await printToPdf(page, htmlOf(formatName, layout));
    const [front, back] = await measure(page);

    const safe = {
      left: 2 * BLEED,
      top: 2 * BLEED,
      right: right - BLEED,
      bottom: bottom - BLEED,
    };
    const addressZone = {
      left: BLEED + INCH / 2,
      right: right - INCH / 2,
      top: bottom - 2.75 * INCH,
      bottom: bottom - 0.625 * INCH,
    };
    const isOnBarcode = (mark) =>
      mark.right > right - 4.75 * INCH && mark.bottom > bottom - 0.625 * INCH;
    const bleeds = (mark) =>
      mark.left <= 0 && mark.top <= 0 && mark.right >= paper.width;

    expect(sizes).toEqual(
      Array(2).fill({
        width: expect.closeTo(paper.width, 0),
        height: expect.closeTo(paper.height, 0),
      }),
    );
    expect(front.some(bleeds)).toBe(true);
    expect(outside(safe, textIn([...front, ...back]))).toEqual([]);
    expect(outside(addressZone, addressIn(back))).toEqual([]);
    expect(back.filter(isOnBarcode)).toEqual([]);
    expectMailable(addressIn(back));
    await expect(page.locator('b')).toHaveCount(0);
  });
}

test('Letter sheets hold two cards, centered between crop marks', async ({
  page,
}) => {
  const sizes = await printToPdf(page, htmlOf('letter', 'ticket', 3));
  const pages = await measure(page);

  const cropMarks = pages.map((marks) =>
    marks.filter(({ text, isArtwork }) => !text && !isArtwork),
  );

  expect(sizes).toEqual(Array(4).fill({ width: 612, height: 792 }));
  expect(cropMarks.map(({ length }) => length)).toEqual([2, 2, 1, 1]);
  expect(cropMarks[1]).toEqual(cropMarks[0]);
  expect(cropMarks[0][0].left + cropMarks[0][0].right).toBeCloseTo(612, 0);
});

test('labels fall on Avery 5160, inside their padding', async ({ page }) => {
  const sizes = await printToPdf(page, htmlOf('labels', 'ticket', 31));
  const [sheet] = await measure(page);

  const labels = Array.from({ length: 30 }, (_, index) => {
    const left = 13.5 + (index % 3) * 198 + 9;
    const top = 36 + Math.floor(index / 3) * 72 + 9;
    const box = { left, top, right: left + 171, bottom: top + 54 };

    return { left, lines: sheet.filter(isWithin(box)) };
  });

  expect(sizes).toEqual(Array(2).fill({ width: 612, height: 792 }));
  expect(labels.flatMap(({ lines }) => lines)).toHaveLength(sheet.length);

  for (const { left, lines } of labels) {
    expect(lines[0].left).toBeCloseTo(left, 0);
    expectMailable(lines);
  }
});
