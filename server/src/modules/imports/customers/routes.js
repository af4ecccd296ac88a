import { OFFICE, OWNER } from '@curbloop/domain/roles';
import { listQuery } from '@curbloop/domain/schemas/fields';
import {
  CUSTOMER_FILE_LIMITS,
  customerImportInput,
  goLiveInput,
} from '@curbloop/domain/schemas/imports';

import { download, route, toCsv } from '#platform';

import { refuseFile } from '../files/problem.js';
import { TEMPLATE_HEADINGS } from './columns.js';
import { changeGoLive } from './go-live.js';
import { importCustomers } from './import-customers.js';
import { CustomerImport } from './models.js';
import { undoImport, undoObstacle } from './undo.js';

const presentImport = (record) => ({
  id: record.id,
  companyId: record.companyId,
  fileName: record.fileName,
  goLiveDate: record.goLiveDate,
  created: record.created,
  updated: record.updated,
  unchanged: record.unchanged,
  leftOut: record.leftOut,
  undoneAt: record.undoneAt,
  createdAt: record.createdAt,
});

export const customerImportRoutes = [
  route('POST /companies/:companyId/customer-imports', {
    summary: 'Import customers from a CSV or xlsx file, or preview that',
    roles: OFFICE,
    body: customerImportInput,
    upload: { maxBytes: CUSTOMER_FILE_LIMITS.megabytes * 2 ** 20 },
    limit: { name: 'customer-imports', points: 300, seconds: 600 },
    transaction: false,
    handle: (ctx, { file, body }) =>
      importCustomers(ctx, file, body).catch(refuseFile),
  }),

  route('GET /companies/:companyId/customer-imports', {
    summary: 'List past imports',
    roles: OFFICE,
    query: listQuery(),

    async handle(ctx, { query }) {
      const page = await CustomerImport.of(ctx).page({
        ...query,
        by: ['createdAt'],
        descending: true,
      });

      return { ...page, items: page.items.map(presentImport) };
    },
  }),

  route('GET /companies/:companyId/customer-imports/template', {
    summary: 'Download a spreadsheet with the headings to fill in',
    roles: OFFICE,
    handle: () =>
      download('customers-template.csv', toCsv([TEMPLATE_HEADINGS])),
  }),

  route('GET /companies/:companyId/customer-imports/:id', {
    summary: 'Read an import',
    roles: OFFICE,

    async handle(ctx, { params }) {
      return presentImport(await CustomerImport.of(ctx).find(params.id));
    },
  }),

  route('PATCH /companies/:companyId/customer-imports/:id', {
    summary: "Move an import's go-live date before it comes",
    roles: OWNER,
    body: goLiveInput,

    async handle(ctx, { params, body }) {
      const record = await CustomerImport.of(ctx).find(params.id, {
        lock: true,
      });

      return presentImport(await changeGoLive(ctx, record, body.goLiveDate));
    },
  }),

  route('GET /companies/:companyId/customer-imports/:id/undo', {
    summary: 'Say what, if anything, keeps an import from being undone',
    roles: OWNER,

    async handle(ctx, { params }) {
      const record = await CustomerImport.of(ctx).find(params.id);

      return { obstacle: await undoObstacle(ctx, record) };
    },
  }),

  route('DELETE /companies/:companyId/customer-imports/:id', {
    summary: 'Undo an import, while nothing has happened to its customers',
    roles: OWNER,
    handle: async (ctx, { params }) =>
      presentImport(await undoImport(ctx, params.id)),
  }),
];
