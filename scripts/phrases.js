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
function phrasesOfCall({ callee, arguments: [text, options] }) {
  const name = callee.name ?? callee.property?.name;

  if (!['t', 'msg'].includes(name) || text?.type !== 'StringLiteral') return [];

  const option = (wanted) =>
    options?.properties?.find(({ key }) => key?.name === wanted)?.value.value;

  const context = option('context');
  const singular = option('defaultValue_one');
  const key = context ? `${text.value}_${context}` : text.value;

  return [
    { key, english: text.value },
    ...(singular ? [{ key: `${key}_one`, english: singular }] : []),
  ];
}

/** Every phrase of a workspace by its key, with a file that uses it. */
async function collectPhrases(folder) {
  const phrases = new Map();
  const files = await glob(`${folder}/**/*.{js,jsx}`, {
    cwd: ROOT,
    ignore: [`${folder}/{node_modules,dist*,test}/**`],
  });

  for (const file of files.sort()) {
    const source = await readFile(join(ROOT, file), 'utf8');
    const tree = parse(source, { sourceType: 'module', plugins: ['jsx'] });

    traverseFast(tree, (node) => {
      if (node.type !== 'CallExpression') return;

      for (const phrase of phrasesOfCall(node)) {
        phrases.set(phrase.key, { ...phrase, file });
      }
    });
  }

  return phrases;
}

export const readCatalog = async (path) =>
  JSON.parse(await readFile(join(ROOT, path), 'utf8'));

async function matchCatalog(folder, shared) {
  const path = CATALOGS[folder];
  const catalog = await readCatalog(path);
  const needed = await collectPhrases(folder);

  if (folder !== SHARED) {
    for (const key of shared.keys()) needed.delete(key);
  }

  return {
    path,
    phrases: [...needed.values()].map((phrase) => ({
      ...phrase,
      spanish: catalog[phrase.key],
    })),
    stale: Object.keys(catalog).filter((key) => !needed.has(key)),
  };
}

/**
 * For each catalog, the phrases that belong in it, with their Spanish where it
 * has any, and the `stale` keys that nothing uses.
 */
export async function matchCatalogs() {
  const shared = await collectPhrases(SHARED);

  return Promise.all(
    Object.keys(CATALOGS).map((folder) => matchCatalog(folder, shared)),
  );
}
