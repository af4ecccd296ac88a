import { isOffice, OFFICE, TEAM } from '@curbloop/domain/roles';
import {
  audienceQuery,
  customerMessageInput,
  reportAction,
  reportInput,
  reportQuery,
  routeMessageInput,
} from '@curbloop/domain/schemas/dispatch';

import { notFound, route } from '#platform';

import { selectCustomerIds } from '../audiences/index.js';
import { messageCustomers } from '../messaging/index.js';
import { actOnReport } from './actions.js';
import { messageWaiting, waitingCustomerIds } from './audience.js';
import { presentReport, presentReports } from './cards.js';
import { claimReport, releaseReport } from './claims.js';
import { fileReport } from './file-report.js';
import { StopReport, UNRESOLVED } from './models.js';
import { alertDriver } from './outcome-alert.js';

const myReports = ({ actor }) =>
  isOffice(actor.role) ? {} : { driverId: actor.memberId };

const onReport =
  (act) =>
  async (ctx, { params, body }) => {
    const report = await StopReport.of(ctx).find(params.id, { lock: true });

    await act(ctx, report, body);

    return presentReport(ctx, report);
  };

export const routes = [
  route('GET /companies/:companyId/stop-reports', {
    summary: "List drivers' reports, newest first",
    roles: TEAM,
    query: reportQuery,

    async handle(ctx, { query: { cursor, limit, open, ...asked } }) {
      const page = await StopReport.of(ctx).page({
        where: { ...asked, ...(open && UNRESOLVED), ...myReports(ctx) },
        by: ['createdAt'],
        descending: true,
        cursor,
        limit,
      });

      return { ...page, items: await presentReports(ctx, page.items) };
    },
  }),

  route('GET /companies/:companyId/stop-reports/:id', {
    summary: 'Read a report',
    roles: TEAM,

    async handle(ctx, { params: { id } }) {
      const where = { id, ...myReports(ctx) };
      const report = await StopReport.of(ctx).findOne({ where });

      if (!report) throw notFound();

      return presentReport(ctx, report);
    },
  }),

  route('POST /companies/:companyId/stop-reports', {
    summary: 'Tell the office of a problem at a stop or on a route',
    roles: TEAM,
    body: reportInput,
    status: 201,

    async handle(ctx, { body }) {
      return presentReport(ctx, await fileReport(ctx, body));
    },
  }),

  route('POST /companies/:companyId/stop-reports/:id/claim', {
    summary: 'Claim a report, so that nobody else acts on it',
    roles: OFFICE,
    handle: onReport(claimReport),
  }),

  route('POST /companies/:companyId/stop-reports/:id/release', {
    summary: 'Give up the claim on a report',
    roles: OFFICE,
    handle: onReport(releaseReport),
  }),

  route('POST /companies/:companyId/stop-reports/:id/actions', {
    summary: 'Act on a report: message, move, skip, correct or close',
    roles: OFFICE,
    body: reportAction,

    async handle(ctx, input) {
      const report = await onReport(actOnReport)(ctx, input);

      await alertDriver(ctx, report, report.steps.at(-1));

      return report;
    },
  }),

  route('POST /companies/:companyId/customer-messages', {
    summary:
      'Send one message to chosen customers, or to all that a filter finds',
    roles: OFFICE,
    body: customerMessageInput,
    status: 201,

    async handle(ctx, { body }) {
      const customerIds = await selectCustomerIds(ctx, body);

      return messageCustomers(ctx, { ...body, customerIds });
    },
  }),

  route('GET /companies/:companyId/route-messages/audience', {
    summary: 'Count the customers still to be served on a route or a day',
    roles: OFFICE,
    query: audienceQuery,

    async handle(ctx, { query }) {
      return { customers: (await waitingCustomerIds(ctx, query)).length };
    },
  }),

  route('POST /companies/:companyId/route-messages', {
    summary: 'Message everyone still to be served on a route or a day',
    roles: OFFICE,
    body: routeMessageInput,
    status: 201,
    handle: (ctx, { body }) => messageWaiting(ctx, body),
  }),
];
