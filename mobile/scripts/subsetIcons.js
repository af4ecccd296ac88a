/* global __dirname */
const fs = require('node:fs');
const path = require('node:path');

const subsetFont = require('subset-font');

const ICON_RULE = /\.mdi-([\w-]+)::before \{\s*content: "\\(\w+)"/g;

const SOURCE_FOLDERS = [
  'app',
  'components',
  'hooks',
  'navigation',
  'utils',
  '../domain/src',
];

const inApp = (...parts) => path.join(__dirname, '..', ...parts);
const readFromSet = (file) =>
  fs.readFileSync(require.resolve(`@mdi/font/${file}`));

const quotedWordsIn = (folder) =>
  fs
    .readdirSync(inApp(folder), { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => fs.readFileSync(inApp(folder, file), 'utf8'))
    .flatMap((source) => source.match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? []);

/** Cuts the 7,000 icons down to those that the source names, for browsers. */
async function subsetIcons() {
  const words = new Set(SOURCE_FOLDERS.flatMap(quotedWordsIn));
  const styles = readFromSet('css/materialdesignicons.css').toString();
  const all = [...styles.matchAll(ICON_RULE)].map(([, name, hex]) => [
    name,
    parseInt(hex, 16),
  ]);

  const used = all.filter(
    ([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')),
  );

  const font = await subsetFont(
    readFromSet('fonts/materialdesignicons-webfont.ttf'),
    String.fromCodePoint(...used.map(([, codePoint]) => codePoint)),
  );

  fs.mkdirSync(inApp('assets/generated'), { recursive: true });
  fs.writeFileSync(inApp('assets/generated/icons.ttf'), font);
  fs.writeFileSync(
    inApp('assets/generated/icons.json'),
    JSON.stringify(Object.fromEntries(used)),
  );
}

module.exports = { subsetIcons };
