import { afterAll, beforeAll, expect, it } from 'vitest';

import { routes } from '../../src/routes.js';
import { sampleRequest, startDemo } from './requests.js';

const NEVER_VALID = ['a\0b', 'half an emoji \ud83d'];

const ODD = [
  '2027-02-30',
  1e308,
  -1,
  ['an', 'array'],
  { nested: { $ne: null } },
  null,
  "%_\\'$1 :name ? {{name}} <b>",
];

const MALFORMED_BODIES = [
  '{"cut off',
  '[1, 2]',
  `{"a":"${'x'.repeat(2_200_000)}"}`,
].map((text) => Buffer.from(text));

let demo;
let clients;

beforeAll(async () => {
  demo = await startDemo();
  clients = await Promise.all(['owner', 'customer', 'driver'].map(demo.signIn));
}, 120_000);

afterAll(() => demo.server.close());

function expectRefusal({ status, body }, sent) {
  expect(status, sent).toBeGreaterThanOrEqual(400);
  expect(status, sent).toBeLessThan(500);
  expect(body, sent).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
  });
}

async function sendRaw(client, { method, path }, body) {
  const response = await fetch(demo.server.url + path, {
    method: method.toUpperCase(),
    headers: {
      Authorization: `Bearer ${client.accessToken}`,
      'Content-Type': 'application/json',
    },
    body,
  });

  return { status: response.status, body: await response.json() };
}

it.each(routes)('$address takes odd input calmly', async (route) => {
  const client =
    clients.find(({ role }) => route.roles.includes(role)) ?? clients[0];
  const request = sampleRequest(route, { ...client, idOf: demo.idOf });
  const { method, path, data, fields } = request;

  const send = (field, value) =>
    client.try[method](path, { ...data, [field]: value });

  if (route.path.includes(':')) {
    for (const part of ['%00', '%E0%A4%A', 'not-an-id']) {
      const oddPath = route.path.replace(/:\w+/g, part);

      expectRefusal(await client.try[method](oddPath, data), oddPath);
    }
  }

  for (const body of route.body ? MALFORMED_BODIES : []) {
    expectRefusal(
      await sendRaw(client, request, body),
      body.toString('utf8', 0, 20),
    );
  }

  for (const field of fields) {
    // A query string cannot carry half an emoji.
    for (const value of NEVER_VALID.slice(0, method === 'get' ? 1 : 2)) {
      expectRefusal(await send(field, value), field);
    }

    // Some of these are fair values for some fields.
    for (const value of ODD) {
      const answer = await send(field, value);

      if (answer.status >= 300) {
        expectRefusal(answer, `${field}: ${JSON.stringify(value)}`);
      }
    }
  }

  expect(demo.server.takeErrors()).toEqual([]);
});
