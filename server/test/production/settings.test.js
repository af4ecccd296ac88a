import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { environment, readEnvironment } from '@curbloop/server/settings';
import { expect, it } from 'vitest';

import { PROJECT } from './support/release.js';

const read = (path) => readFile(join(PROJECT, path), 'utf8');

it.each(['.env.example', 'docs/deploying.md'])(
  '%s lists every setting of the server and the app',
  async (path) => {
    const appConfig = await read('mobile/app.config.js');
    const text = await read(path);

    const names = [
      ...Object.keys(environment.shape),
      ...appConfig.match(/(?<=process\.env\.)\w+/g),
    ];

    expect(names.filter((name) => !text.includes(name))).toEqual([]);
  },
);

it('ships no secret that would pass', async () => {
  const example = parseEnv(await read('.env.example'));

  expect(() => readEnvironment(example)).toThrow('SECRET is missing');
});

it.each([
  ['SECRET', 'short'],
  ['DATABASE_URL', 'localhost/curbloop'],
  ['DATABASE_URL', 'postgres://bins:a#b@localhost/curbloop'],
  ['APP_URL', 'app.example.com'],
  ['TRUSTED_PROXIES', 'true'],
  ['ANDROID_CERT_FINGERPRINTS', '14:6D'],
])('refuses %s=%s', (name, value) => {
  expect(() => readEnvironment({ [name]: value })).toThrow(
    new RegExp(`${name} (is weak|must be)`),
  );
});
