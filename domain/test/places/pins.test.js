import { describe, expect, it } from 'vitest';

import { houseNumberValue, interpolate } from '../../src/places/interpolate.js';
import {
  improvesPin,
  isApproximate,
  PIN_SOURCES,
} from '../../src/places/pins.js';

const pin = (source, more) => ({
  lat: 33.8,
  lng: -84.4,
  source,
  accuracy: 5,
  ...more,
});

describe('a pin', () => {
  it('gives way to every better source, and to no worse one', () => {
    PIN_SOURCES.forEach((better, rank) => {
      for (const worse of PIN_SOURCES.slice(rank + 1)) {
        expect(improvesPin(pin(worse), pin(better))).toBe(true);
        expect(improvesPin(pin(better), pin(worse))).toBe(false);
      }
    });
  });

  it('can be placed by hand again, but does not follow the truck', () => {
    expect(improvesPin(pin('manual'), pin('manual'))).toBe(true);
    expect(improvesPin(pin('driver_gps'), pin('driver_gps'))).toBe(false);
  });

  it.each([
    ['a blurred fix', 'postcode', { accuracy: 80 }],
    ['a fix of unknown accuracy', 'postcode', { accuracy: undefined }],
    ['a fix in the next county', 'postcode', { lat: 34.2 }],
    ['a fix a mile from its neighbours', 'interpolated', { lat: 33.815 }],
  ])('ignores %s', (_, source, fix) => {
    expect(improvesPin(pin(source), pin('driver_gps', fix))).toBe(false);
  });

  it('is approximate when estimated, at the centre, or missing', () => {
    expect([...PIN_SOURCES, null].filter(isApproximate)).toEqual([
      'interpolated',
      'postcode',
      null,
    ]);
  });
});

describe('interpolation', () => {
  const street = [
    { number: '100', lat: 33.8, lng: -84.4 },
    { number: '125', lat: 33.8003, lng: -84.399 },
    { number: '200', lat: 33.8, lng: -84.396 },
  ];

  it('keeps to the same side of the street', () => {
    expect(interpolate('150', street)).toEqual({
      lat: 33.8,
      lng: expect.closeTo(-84.398, 6),
    });
  });

  it('invents nothing past the ends, or across a long gap', () => {
    expect(interpolate('98', street)).toBeNull();
    expect(interpolate('202', street)).toBeNull();
    expect(
      interpolate('150', [street[0], { number: '200', lat: 33.9, lng: -84.4 }]),
    ).toBeNull();
  });

  it('reads letters, halves and grids in house numbers', () => {
    expect(
      ['221B', '357 1/2', '37-12', 'N64W23760'].map(houseNumberValue),
    ).toEqual([221, 357, 3712, 23760]);
  });
});
