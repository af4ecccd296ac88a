import { parse } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 30;

export const SAMPLE_BYTES = 64 * 1024;

/** Empty lines are kept, so that row numbers are the spreadsheet's. */
export const CSV_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: SAMPLE_BYTES,
};

/** "E-mail 1 - Value" is "email1value". */
export const headingKey = (heading) =>
  heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');

/** The row with the most known headings: titles may stand above it. */
export function findHeaderRow(rows, isKnownHeading) {
  let best = { index: 0, known: 0, filled: 0 };

  rows.slice(0, MAX_TITLE_ROWS).forEach((cells, index) => {
    const headings = [...new Set(cells.map(headingKey))].filter(Boolean);
    const known = headings.filter(isKnownHeading).length;
    const row = { index, known, filled: headings.length };

    if (isBetterHeader(row, best)) best = row;
  });

  return best;
}

/** With nothing known in either, the wider row is the likelier header. */
export const isBetterHeader = (one, other) =>
  one.known > other.known || (other.known === 0 && one.filled > other.filled);

/** The separator that gives the start of a file its best header. */
export function findDelimiter(sample, isKnownHeading) {
  return DELIMITERS.map((delimiter) => {
    const rows = parse(sample, {
      ...CSV_OPTIONS,
      delimiter,
      to: MAX_TITLE_ROWS,
      skip_records_with_error: true,
    });
    const header = findHeaderRow(rows, isKnownHeading);

    return { ...header, delimiter, headings: rows[header.index] ?? [] };
  }).reduce((best, next) => (isBetterHeader(next, best) ? next : best));
}
