import { OFFICE, OWNER } from '@curbloop/domain/roles';
import { dateRange, taxInput } from '@curbloop/domain/schemas/billing';
import { z } from 'zod';

import { route } from '#platform';

import { exportReport, REPORT_NAMES } from '../reports/exports.js';
import { changeSalesTax, salesTax } from '../tax.js';

export const bookRoutes = [
  route('GET /companies/:companyId/sales-tax', {
    summary: 'Read the sales tax rates',
    roles: OFFICE,

    handle: (ctx) => salesTax.read(ctx),
  }),

  route('PUT /companies/:companyId/sales-tax', {
    summary: "Set the company's and the zones' rates, for new invoices",
    roles: OWNER,
    body: taxInput,

    handle: (ctx, { body }) => changeSalesTax(ctx, body),
  }),

  route('GET /companies/:companyId/books/:report', {
    summary: 'Download part of the books as CSV',
    roles: OFFICE,
    params: z.object({ report: z.enum(REPORT_NAMES) }),
    query: dateRange,

    handle: (ctx, { params, query }) => exportReport(ctx, params.report, query),
  }),
];
