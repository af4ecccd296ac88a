import { readFile } from 'node:fs/promises';

import Mustache from 'mustache';

const read = (name) => readFile(new URL(name, import.meta.url), 'utf8');

export const renderPage = async (name, values) =>
  Mustache.render(await read(`${name}.mustache`), values, {
    styles: await read('pages.css'),
  });
