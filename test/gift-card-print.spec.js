import { createFormat } from '@curbloop/domain/format';
import { giftCardSheets } from '@curbloop/domain/rewards/gift-card-sheets';
import { giftPath } from '@curbloop/domain/rewards/gift-cards';
import { translatorFor } from '@curbloop/server/platform/language';
import { expect, test } from '@playwright/test';

import { makePhoto } from '../server/test/support/company.js';
import { printToPdf } from './support/pdf.js';

const LETTER = { width: 612, height: 792 };
const POINTS_A_PIXEL = 72 / 96;

const appUrl = 'https://bins.wolfeschlegelsteinhausen.example';
const company = {
  name: `<b>&${'Wolfeschlegelsteinhausen '.repeat(3)}Bins`,
  slug: 'wolfeschlegelsteinhausen-bin-cleaning',
};

async function sheetsOf(count) {
  const logo = `data:image/jpeg;base64,${(await makePhoto()).toString('base64')}`;

  const cards = Array.from({ length: count }, (_, index) => {
    const code = `WWWWMMMMWW${22 + index}`;

    return {
      code,
      initialCents: 499_999,
      link: appUrl + giftPath(company.slug, code),
    };
  });

  return giftCardSheets(
    { cards, company, logo, appUrl },
    { t: translatorFor('en'), format: createFormat('en') },
  );
}

test('gift cards print ten to a Letter page, each on its Avery 5371 card', async ({
  page,
}) => {
  expect(await printToPdf(page, await sheetsOf(21))).toEqual([
    LETTER,
    LETTER,
    LETTER,
  ]);
  expect(await printToPdf(page, await sheetsOf(10))).toEqual([LETTER]);

  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('heading')).toHaveText(
    Array(10).fill(company.name),
  );

  const cards = await page.getByRole('article').all();

  for (const [index, card] of cards.entries()) {
    const { x, y, width, height } = await card.boundingBox();

    expect(
      [x, y, width, height].map((pixels) => pixels * POINTS_A_PIXEL),
    ).toEqual([
      54 + 252 * (index % 2),
      36 + 144 * Math.floor(index / 2),
      252,
      144,
    ]);
  }

  const overflowing = await cards[0]
    .locator('.face, .front, .words, footer, footer p')
    .evaluateAll((parts) =>
      parts
        .filter(
          (part) =>
            part.scrollWidth > part.clientWidth ||
            part.scrollHeight > part.clientHeight + 2,
        )
        .map((part) => part.className),
    );

  expect(overflowing).toEqual([]);
});
