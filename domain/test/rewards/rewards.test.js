import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { cleanCode, drawCode } from '../../src/codes.js';
import { seededRandom } from '../../src/random.js';
import { giftPath, groupCode } from '../../src/rewards/gift-cards.js';
import { isSameHousehold, progressOf } from '../../src/rewards/referrals.js';

const codes = fc.integer().map((seed) => {
  const random = seededRandom(seed);

  return drawCode(12, (below) => Math.floor(random() * below));
});

const forEveryCode = (check) =>
  fc.assert(fc.property(codes, check), { seed: 2027 });

describe('a code', () => {
  it('has no characters that look alike', () =>
    forEveryCode((code) => {
      expect(code).toMatch(/^[^01OIL\W]{12}$/);
    }));

  it('reads the same however it is typed or pasted', () =>
    forEveryCode((code) => {
      const grouped = groupCode(code);

      const spellings = [
        grouped.toLowerCase(),
        ` “${grouped}”.\n`,
        ...[' ', '\u00a0', '–', ' — ', '\u200b', '_'].map((gap) =>
          grouped.replaceAll('-', gap),
        ),
        `https://bins.example${giftPath('sparkle', code)}&utm_source=mail`,
      ];

      expect(new Set(spellings.map(cleanCode))).toEqual(new Set([code]));
    }));
});

it('takes two people who both lack a phone for two households', () => {
  const ana = { email: 'ana@example.com', phone: null, addressKey: '' };

  expect(isSameHousehold(ana, { ...ana, email: 'ben@example.com' })).toBe(
    false,
  );
  expect(isSameHousehold(ana, { email: ana.email })).toBe(true);
});

it.each([
  ['pending', 'waitlist', false, 'waiting'],
  ['pending', 'active', false, 'booked'],
  ['pending', 'cancelled', true, 'cleaned'],
  ['pending', 'cancelled', false, 'left'],
  ['rewarded', 'cancelled', true, 'rewarded'],
])(
  'shows a %s referral of a %s friend (cleaned: %s) as %s',
  (status, refereeStatus, wasCleaned, progress) => {
    expect(progressOf({ status, refereeStatus, wasCleaned })).toBe(progress);
  },
);
