import { bringDemoUpToDate } from '@curbloop/dev/demo/index';
import { DEMO } from '@curbloop/dev/demo/logins';
import { z } from 'zod';

import { createClient } from '../support/client.js';
import { startTestServer } from '../support/test-server.js';

export const NO_RECORD = '00000000-0000-4000-8000-000000000000';

const TEXT_BY_NAME = [
  [/email/i, 'someone@example.com'],
  [/phone/i, '404-555-0100'],
  [/postcode/i, '30301'],
  [/address/i, '12 Maple Ave, Atlanta, GA 30301'],
  [/timeZone/, 'America/Chicago'],
  [/^code$/, '123456'],
  [/./, 'Some plain text'],
];

const TEXT_BY_FORMAT = {
  date: '2027-01-12',
  'date-time': '2027-01-08T14:00:00Z',
};

/** A small demo company, so that every kind of record exists. */
export async function startDemo() {
  const server = await startTestServer({
    sweepsOnTimer: false,
    beforeListening: (unstarted) =>
      bringDemoUpToDate(unstarted, { customers: 100, historyDays: 60 }),
  });

  return openDemo(server);
}

/** The ways into a server that holds the demo company. */
export async function openDemo(server) {
  const signIn = async (role) =>
    createClient(
      server.url,
      await server.nobody.post('/auth/login', {
        email: DEMO.logins.find((login) => login.role === role).email,
        password: DEMO.password,
      }),
    );

  return { server, signIn, idOf: await createIdFinder(server) };
}

/** Finds a record from what a route calls it: `gift-cards` or `customerId`. */
async function createIdFinder({ ctx: { database } }) {
  const ids = new Map();
  const tables = await database.sql(
    `SELECT table_name::text AS name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = 'id'
     ORDER BY length(table_name), table_name`,
  );

  for (const { name } of tables) {
    const [row] = await database.sql(
      `SELECT id FROM ${name} ORDER BY id DESC LIMIT 1`,
    );

    if (row) ids.set(name.replaceAll('_', ''), row.id);
  }

  return (word) => {
    const stem = word.replace(/Ids?$|e?s$|-/g, '').toLowerCase();
    const wanted = stem.replace('driver', 'member');

    return [...ids].find(([table]) => table.includes(wanted))?.[1] ?? NO_RECORD;
  };
}

function sampleOf(schema, name, idOf) {
  const [choice] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];

  if (choice) return sampleOf(choice, name, idOf);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;

  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((key) => [
          key,
          sampleOf(schema.properties?.[key] ?? {}, key, idOf),
        ]),
      );
    case 'array':
      return [sampleOf(schema.items ?? {}, name, idOf)];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return Math.max(1, schema.minimum ?? 1);
    default:
      return schema.format === 'uuid'
        ? idOf(name)
        : (TEXT_BY_FORMAT[schema.format] ??
            TEXT_BY_NAME.find(([pattern]) => pattern.test(name))[1]);
  }
}

/** A request made from a route's own declaration, and the fields it may have. */
export function sampleRequest(route, { companyId, idOf }) {
  const input = route.method === 'GET' ? route.query : route.body;
  const schema = z.toJSONSchema(input ?? z.object({}), {
    io: 'input',
    unrepresentable: 'any',
  });

  const path = route.path
    .replace(':companyId', companyId)
    .replace(':slug', DEMO.slug)
    .replace(/([\w-]+)\/:(id|\w+Id)\b/g, (_, kind) => `${kind}/${idOf(kind)}`)
    .replace(/:(\w+)/g, (_, name) => {
      const param = route.params?.shape[name];

      return param
        ? sampleOf(z.toJSONSchema(param, { io: 'input' }), name, idOf)
        : 'x';
    });

  return {
    method: route.method.toLowerCase(),
    path,
    data: sampleOf(schema, 'input', idOf),
    fields: Object.keys(schema.properties ?? {}),
  };
}
