/** Writes Brotli and gzip copies of the exported web app, for the server to send. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const FOLDER = join(import.meta.dirname, '../mobile/dist');
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function compress(path) {
  const contents = await readFile(path);

  for (const [extension, squeeze] of Object.entries(COMPRESSORS)) {
    await writeFile(`${path}.${extension}`, await squeeze(contents));
  }
}

const names = await readdir(FOLDER, { recursive: true });

await Promise.all(
  names
    .filter((name) => /\.(js|css|ttf)$/.test(name))
    .map((name) => compress(join(FOLDER, name))),
);
