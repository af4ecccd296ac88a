import { parseAddress } from '@curbloop/server/modules/places';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const keyOf = (text) => parseAddress(text).key;

describe('a typed address', () => {
  it.each([
    ['418 maple ave atlanta ga 30301-1234', '418 Maple Ave, Atlanta, GA 30301'],
    ['418 Maple Ave 30301', '418 Maple Ave, Atlanta, GA 30301'],
    [
      '418 McKay St\nAtlanta, Georgia 30301\nUSA',
      '418 McKay St, Atlanta, GA 30301',
    ],
    ['221-b Baker St Vinings GA 30301', '221B Baker St, Vinings, GA 30301'],
    ['100 Peachtree St. N.E. 30301', '100 Peachtree St NE, Atlanta, GA 30301'],
    ['12½ E 500 N Logan UT 84321', '12 1/2 E 500 N, Logan, UT 84321'],
    ['Apt 2, 5 Oak St, 30301', '5 Oak St Apt 2, Atlanta, GA 30301'],
    ['5 Oak St, Rear, Atlanta, GA 30301', '5 Oak St Rear, Atlanta, GA 30301'],
    [
      '5 Oak St, The Cottage, Atlanta, GA 30301',
      '5 Oak St, The Cottage, Atlanta, GA 30301',
    ],
    ['12 Pine Ct 06103', '12 Pine Ct, Hartford, CT 06103'],
    ['12 Main St NE Omaha NE 68102', '12 Main St NE, Omaha, NE 68102'],
    ['9 US Route 302 Berlin VT 05641', '9 US Route 302, Berlin, VT 05641'],
    ['5 Oak St PO Box 4 Atlanta GA 30301', '5 Oak St, Atlanta, GA 30301'],
    ['1 Far Rd, Faraway, AK 99999', '1 Far Rd, Faraway, AK 99999'],
  ])('%j is tidied, and reads the same again', (typed, line) => {
    expect(parseAddress(typed).line).toBe(line);
    expect(parseAddress(line)).toEqual(parseAddress(typed));
  });

  it.each([
    ['31 Onward Street', '31 ONWARD ST'],
    ['8 North Main St.', '8 N MAIN STREET'],
    ['8 St. James Pl', '8 SAINT JAMES PLACE'],
    ['8 First Ave', '8 1ST AVENUE'],
    ["8 O'Neil Dr", '8 ONEIL DRIVE'],
    ['8 Peña Blvd', '8 PENA BOULEVARD'],
    ['8 East 870 North', '8 E 870 N'],
    ['8 Oak St #2b', '8 Oak Street Apartment 2B'],
  ])('%s is the same home as %s', (one, other) => {
    expect(keyOf(`${one}, 30301`)).toBe(keyOf(`${other} Atlanta GA 30301`));
  });

  it.each([
    ['8 Oak St', '8 Oak Ave'],
    ['8 N Main St', '8 S Main St'],
    ['8 E St', '8 East St'],
    ['8 Oak St Apt 1', '8 Oak St Apt 2'],
    ['8 E 500 N', '8 N 500 E'],
  ])('%s is not %s', (one, other) => {
    expect(keyOf(`${one}, 30301`)).not.toBe(keyOf(`${other}, 30301`));
  });

  it.each([
    ['12345 Main St', 'no_postcode'],
    ['Atlanta, GA 30301', 'no_street'],
    ['12 30301', 'no_street'],
    ['P.O. Box 12, Atlanta, GA 30301', 'po_box'],
  ])('%s is unusable', (typed, problem) => {
    expect(parseAddress(typed).problem).toBe(problem);
  });

  it('is either read or refused, whatever is typed', () => {
    const word = fc.oneof(
      fc.constantFrom(
        '12',
        'St',
        'N',
        'Apt',
        '#',
        ',',
        'GA',
        'Ct',
        '1/2',
        'Oak',
      ),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );

    fc.assert(
      fc.property(fc.array(word, { maxLength: 8 }), (words) => {
        const { problem, key } = parseAddress(`12 ${words.join(' ')} 30301`);

        expect(problem ?? key).toBeTruthy();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
