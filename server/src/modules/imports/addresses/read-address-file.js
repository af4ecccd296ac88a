import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { msg } from '@curbloop/domain/language';
import { CsvError, parse } from 'csv-parse';

import { CSV_OPTIONS, findDelimiter, SAMPLE_BYTES } from '../files/header.js';
import { Problem, unreadableRow } from '../files/problem.js';
import { isAddressHeading, recordReader } from './address-columns.js';

const PACKED = ['504b', '1f8b'];

function csvFormat(sample) {
  const { delimiter, headings, index } = findDelimiter(
    sample,
    isAddressHeading,
  );

  return {
    options: { ...CSV_OPTIONS, delimiter },
    firstRow: index + 2,
    toRecord: recordReader(headings),
    unreadable: unreadableRow,
  };
}

const notAFeature = (row) =>
  new Problem(
    msg(
      'Line {{row}} is not a GeoJSON feature. Use a CSV file, or GeoJSON with one feature on each line.',
    ),
    { row },
  );

function featureRecord([line], row) {
  let feature;

  try {
    feature = JSON.parse(line);
  } catch {
    throw notAFeature(row);
  }

  if (feature?.type !== 'Feature') throw notAFeature(row);

  const { number, street, city, postcode } = feature.properties ?? {};
  const position = feature.geometry?.coordinates;

  return {
    number,
    street,
    city,
    postcode,
    lat: position?.[1],
    lng: position?.[0],
  };
}

// A line is read as a row of one cell, which keeps the limit on its length.
const GEOJSON_FORMAT = {
  options: { ...CSV_OPTIONS, delimiter: '\0', quote: false, ltrim: false },
  firstRow: 1,
  toRecord: featureRecord,
  unreadable: notAFeature,
};

async function formatOf(path) {
  const sample = await buffer(
    createReadStream(path, { end: SAMPLE_BYTES - 1 }),
  );

  if (PACKED.includes(sample.toString('hex', 0, 2))) {
    throw new Problem(
      msg('This file is zipped or is a workbook. Unzip it, or save it as CSV.'),
    );
  }

  return sample.toString().trimStart().startsWith('{')
    ? GEOJSON_FORMAT
    : csvFormat(sample);
}

/** Takes all that a stream has ready, since a promise a row costs seconds. */
async function* inRuns(stream) {
  for await (const first of stream) {
    const run = [first];

    while (stream.readableLength > 0 && !stream.destroyed)
      run.push(stream.read());

    yield run;
  }
}

/**
 * Streams a CSV or line-delimited GeoJSON file as `{records, bytesRead}`, a
 * batch at a time, so that its size does not matter.
 */
export async function* readAddressFile(path, batchSize = 1000) {
  const format = await formatOf(path);
  const source = createReadStream(path);

  // A failure of either stream is thrown by the loop.
  const rows = pipeline(source, parse(format.options), () => {});

  let records = [];
  let row = 0;

  try {
    for await (const run of inRuns(rows)) {
      for (const cells of run) {
        row += 1;

        if (row >= format.firstRow && cells.some((cell) => cell.trim())) {
          records.push(format.toRecord(cells, row));
        }
      }

      if (records.length >= batchSize) {
        yield { records, bytesRead: source.bytesRead };
        records = [];
      }
    }
  } catch (error) {
    throw error instanceof CsvError
      ? format.unreadable(error.records + 1)
      : error;
  }

  yield { records, bytesRead: source.bytesRead };
}
