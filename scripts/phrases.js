import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parse } from '@babel/parser';
import { traverseFast } from '@babel/types';
import { glob } from 'tinyglobby';

const ROOT = join(import.meta.dirname, '..');

/** The server and the app both load this workspace's catalog too. */
const SHARED = 'domain/src';

/** Each workspace's source, and the catalog that holds its Spanish. */
export const CATALOGS = {
  [SHARED]: 'domain/src/locales/es.json',
  'server/src': 'server/src/locales/es.json',
  mobile: 'mobile/localization/languages/es.json',
};

/** The keys that i18next looks up for a call of `t()` or `msg()`. */
function keysOfCall({ callee, arguments: [text, options] }) {
  const name = callee.name ?? callee.property?.name;

  if (!['t', 'msg'].includes(name) || text?.type !== 'StringLiteral') return [];

  const option = (wanted) =>
    options?.properties?.find(({ key }) => key?.name === wanted)?.value;
  const context = option('context')?.value;
  const key = context ? `${text.value}_${context}` : text.value;

  return option('defaultValue_one') ? [key, `${key}_one`] : [key];
}

/** Every key that a workspace uses, with the first file that uses it. */
async function collectPhrases(folder) {
  const phrases = new Map();
  const files = await glob('**/*.{js,jsx}', {
    cwd: join(ROOT, folder),
    ignore: ['node_modules', 'dist*/**', 'test'],
  });

  for (const file of files.sort()) {
    const source = await readFile(join(ROOT, folder, file), 'utf8');
    const tree = parse(source, { sourceType: 'module', plugins: ['jsx'] });

    traverseFast(tree, (node) => {
      if (node.type !== 'CallExpression') return;

      for (const key of keysOfCall(node)) {
        if (!phrases.has(key)) phrases.set(key, `${folder}/${file}`);
      }
    });
  }

  return phrases;
}

export const readCatalog = async (path) =>
  JSON.parse(await readFile(join(ROOT, path), 'utf8'));

/** For each catalog, the phrases that it lacks and those that nothing uses. */
export async function compareCatalogs() {
  const shared = await collectPhrases(SHARED);

  const neededIn = async (folder) =>
    folder === SHARED
      ? shared
      : new Map(
          [...(await collectPhrases(folder))].filter(
            ([key]) => !shared.has(key),
          ),
        );

  return Promise.all(
    Object.entries(CATALOGS).map(async ([folder, path]) => {
      const needed = await neededIn(folder);
      const catalog = await readCatalog(path);

      return {
        path,
        missing: [...needed]
          .filter(([key]) => !catalog[key])
          .map(([key, file]) => ({ key, file })),
        stale: Object.keys(catalog).filter((key) => !needed.has(key)),
      };
    }),
  );
}
