import Color from 'color';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { identifySteps, STEP_FIELDS } from '../../src/campaigns/drips.js';
import { fitText, widthOf } from '../../src/campaigns/postcard/fitting.js';
import { paletteOf } from '../../src/campaigns/postcard/palette.js';
import { READY_MADE } from '../../src/campaigns/ready-made.js';
import { templateProblem } from '../../src/notices/templates.js';

const SEEDED = { seed: 5160, numRuns: 100 };

it('knows steps again when they come back without their ids', () => {
  const hello = { delayDays: 0, channel: 'sms', template: 'Hello' };
  const tips = { delayDays: 3, channel: 'email', template: 'Tips' };

  const steps = identifySteps(
    [
      { delayDays: 1, channel: 'sms', template: 'Brand new' },
      { ...tips, template: 'Better tips' },
      { ...hello, delayDays: 9 },
    ],
    [
      { ...hello, id: 'hello' },
      { ...tips, id: 'tips' },
    ],
    () => 'new',
  );

  expect(steps.map(({ id }) => id)).toEqual(['new', 'tips', 'hello']);
});

it.each(Object.values(READY_MADE))(
  'can fill in every step of $name',
  ({ steps }) => {
    for (const { subject = '', template } of steps) {
      expect(templateProblem(subject + template, STEP_FIELDS)).toBeNull();
    }
  },
);

it('fits any headline in its box, and loses none of it', () => {
  const box = { width: 190, height: 64 };
  const letters = (text) => text.replace(/\s/g, '');

  fc.assert(
    fc.property(fc.string({ maxLength: 70, size: 'max' }), (headline) => {
      const { lines, size } = fitText(headline, box, { size: 40, leading: 1 });

      expect(letters(lines.join(''))).toBe(letters(headline));
      expect(lines.length * size).toBeLessThanOrEqual(box.height);

      for (const line of lines) {
        expect(widthOf(line, size)).toBeLessThan(box.width + 0.01);
      }
    }),
    SEEDED,
  );
});

it('keeps words readable on any two colors', () => {
  const hex = fc.nat(0xffffff).map((number) => Color(number).hex());

  fc.assert(
    fc.property(hex, hex, (color, accent) => {
      const colors = paletteOf({ color, accent });
      const pairs = {
        ink: 'pale',
        onMain: 'main',
        onDeep: 'deep',
        onAccent: 'accent',
      };

      for (const [ink, ground] of Object.entries(pairs)) {
        expect(
          Color(colors[ink]).contrast(Color(colors[ground])),
        ).toBeGreaterThanOrEqual(4.5);
      }
    }),
    SEEDED,
  );
});
