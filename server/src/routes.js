import { PUBLIC, route } from '#platform';

import { modules } from './modules/index.js';
import { describeApi } from './platform/http/openapi.js';

const health = route('GET /health', {
  summary: 'Answers 200 while the server can reach its database',
  roles: PUBLIC,

  async handle(ctx) {
    await ctx.database.sql('SELECT 1');

    return { status: 'ok' };
  },
});

let openApi;

const description = route('GET /openapi.json', {
  summary: 'Describe this API in OpenAPI 3.1',
  roles: PUBLIC,
  limit: { name: 'openapi', points: 60, seconds: 60, perProcess: true },

  handle: () => (openApi ??= describeApi(routes)),
});

/** Every route of the API, each with the name of its module. */
export const routes = [
  { name: 'server', routes: [health, description] },
  ...modules,
].flatMap(({ name, routes = [] }) =>
  routes.map((each) => ({ ...each, module: name })),
);
