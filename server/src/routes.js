import { PUBLIC, route } from '#platform';

import { modules } from './modules/index.js';

const health = route('GET /health', {
  summary: 'Answers 200 while the server can reach its database',
  roles: PUBLIC,

  async handle(ctx) {
    await ctx.database.sql('SELECT 1');

    return { status: 'ok' };
  },
});

/** Every route of the API, each with the name of its module. */
export const routes = [
  { name: 'server', routes: [health] },
  ...modules,
].flatMap(({ name, routes = [] }) =>
  routes.map((each) => ({ ...each, module: name })),
);
