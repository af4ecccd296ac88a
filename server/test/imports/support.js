import { strToU8, zipSync } from 'fflate';

import { fileForm } from '../support/client.js';
import { uploadPhoto } from '../support/company.js';

/** Sends a file with the company's plan as the default: `{status, body}`. */
export const tryImport = ({ owner, plan }, contents, fields) =>
  owner.try.post(
    'C/customer-imports',
    fileForm(contents, 'customers.csv', { planId: plan.id, ...fields }),
  );

export async function runImport(company, contents, fields) {
  const { status, body } = await tryImport(company, contents, fields);

  if (status !== 200) throw new Error(JSON.stringify(body));

  return body;
}

/** Every customer's full record, by name. */
export async function customersOf({ owner }) {
  const { items } = await owner.get('C/customers');

  return Promise.all(items.map(({ id }) => owner.get(`C/customers/${id}`)));
}

const SCHEMA =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

function cellXml(value, at) {
  if (value instanceof Date) {
    return `<c r="${at}" s="1"><v>${(value - EXCEL_EPOCH) / 86_400_000}</v></c>`;
  }

  return typeof value === 'number'
    ? `<c r="${at}"><v>${value}</v></c>`
    : `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

/** An xlsx file of one sheet, from rows of text, numbers and dates. */
export function workbook(rows) {
  const rowXml = (cells, row) =>
    `<row r="${row + 1}">${cells.map((value, column) => cellXml(value, String.fromCharCode(65 + column) + (row + 1))).join('')}</row>`;

  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${SCHEMA}"><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="rId1" Type="${SCHEMA}/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="rId2" Type="${SCHEMA}/styles" Target="styles.xml"/>
    </Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
  };

  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]),
    ),
  );
}

export const ANN =
  'Name,Email,Phone,Street,ZIP,Notes\nAnn Lee,ann@example.com,4045550101,5 Oak St,30301,Old note';

export async function cleanOn({ owner }, date) {
  const [job] = (await owner.get('C/jobs', { date })).items;

  await owner.post(`C/jobs/${job.id}/complete`, {
    photoPaths: [await uploadPhoto(owner)],
  });
}
