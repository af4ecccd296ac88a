import { createSweeper } from '@curbloop/server/platform/sweeps';
import { createNotifier } from '@curbloop/server/ports/notifier';
import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { stopSharedServer } from '../support/use-server.js';

// Its timers would be faked too.
beforeAll(stopSharedServer);

it("sweeps the other companies while one's sweep is stuck", async () => {
  const swept = [];

  async function sweep({ id }) {
    swept.push(id);

    if (id === 'stuck') await new Promise(() => {});
  }

  const database = { sql() {}, exclusively: (_name, work) => work() };

  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());

  createSweeper({
    ctx: { log: { warn() {} }, database, for: (company) => company },
    modules: [{ sweeps: [sweep] }],
    allCompanies: () => [{ id: 'stuck' }, { id: 'other' }],
  }).start();

  await vi.advanceTimersByTimeAsync(45_000);

  expect(swept).toEqual(['stuck', 'other', 'other']);
});

it('stops waiting for a text service that never answers', async () => {
  const { sendSms } = createNotifier(
    {},
    { sendSms: () => new Promise(() => {}) },
  );

  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());

  const failure = sendSms('customer', 'Hello', {}).catch((error) => error);

  await vi.advanceTimersByTimeAsync(60_000);

  expect(await failure).toMatchObject({ kind: 'unknown' });
});
