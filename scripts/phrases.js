import { readFile } from 'node:fs/promises';
import { join, posix } from 'node:path';

import { parse } from '@babel/parser';
import { traverseFast } from '@babel/types';
import { glob } from 'tinyglobby';

const ROOT = join(import.meta.dirname, '..');

/** The catalogs of Spanish. Public pages have their own, to load quickly. */
export const CATALOGS = {
  domain: 'domain/src/locales/es.json',
  server: 'server/src/locales/es.json',
  app: 'mobile/localization/languages/es.json',
  publicPages: 'mobile/localization/languages/es-public.json',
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

async function readSource(file) {
  const text = await readFile(join(ROOT, file), 'utf8');
  const tree = parse(text, { sourceType: 'module', plugins: ['jsx'] });
  const phrases = [];

  traverseFast(tree, (node) => {
    if (node.type === 'CallExpression') phrases.push(...phrasesOfCall(node));
  });

  return {
    // What imports call it: no extension, platform or `index`.
    name: file.replace(/(\/index)?(\.web|\.native)?\.jsx?$/, ''),
    phrases: phrases.map((phrase) => ({ ...phrase, file })),
    imports: tree.program.body
      .filter(({ source }) => source?.value.startsWith('.'))
      .map(({ source }) => posix.join(file, '..', source.value)),
  };
}

async function readSources(folder) {
  const files = await glob(`${folder}/**/*.{js,jsx}`, {
    cwd: ROOT,
    ignore: [`${folder}/{node_modules,dist*,test}/**`],
  });

  return Promise.all(files.sort().map(readSource));
}

/** The app's sources that its entry reaches without a lazy import. */
function inFirstBundle(sources) {
  const reached = new Set(['mobile']);

  for (const name of reached) {
    sources
      .filter((source) => source.name === name)
      .forEach(({ imports }) => imports.forEach((each) => reached.add(each)));
  }

  return sources.filter(({ name }) => reached.has(name));
}

/** The sources' phrases by key, less those that other catalogs hold. */
const phrasesOf = (sources, ...held) =>
  new Map(
    sources
      .flatMap(({ phrases }) => phrases)
      .filter(({ key }) => !held.some((phrases) => phrases.has(key)))
      .map((phrase) => [phrase.key, phrase]),
  );

export const readCatalog = async (path) =>
  JSON.parse(await readFile(join(ROOT, path), 'utf8'));

async function matchCatalog(path, needed) {
  const catalog = await readCatalog(path);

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
  const [domain, server, app] = await Promise.all(
    ['domain/src', 'server/src', 'mobile'].map(readSources),
  );

  // The server and the app both load the domain's catalog too.
  const shared = phrasesOf(domain);
  const publicPages = phrasesOf(inFirstBundle(app), shared);

  return Promise.all([
    matchCatalog(CATALOGS.domain, shared),
    matchCatalog(CATALOGS.server, phrasesOf(server, shared)),
    matchCatalog(CATALOGS.publicPages, publicPages),
    matchCatalog(CATALOGS.app, phrasesOf(app, shared, publicPages)),
  ]);
}
