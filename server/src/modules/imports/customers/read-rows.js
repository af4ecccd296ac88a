import { setImmediate as letOthersRun } from 'node:timers/promises';

import { msg } from '@curbloop/domain/language';

import { Problem } from '../files/problem.js';
import { fieldReader } from './columns.js';
import { dateReader } from './date-cells.js';
import { readAddress } from './row-address.js';
import { readDetails, readName } from './row-details.js';
import { readAccount, readService } from './row-service.js';

const ROWS_AT_A_TIME = 250;

function readRow({ row, cells, fields }, width, company) {
  const entry = { row, cells, name: readName(fields), problems: [] };
  const warn = (message, values) =>
    entry.problems.push(new Problem(message, values));

  try {
    if (cells.slice(width).some(Boolean)) {
      throw new Problem(
        msg(
          'This row has more cells than there are headings, so its columns may have slipped.',
        ),
      );
    }

    entry.address = readAddress(fields, warn);
    entry.details = readDetails(fields, entry.address, warn);
    entry.service = readService(fields, entry.address, company, warn);
    entry.account = readAccount(fields, company);

    return entry;
  } catch (error) {
    if (!(error instanceof Problem)) throw error;

    return leaveOut(entry, error);
  }
}

export const leaveOut = (entry, problem) => ({
  ...entry,
  outcome: 'leftOut',
  problems: [problem],
});

/** An entry for each row: what it says, or why it is left out. */
export async function readRows({ headings, rows }, mapping, company, report) {
  const fieldsOf = fieldReader(headings, mapping);
  const records = rows.map((row) => ({ ...row, fields: fieldsOf(row.cells) }));
  const dates = records.flatMap(({ fields }) => fields.nextVisit ?? []);
  const withDates = { ...company, readDate: dateReader(dates, company.today) };
  const entries = [];

  for (const record of records) {
    entries.push(readRow(record, headings.length, withDates));

    if (entries.length % ROWS_AT_A_TIME === 0) {
      report?.(entries.length / records.length);
      await letOthersRun();
    }
  }

  return entries;
}
