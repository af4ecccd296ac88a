import { readdir } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { route } from '#platform';

import { modules } from '../../src/modules/index.js';
import { describeApi } from '../../src/platform/http/openapi.js';
import { routes } from '../../src/routes.js';

const APP_FIXTURES = new URL('../../../mobile/test/fixtures/', import.meta.url);

const shapeOf = (address) => address.replace(/:\w+/g, ':');
const addresses = routes.map(({ address }) => shapeOf(address));

it('refuses a route that declares no roles', () => {
  expect(() => route('GET /secrets', { summary: 'Oops' })).toThrow('roles');
});

it('declares each address once', () => {
  expect(addresses).toEqual([...new Set(addresses)]);
});

it('describes every route in the OpenAPI document', () => {
  const { paths } = describeApi(routes);
  const { content } = paths['/companies/{companyId}/plans'].post.requestBody;

  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length);
  expect(content['application/json'].schema.required).toContain('priceCents');
});

it('listens only to events that a module no higher emits', () => {
  const strays = modules.flatMap(({ name, listeners = {} }, index) => {
    const emitted = modules
      .slice(0, index + 1)
      .flatMap(({ emits = [] }) => emits);

    return Object.keys(listeners)
      .filter((event) => !emitted.includes(event))
      .map((event) => `${name}: ${event}`);
  });

  expect(strays).toEqual([]);
});

it("has every route that the app's in-memory server answers", async () => {
  const files = await Promise.all(
    (await readdir(APP_FIXTURES)).map(
      (name) => import(new URL(name, APP_FIXTURES).href),
    ),
  );
  const answered = files.flatMap((file) => Object.keys(file.routes ?? {}));

  expect(answered).not.toEqual([]);
  expect(
    answered.filter((address) => !addresses.includes(shapeOf(address))),
  ).toEqual([]);
});
