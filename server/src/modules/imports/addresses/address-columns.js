import { msg } from '@curbloop/domain/language';

import { headingKey } from '../files/header.js';
import { Problem } from '../files/problem.js';

/**
 * Headings of OpenAddresses, the National Address Database and counties' own
 * files, best first.
 */
const HEADINGS = Object.entries({
  number: `number addnofull housenumber houseno housenum streetnumber
    addressnumber addnumber addnum addrnum addrhousenumber`,
  street: `stnamfull fullstreetname streetfullname street streetname
    addrstreet`,
  streetLine: 'fulladdress address streetaddress siteaddress primaryaddress',
  before: 'predirection predir prefixdirection prefixdir streetprefix',
  kind: 'streettype sttype streetsuffix suffix',
  after: 'postdirection postdir suffixdirection suffixdir',
  city: 'postcity city town townname municipality addrcity',
  postcode: 'postcode zipcode zip zip5 postalcode addrpostcode',
  lat: 'latitude lat y pointy',
  lng: 'longitude lng lon long x pointx',
}).map(([field, headings]) => [field, headings.split(/\s+/)]);

const KNOWN = new Set(HEADINGS.flatMap(([, headings]) => headings));

export const isAddressHeading = (key) => KNOWN.has(key);

function missingColumns(columns) {
  const needed = {
    ...(columns.has('streetLine')
      ? {}
      : { number: 'number', street: 'street' }),
    lat: 'latitude',
    lng: 'longitude',
  };

  return Object.entries(needed)
    .filter(([field]) => !columns.has(field))
    .map(([, name]) => name);
}

/** Gives a function that turns a row's cells into a record by field. */
export function recordReader(headings) {
  const keys = headings.map(headingKey);
  const columns = new Map(
    HEADINGS.map(([field, known]) => [
      field,
      keys.indexOf(known.find((key) => keys.includes(key))),
    ]).filter(([, index]) => index >= 0),
  );

  const missing = missingColumns(columns);

  if (missing.length > 0) {
    throw new Problem(
      msg('This is not an address file. It has no column for: {{columns}}.'),
      { columns: missing.join(', ') },
    );
  }

  return (cells) => {
    const record = {};

    for (const [field, index] of columns) record[field] = cells[index];

    return record;
  };
}
