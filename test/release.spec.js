import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

const checkRelease = (...folders) =>
  spawnSync(process.execPath, ['scripts/check-release.js', ...folders], {
    cwd: join(import.meta.dirname, '..'),
    encoding: 'utf8',
  });

test('no test login, test card or development route is in the server or the web app', () => {
  const { status, stderr } = checkRelease(
    'domain/src',
    'server/src',
    'server/migrations',
    'mobile/dist',
  );

  expect(status, stderr).toBe(0);
});

test('the check finds each of them in a bundle', async () => {
  const strays = ['owner@curbloop.test', '4242 4242 4242 4242', '"/dev/'];

  await writeFile(test.info().outputPath('bundle.js'), strays.join(';'));

  const { status, stderr } = checkRelease(test.info().outputDir);

  expect(status).toBe(1);
  expect(stderr).toContain(strays.join(', '));
});
