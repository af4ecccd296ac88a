import { msg } from '@curbloop/domain/language';

import { lookupPostcode, parseAddress, stateCode } from '../../places/index.js';
import { Problem } from '../files/problem.js';

const SERVICE = ['address', 'unit', 'city', 'state', 'postcode'];
const BILLING = [
  'billingAddress',
  'billingUnit',
  'billingCity',
  'billingState',
  'billingPostcode',
];

const UNUSABLE = {
  no_postcode: msg('"{{address}}" has no 5-digit ZIP code.'),
  no_street: msg('"{{address}}" has no house number and street.'),
  po_box: msg('"{{address}}" is a PO box, not where the bins are.'),
};

const BARE_UNIT = /^[a-z]?-?\d*[a-z]?$/i;
const SEVERAL = ' ::: ';
const SHORT_POSTCODE = /(?:^|[\s,])(\d{3,4})(?:-\d{4})?$/;

/** Spreadsheets turn 02134 into 2134. The row's state must bear that out. */
function withLeadingZeros(line, short, { isCertainlyPostcode }) {
  const postcode = short[1].padStart(5, '0');
  const before = line.slice(0, short.index);
  const words = before.match(/\p{L}+/gu) ?? [];
  const state =
    stateCode(words.slice(-2).join(' ')) ?? stateCode(words.at(-1) ?? '');

  if (state && state === lookupPostcode(postcode)?.state) {
    return `${before} ${postcode}`;
  }

  if (!state && !isCertainlyPostcode) return line;

  throw new Problem(
    msg(
      'The ZIP code {{short}} is too short. If it is {{postcode}}, write that or add its state.',
    ),
    { short: short[1], postcode },
  );
}

function oneLine([street, unit, city, state, postcode]) {
  const secondLine = unit && BARE_UNIT.test(unit) ? `#${unit}` : unit;
  const zip = postcode?.replace(/\.0+$|,/, '');

  // A cell that holds the whole address needs no help from the others.
  const whole = parseAddress(street);
  const parts = whole.problem
    ? [
        street,
        secondLine,
        city ?? lookupPostcode(zip?.slice(0, 5))?.city,
        state,
        zip,
      ]
    : [whole.streetLine, secondLine, whole.city, whole.state, whole.postcode];

  return parts.filter(Boolean).join(', ');
}

/** The parsed service address, or the billing one where the row has no other. */
export function readAddress(fields, warn) {
  const group = [SERVICE, BILLING].find(([street]) => fields[street]);

  if (!group) throw new Problem(msg('There is no street address.'));

  const cells = group.map((field) => fields[field]?.[0].split(SEVERAL)[0]);
  const line = oneLine(cells);
  const short = SHORT_POSTCODE.exec(line);

  let address = parseAddress(line);

  if (address.problem === 'no_postcode' && short) {
    address = parseAddress(
      withLeadingZeros(line, short, { isCertainlyPostcode: cells.at(-1) }),
    );
  }

  if (address.problem) {
    throw new Problem(UNUSABLE[address.problem], {
      address: line.replaceAll('\n', ', '),
    });
  }

  const known = lookupPostcode(address.postcode);

  if (known && known.state !== address.state) {
    throw new Problem(
      msg('The ZIP code {{postcode}} is in {{actual}}, not {{state}}.'),
      { postcode: address.postcode, actual: known.state, state: address.state },
    );
  }

  const other =
    fields.otherAddress?.[0] ?? fields[group[0]][0].split(SEVERAL)[1];

  if (other && other !== cells[0]) {
    warn(
      msg(
        'Only the first address was used. If you also clean at "{{other}}", give it a row of its own.',
      ),
      { other },
    );
  }

  return address;
}
