import { msg } from '@curbloop/domain/language';
import { CUSTOMER_FILE_LIMITS as LIMITS } from '@curbloop/domain/schemas/imports';
import { CsvError, parse } from 'csv-parse/sync';

import {
  CSV_OPTIONS,
  findDelimiter,
  findHeaderRow,
  isBetterHeader,
  SAMPLE_BYTES,
} from '../files/header.js';
import { Problem, unreadableRow } from '../files/problem.js';
import { isWorkbook, readWorkbook } from '../files/workbook.js';
import { guessMapping, isCustomerHeading } from './columns.js';

/** Room for titles and empty rows, so that a huge file is cut short. */
const MAX_LINES = LIMITS.rows * 2;

const tooManyRows = () =>
  new Problem(
    msg(
      'This file has more than {{rows}} rows. Split it and import each part.',
    ),
    { rows: LIMITS.rows.toLocaleString('en-US') },
  );

function readCsv(bytes) {
  const sample = bytes.subarray(0, SAMPLE_BYTES);
  const { delimiter } = findDelimiter(sample, isCustomerHeading);

  try {
    return parse(bytes, { ...CSV_OPTIONS, delimiter, to: MAX_LINES });
  } catch (error) {
    throw error instanceof CsvError ? unreadableRow(error.records + 1) : error;
  }
}

/** Exports write `="07601"` or `'07601` to stop spreadsheets changing it. */
const cleanCell = (cell) =>
  cell
    .trim()
    .replace(/^="(.*)"$/s, '$1')
    .replace(/^'(?=[\d=+@-])/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/[\u200b\u202a-\u202e\ufeff]|(?!\n)\p{Cc}/gu, '')
    .replace(/^(n\/a|null|[-–—]+)$/i, '')
    .normalize();

function toRow(cells, index) {
  if (cells.some((cell) => /[\0\ufffd\p{Cs}]/u.test(cell))) {
    throw new Problem(
      msg(
        'Row {{row}} has letters that could not be read, because the file is not UTF-8. Save it as CSV UTF-8 or as an Excel workbook (.xlsx).',
      ),
      { row: index + 1 },
    );
  }

  return {
    row: index + 1,
    cells: cells.map((cell) => cell && cleanCell(cell)),
  };
}

/** Reports end with the time they were made: "Friday, Jan 8, 2027 10:02 AM". */
function isFooter({ cells }) {
  const filled = cells.filter(Boolean);

  return (
    /^(grand )?totals?:?$/i.test(filled[0]) ||
    (filled.length === 1 && /\b20\d\d\b.*\d:\d\d/.test(filled[0]))
  );
}

/** The sheet that holds the customers, and where its header is. */
function customerSheet(sheets) {
  const found = sheets.map((lines) => ({
    lines,
    ...findHeaderRow(lines, isCustomerHeading),
  }));
  const hasAddresses = ({ lines, index }) =>
    guessMapping(lines[index] ?? []).includes('address');

  if (found.filter(hasAddresses).length > 1) {
    throw new Problem(
      msg(
        'This workbook has customers on several sheets. Put them on one, or save each sheet as its own file.',
      ),
    );
  }

  return found.reduce((best, next) =>
    isBetterHeader(next, best) ? next : best,
  );
}

/** A CSV or xlsx file as `{headings, rows: [{row, cells}]}`, all of it text. */
export async function readSheet(bytes) {
  const sheets = isWorkbook(bytes)
    ? await readWorkbook(bytes)
    : [readCsv(bytes)];

  const { lines, index } = customerSheet(sheets);

  if (lines.length >= MAX_LINES) throw tooManyRows();

  const [header, ...below] = lines.map(toRow).slice(index);
  const headings = header?.cells ?? [];
  const repeatsHeader = ({ cells }) =>
    headings.every((heading, at) => heading === cells[at]);
  const rows = below.filter(
    (row) => row.cells.some(Boolean) && !repeatsHeader(row),
  );

  while (rows.length > 0 && isFooter(rows.at(-1))) rows.pop();

  if (rows.length > LIMITS.rows) throw tooManyRows();

  if (headings.length > LIMITS.columns) {
    throw new Problem(
      msg(
        'This file has more than {{columns}} columns. Delete those that you do not need.',
      ),
      LIMITS,
    );
  }

  if (rows.length === 0) {
    throw new Problem(
      msg(
        'This file has no customers. It needs a row of headings, then a row for each customer.',
      ),
    );
  }

  return { headings, rows };
}
