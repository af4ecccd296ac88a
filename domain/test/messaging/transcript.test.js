import fc from 'fast-check';
import { expect, it } from 'vitest';

import { rowsOf } from '../../src/messaging/rows.js';
import {
  latestOf,
  withChanges,
  withLiveMessage,
  withPage,
} from '../../src/messaging/transcript.js';

/** A thread on a server, whose answers arrive late, twice or never. */
function simulate(steps) {
  const messages = [];
  const inFlight = [];

  let revision = 0;
  let held = { items: [], revision, hasOlder: false };

  function write(seq) {
    const message = { id: seq, seq, revision: (revision += 1) };

    messages[seq - 1] = message;
    inFlight.push(() => withLiveMessage(held, message));
  }

  function askForChanges() {
    const items = messages.filter((each) => each.revision > held.revision);
    const changes = { items, revision };

    return () => withChanges(held, changes);
  }

  function askForOlder() {
    const edge = held.items[0].seq;
    const older = messages.slice(0, edge - 1);
    const page = {
      items: older.slice(-2),
      revision,
      nextCursor: older.length > 2,
    };

    return () =>
      held.items[0].seq === edge ? withPage(held, 'hasOlder', page) : held;
  }

  const acts = {
    send: () => write(messages.length + 1),
    edit: (pick) => messages.length > 0 && write((pick % messages.length) + 1),
    catchUp: () => (held = askForChanges()()),
    scrollBack: () => held.hasOlder && inFlight.push(askForOlder()),
    trim: () => (held = latestOf(held, 2)),
    deliver: (pick) => (held = inFlight.at(-1 - (pick % 4))?.() ?? held),
  };

  for (const [act, pick] of steps) acts[act](pick);

  acts.catchUp();

  return { held, messages };
}

it('matches the server after one catch-up, whatever was lost, late or doubled', () => {
  const step = fc.tuple(
    fc.constantFrom('send', 'edit', 'catchUp', 'scrollBack', 'trim', 'deliver'),
    fc.nat(),
  );

  fc.assert(
    fc.property(fc.array(step, { minLength: 40, maxLength: 120 }), (steps) => {
      const { held, messages } = simulate(steps);

      expect(held.items).toEqual(
        held.hasOlder ? messages.slice(-held.items.length) : messages,
      );
    }),
    { seed: 5, numRuns: 300 },
  );
});

it("divides days by the company's clock, and marks the first unread message", () => {
  const message = (seq, senderId, time) => ({
    seq,
    senderId,
    kind: 'text',
    sentAt: `2027-01-12T${time}:00Z`,
  });

  const rows = rowsOf(
    [
      message(1, 'sam', '04:57'),
      message(2, 'sam', '04:59'),
      message(3, 'me', '05:01'),
      message(4, 'sam', '05:02'),
    ],
    {
      timeZone: 'America/New_York',
      userId: 'me',
      readSeq: 2,
      openedAt: new Date('2027-01-13'),
    },
  );

  expect(rows).toMatchObject([
    { day: '2027-01-11', isInRun: false },
    { day: null, isInRun: true },
    { day: '2027-01-12', isFirstNew: false },
    { day: null, isFirstNew: true },
  ]);
});
