import { msg } from '@curbloop/domain/language';
import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

import { Problem } from './problem.js';

const XLSX = '504b0304';
const OLD_OR_LOCKED = 'd0cf11e0';

/** A small workbook can unpack to far more than memory holds. */
const MAX_UNPACKED_BYTES = 150e6;

export const isWorkbook = (bytes) =>
  [XLSX, OLD_OR_LOCKED].includes(bytes.toString('hex', 0, 4));

function unpackedSize(bytes) {
  let total = 0;

  unzipSync(bytes, {
    filter({ originalSize }) {
      total += originalSize;

      return false;
    },
  });

  return total;
}

function asText(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);

  // Excel stores 19.999999999999996, and shows it to 15 digits as 20.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));

  return String(value ?? '');
}

/** Each sheet as rows of text. */
export async function readWorkbook(bytes) {
  try {
    if (unpackedSize(bytes) <= MAX_UNPACKED_BYTES) {
      const sheets = await readExcelFile(bytes);

      return sheets.map(({ data }) => data.map((cells) => cells.map(asText)));
    }
  } catch {
    throw new Problem(
      msg(
        'This workbook could not be opened. Save it as .xlsx without a password, or as CSV.',
      ),
    );
  }

  throw new Problem(
    msg('This workbook is too large. Save the sheet of customers as CSV.'),
  );
}
