import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mergeEdit } from '../../src/schedule/job-merge.js';

const SCHEDULED = { status: 'scheduled', editedAt: null };
const STATUS_AFTER = {
  start: 'in_progress',
  skip: 'skipped',
  complete: 'done',
};

const at = (minute) =>
  new Date(Date.UTC(2027, 0, 12, 15, minute)).toISOString();

const edits = fc
  .array(fc.constantFrom('start', 'skip', 'complete'), {
    minLength: 1,
    maxLength: 6,
  })
  .map((actions) =>
    actions.map((action, minute) => ({
      action,
      at: at(minute),
      reason: 'No access',
      photoPaths: ['bin.jpg'],
    })),
  );

test('the last edit wins unless one completed the visit, however often they are replayed', () => {
  fc.assert(
    fc.property(edits, (made) => {
      const job = made.reduce(mergeEdit, SCHEDULED);
      const winner =
        made.find(({ action }) => action === 'complete') ?? made.at(-1);

      expect(job.status).toBe(STATUS_AFTER[winner.action]);
      expect(made.reduce(mergeEdit, job)).toEqual(job);
    }),
    { seed: 7 },
  );
});

test('an edit counts from when it was made, not from when it arrives', () => {
  const moved = { ...SCHEDULED, editedAt: at(30) };
  const skip = (minute) =>
    mergeEdit(moved, { action: 'skip', at: at(minute), reason: 'Weather' });

  expect(skip(0)).toEqual(moved);
  expect(skip(45).status).toBe('skipped');
});

test('only a completion changes a cancelled visit', () => {
  const cancelled = { status: 'cancelled', editedAt: at(30) };
  const after = (action) => mergeEdit(cancelled, { action, at: at(45) }).status;

  expect(['start', 'skip', 'complete'].map(after)).toEqual([
    'cancelled',
    'cancelled',
    'done',
  ]);
});
