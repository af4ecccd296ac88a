import Mustache from 'mustache';

import { shape } from './shapes.js';

const CAMEL_CASED = ['viewBox', 'preserveAspectRatio'];

const attributeName = (name) =>
  CAMEL_CASED.includes(name)
    ? name
    : name.replace(/[A-Z]/g, '-$&').toLowerCase();

function toMarkup(node) {
  if (typeof node === 'string') return Mustache.escape(node);

  const { tag, attributes, children } = node;
  const pairs = Object.entries(attributes).map(
    ([name, value]) => ` ${attributeName(name)}="${Mustache.escape(value)}"`,
  );

  return `<${tag}${pairs.join('')}>${children.map(toMarkup).join('')}</${tag}>`;
}

/**
 * A page of HTML to print, from `drawPostcard`'s sides. Each side is in it once,
 * however many cards there are. With no `recipients`, the address is left blank.
 */
export function printDocument({ page, layOut }, { title, sides, recipients }) {
  const { width, height } = page;
  const viewBox = `0 0 ${width} ${height}`;

  const artwork = Object.entries(sides).map(([id, drawing]) =>
    shape('g', { id }, drawing),
  );
  const pages = layOut(recipients).map((contents) =>
    shape('section', {}, shape('svg', { viewBox }, contents)),
  );

  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>${toMarkup(title)}</title>
<style>
  @page { size: ${width}pt ${height}pt; margin: 0 }
  body { margin: 0 }
  body > svg { position: absolute; width: 0; height: 0 }
  section, section > svg { display: block; width: ${width}pt; height: ${height}pt }
  section + section { break-before: page }
  text { text-rendering: geometricPrecision }
  @media screen {
    section { content-visibility: auto; border-bottom: 8pt solid #CBD5E1 }
  }
</style>
</head>
<body>
${toMarkup(shape('svg', {}, shape('defs', {}, artwork)))}
${pages.map(toMarkup).join('\n')}
</body>
</html>`;
}
