import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parse } from '@babel/parser';
import { traverseFast } from '@babel/types';
import { glob } from 'tinyglobby';

const ROOT = join(import.meta.dirname, '..');

/** Each workspace's source, and the catalog that holds its Spanish. */
export const CATALOGS = {
  'domain/src': 'domain/src/locales/es.json',
  'server/src': 'server/src/locales/es.json',
  mobile: 'mobile/localization/languages/es.json',
};

function phrasesOfCall({ callee, arguments: [text, options] }) {
  const name = callee.name ?? callee.property?.name;

  if (!['t', 'msg'].includes(name) || text?.type !== 'StringLiteral') return [];

  const singular = options?.properties?.find(
    ({ key }) => key?.name === 'defaultValue_one',
  );

  return [
    [text.value, text.value],
    ...(singular ? [[`${text.value}_one`, singular.value.value]] : []),
  ];
}

/** The English of every `t()` and `msg()` in a folder, by catalog key. */
export async function collectPhrases(folder) {
  const phrases = new Map();
  const paths = await glob('**/*.{js,jsx}', {
    cwd: join(ROOT, folder),
    ignore: ['node_modules', 'dist*/**', 'test'],
    absolute: true,
  });

  for (const path of paths.sort()) {
    const options = { sourceType: 'module', plugins: ['jsx'] };

    traverseFast(parse(await readFile(path, 'utf8'), options), (node) => {
      if (node.type !== 'CallExpression') return;

      for (const phrase of phrasesOfCall(node)) phrases.set(...phrase);
    });
  }

  return phrases;
}

export const readCatalog = async (folder) =>
  JSON.parse(await readFile(join(ROOT, CATALOGS[folder]), 'utf8'));
