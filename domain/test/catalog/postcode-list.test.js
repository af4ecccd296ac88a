import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readPostcodeList } from '../../src/postcode-list.js';
import { zoneForm } from '../../src/schemas/catalog.js';

describe('a pasted list of ZIP codes', () => {
  it.each([
    ['Atlanta, GA 30301\r\nBuckhead, GA 30305', ['30301', '30305']],
    ['02134, 02134-1001, 021341001', ['02134']],
    ['="07601"\t="07602"', ['07601', '07602']],
    ['- 30301\n- 30309', ['30301', '30309']],
    ['02134–02136', ['02134', '02135', '02136']],
    ['30301 to 30302', ['30301', '30302']],
  ])('reads %j', (text, postcodes) => {
    expect(readPostcodeList(text)).toEqual({ postcodes, unreadable: [] });
  });

  it.each(['2134', '303011', '30309-30301', '30301-99999', '30301-05'])(
    'names %s instead of guessing, and the form refuses it',
    (typed) => {
      const postcodes = `30318, ${typed}`;
      const { error } = zoneForm.safeParse({
        name: 'West',
        serviceWeekday: 1,
        postcodes,
      });

      expect(readPostcodeList(postcodes).unreadable).toEqual([typed]);
      expect(error.issues).toMatchObject([{ path: ['postcodes'] }]);
    },
  );

  it('gives the same ZIPs whatever separates them', () => {
    const zips = fc.uniqueArray(fc.stringMatching(/^\d{5}$/));
    const separators = fc.constantFrom(
      ',',
      '; ',
      ' ',
      '\n',
      '\t',
      ' | ',
      '/',
      ' and ',
      '\u00a0',
    );

    fc.assert(
      fc.property(zips, separators, (postcodes, separator) => {
        expect(readPostcodeList(postcodes.join(separator)).postcodes).toEqual(
          postcodes,
        );
      }),
      { seed: 1 },
    );
  });
});
