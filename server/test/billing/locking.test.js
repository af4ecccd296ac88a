import { expect, it } from 'vitest';

import { useServer } from '../support/use-server.js';
import { startStory } from './story.js';

const server = useServer();

const WAITING = `SELECT 1 FROM pg_locks
  WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`;

it.each([
  ['a pause', (story) => story.post('pause', {})],
  ['a visit', (story) => story.visit()],
])(
  'has %s wait for a charge, holding nothing that the charge locks next',
  async (_, act) => {
    const { sql, transaction } = server.ctx.database;
    const story = await startStory(server);
    let acting;

    await story.post('cancel', {});
    await story.post('subscription', { planId: story.plan.id });
    await server.finishJobs();

    await transaction(async () => {
      await sql(
        'SELECT FROM subscriptions ORDER BY id LIMIT 1 FOR NO KEY UPDATE',
      );

      acting = act(story);

      await expect.poll(() => sql(WAITING)).not.toEqual([]);
      await sql(
        'SELECT FROM subscriptions, customers FOR NO KEY UPDATE NOWAIT',
      );
    });

    await expect(acting).resolves.toBeDefined();
  },
);
