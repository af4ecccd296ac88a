/** Writes the route tables of docs/api.md. With `--check`, only compares. */
import { readFile, writeFile } from 'node:fs/promises';

import { routes } from '@curbloop/server/routes';

const PAGE = new URL('../docs/api.md', import.meta.url);
const MARK = '<!-- `npm run docs` writes the rest of this page. -->';

function rowOf({ address, roles, summary }) {
  const short = address.replace('/companies/:companyId', 'C');

  return `| \`${short}\` | ${roles.join(', ')} | ${summary} |`;
}

const tableOf = (module) =>
  [
    `## ${module}`,
    '',
    '<!-- prettier-ignore -->',
    '| Route | Roles | Does |',
    '| --- | --- | --- |',
    ...routes.filter((route) => route.module === module).map(rowOf),
  ].join('\n');

const modules = [...new Set(routes.map((route) => route.module))];
const current = await readFile(PAGE, 'utf8');
const [introduction] = current.split(MARK);
const page = `${introduction}${[MARK, ...modules.map(tableOf)].join('\n\n')}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(PAGE, page);
} else if (page !== current) {
  console.error('docs/api.md is out of date. Run: npm run docs');
  process.exitCode = 1;
}
