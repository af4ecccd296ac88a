/**
 * Fails where a test login, a test card or a development route is in any file
 * of these folders.
 *
 *   node scripts/check-release.js server/src mobile/dist
 */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { DEMO } from '@curbloop/dev/demo/logins';
import {
  APPROVED_CARD,
  DECLINED_CARD,
} from '@curbloop/dev/stand-ins/card-page';
import { glob } from 'tinyglobby';

const howeverSpaced = (card) => card.match(/\d{4}/g).join('[ -]?');

const DEVELOPMENT_ONLY = new RegExp(
  [
    DEMO.password,
    DEMO.slug,
    DEMO.companyName,
    ...DEMO.logins.map(({ email }) => email),
    ...[APPROVED_CARD, DECLINED_CARD].map(howeverSpaced),
    /["'`} ]\/dev(?!\/null)["'`/]/.source,
  ].join('|'),
  'g',
);

function fail(message) {
  console.error(message);
  process.exitCode = 1;
}

for (const folder of process.argv.slice(2)) {
  const names = await glob('**', {
    cwd: folder,
    ignore: '**/*.{br,gz,png,ttf}',
  });

  if (names.length === 0) fail(`${folder} has no files. Build it first.`);

  for (const name of names) {
    const path = join(folder, name);
    const found = (await readFile(path, 'utf8')).match(DEVELOPMENT_ONLY);

    if (found) fail(`${path} holds ${[...new Set(found)].join(', ')}`);
  }
}
