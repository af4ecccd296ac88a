import {
  cp,
  mkdir,
  mkdtemp,
  readFile,
  symlink,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

export const PROJECT = join(import.meta.dirname, '../../../..');

const SHIPPED = [
  'domain/package.json',
  'domain/src',
  'server/package.json',
  'server/migrations',
  'server/src',
];

// The real build takes minutes, and is the browser tests' to try.
const WEB_APP = {
  'index.html': '<title>Curbloop</title>',
  'app.js': 'start()',
  'app.js.br': brotliCompressSync('start()'),
};

async function dependenciesOf(workspace) {
  const manifest = await readFile(join(PROJECT, workspace, 'package.json'));

  return Object.keys(JSON.parse(manifest).dependencies);
}

/** A folder with the server, only the packages that it declares, and a page. */
export async function copyRelease() {
  const folder = await mkdtemp(join(tmpdir(), 'curbloop-release-'));
  const packages = await Promise.all(['domain', 'server'].map(dependenciesOf));

  for (const path of SHIPPED) {
    await cp(join(PROJECT, path), join(folder, path), { recursive: true });
  }

  for (const name of new Set(packages.flat())) {
    const link = join(folder, 'node_modules', name);
    const target =
      name === '@curbloop/domain'
        ? join(folder, 'domain')
        : join(PROJECT, 'node_modules', name);

    await mkdir(dirname(link), { recursive: true });
    await symlink(target, link);
  }

  await mkdir(join(folder, 'mobile/dist'), { recursive: true });

  for (const [name, contents] of Object.entries(WEB_APP)) {
    await writeFile(join(folder, 'mobile/dist', name), contents);
  }

  return folder;
}
