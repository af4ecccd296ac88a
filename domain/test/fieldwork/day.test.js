import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  summarizeDay,
  tallyStops,
  withEdits,
} from '../../src/fieldwork/day.js';

const at = (minute) => new Date(Date.UTC(2027, 0, 12, 14, minute));

const stops = ['a', 'b', 'c', 'd'].map((id, index) => ({
  id,
  sequence: index + 1,
  status: 'scheduled',
  bins: [{ type: 'trash', count: 2 }],
}));

const inOrder = (edits) =>
  edits.map(([action, jobId], minute) => ({
    action,
    jobId,
    at: at(minute),
    reason: 'Weather',
  }));

it('moves on past a stop that is done, skipped or left for later', () => {
  const edited = withEdits(
    stops,
    inOrder([
      ['complete', 'a'],
      ['start', 'b'],
      ['come-back', 'b'],
      ['skip', 'c'],
    ]),
  );

  expect(edited.map(({ id }) => id)).toEqual(['a', 'c', 'd', 'b']);
  expect(summarizeDay(edited)).toMatchObject({
    done: 1,
    skipped: 1,
    left: 2,
    binCount: 2,
    nextStop: { id: 'd', sequence: 3 },
    firstAt: at(0),
    lastAt: at(3),
  });
});

it('takes a stop that is under way as the next, wherever it stands', () => {
  const edited = withEdits(stops, inOrder([['start', 'c']]));

  expect(tallyStops(edited).nextStop.id).toBe('c');
});

it('loses no stop and undoes no completion, whatever the edits', () => {
  const edit = fc.tuple(
    fc.constantFrom('start', 'complete', 'skip', 'come-back'),
    fc.constantFrom('a', 'b', 'c', 'd', 'elsewhere'),
  );

  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const edited = withEdits(stops, inOrder(edits));

      expect(edited.map(({ id }) => id).sort()).toEqual(['a', 'b', 'c', 'd']);
      expect(edited.map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4]);

      for (const { id, status } of edited) {
        expect(status === 'done').toBe(
          edits.some(
            ([action, jobId]) => action === 'complete' && jobId === id,
          ),
        );
      }
    }),
    { seed: 12 },
  );
});
