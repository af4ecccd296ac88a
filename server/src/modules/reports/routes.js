import { OFFICE, OWNER } from '@curbloop/domain/roles';

import { route } from '#platform';

import { readDashboard } from './dashboard/read.js';
import { exportCompany } from './export/archive.js';
import { readHeldUp } from './held-up.js';

const EXPORTS = { name: 'company-exports', points: 10, seconds: 3600 };

export const routes = [
  route('GET /companies/:companyId/dashboard', {
    summary: "Read the company's figures and what needs attention",
    roles: OFFICE,

    handle: (ctx) => readDashboard(ctx),
  }),

  route('GET /companies/:companyId/held-up', {
    summary: 'Count the charges, emails and texts that wait out an outage',
    roles: OFFICE,

    handle: (ctx) => readHeldUp(ctx),
  }),

  route('GET /companies/:companyId/export', {
    summary: "Download all of the company's records as a zip of CSV files",
    roles: OWNER,
    limit: EXPORTS,

    handle: (ctx) => exportCompany(ctx),
  }),
];
