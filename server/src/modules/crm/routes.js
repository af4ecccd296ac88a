import { OFFICE, OFFICE_OR_CUSTOMER, OWNER } from '@curbloop/domain/roles';
import {
  bulkTagsInput,
  customerCheckQuery,
  customerInput,
  customerSelection,
  customersQuery,
} from '@curbloop/domain/schemas/customers';

import { download, route } from '#platform';

import { selectCustomerIds } from '../audiences/index.js';
import {
  eraseCustomer,
  listTags,
  loadCustomer,
  lockCustomer,
  requireRightToSet,
  tagCustomers,
} from '../customers/index.js';
import { addCustomer } from './add-customer.js';
import { checkCustomer } from './check.js';
import { presentDetail } from './detail.js';
import { countServed, listCustomers } from './list.js';
import { customerSpreadsheet } from './spreadsheet.js';

export const crmRoutes = [
  route('GET /companies/:companyId/customers', {
    summary: 'Search and filter customers',
    roles: OFFICE,
    query: customersQuery,

    handle: (ctx, { query }) => listCustomers(ctx, query),
  }),

  route('POST /companies/:companyId/customers', {
    summary: 'Add a customer. With a plan they are active and scheduled',
    roles: OFFICE,
    body: customerInput,
    status: 201,

    async handle(ctx, { body }) {
      requireRightToSet(ctx, body);

      return presentDetail(ctx, await addCustomer(ctx, body));
    },
  }),

  route('GET /companies/:companyId/customers/:id', {
    summary: 'Read a customer, with their subscription and balances',
    roles: OFFICE_OR_CUSTOMER,

    async handle(ctx, { params }) {
      return presentDetail(ctx, await loadCustomer(ctx, params.id));
    },
  }),

  route('DELETE /companies/:companyId/customers/:id', {
    summary: "Erase a former customer's details, keeping what the books need",
    roles: OWNER,

    async handle(ctx, { params }) {
      const customer = await lockCustomer(ctx, params.id);

      return presentDetail(ctx, await eraseCustomer(ctx, customer));
    },
  }),

  route('GET /companies/:companyId/customer-checks', {
    summary: 'Find the zones and likely duplicates for a customer being typed',
    roles: OFFICE,
    query: customerCheckQuery,

    handle: (ctx, { query }) => checkCustomer(ctx, query),
  }),

  route('GET /companies/:companyId/customer-counts', {
    summary: 'Count the customers on each plan and in each zone',
    roles: OFFICE,

    handle: (ctx) => countServed(ctx),
  }),

  route('GET /companies/:companyId/customer-tags', {
    summary: 'List the tags in use',
    roles: OFFICE,

    handle: async (ctx) => ({ items: await listTags(ctx), nextCursor: null }),
  }),

  route('POST /companies/:companyId/customer-tags', {
    summary: 'Add and remove tags for picked or filtered customers',
    roles: OFFICE,
    body: bulkTagsInput,

    async handle(ctx, { body }) {
      const ids = await selectCustomerIds(ctx, body);

      return { updated: await tagCustomers(ctx, ids, body) };
    },
  }),

  route('POST /companies/:companyId/customer-exports', {
    summary: 'Download picked or filtered customers as CSV',
    roles: OFFICE,
    body: customerSelection,
    transaction: false,

    async handle(ctx, { body }) {
      const ids = await selectCustomerIds(ctx, body);

      return download('customers.csv', customerSpreadsheet(ctx, ids));
    },
  }),
];
