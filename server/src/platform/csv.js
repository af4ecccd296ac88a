import { Readable } from 'node:stream';

import { stringify } from 'csv-stringify/sync';

/** No cell runs as a formula, or ends its row with a line break. */
const AS_TEXT = { escape_formulas: true, quoted_match: /[\r\n]/ };

/** A whole file, with the mark that makes Excel read accents. */
export const toCsv = (rows, options) =>
  stringify(rows, { ...AS_TEXT, ...options, bom: true });

/**
 * The same as a stream, from `[heading, cellOf(row)]` columns and batches of
 * rows, which may be a generator. The options are csv-stringify's.
 */
export function streamCsv(columns, batches, options) {
  const cellsOf = (row) => columns.map(([, cellOf]) => cellOf(row));

  async function* pieces() {
    yield toCsv([columns.map(([heading]) => heading)], options);

    for await (const rows of batches) {
      yield stringify(rows.map(cellsOf), { ...AS_TEXT, ...options });
    }
  }

  return Readable.from(pieces(), { objectMode: false });
}
