import { tmpdir } from 'node:os';

import { createDevServer } from '@curbloop/dev/dev-server';

import { createDatabase } from './databases.js';

/** Migrates one database for the whole run. Each test server copies it. */
export default async function makeTemplate() {
  const template = await createDatabase(null);

  try {
    const { url } = template;
    const server = await createDevServer({ url, filesDir: tmpdir() });

    await server.close();
  } catch (error) {
    await template.drop();

    throw error;
  }

  process.env.TEST_TEMPLATE = template.name;

  return template.drop;
}
