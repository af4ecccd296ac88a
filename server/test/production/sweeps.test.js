import { createSweeper } from '@curbloop/server/platform/sweeps';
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
