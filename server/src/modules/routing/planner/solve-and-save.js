import { isDeepStrictEqual } from 'node:util';

import { conflict, t } from '#platform';

import { lockRoutes } from '../itineraries.js';
import { search } from './pool.js';

const TRIES = 4;

/**
 * Solves a problem while holding no lock or connection, and saves the answer
 * only if the problem is still the same. If a stop was moved or finished in
 * the meantime, it starts again. `load` gives a state with a `problem`.
 */
export async function solveAndSave(ctx, name, { load, save }) {
  for (let tries = 0; tries < TRIES; tries++) {
    const { problem } = await load();
    const answer = await search(ctx, name, problem);

    const saved = await ctx.transaction(async () => {
      await lockRoutes(ctx);

      const state = await load();

      if (!isDeepStrictEqual(state.problem, problem)) return null;

      return { result: await save(state, answer) };
    });

    if (saved) return saved.result;
  }

  throw conflict(
    'routes_changed',
    t('The stops kept changing while they were being planned. Try again.'),
  );
}
