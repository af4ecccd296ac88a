import { CUSTOMER, OFFICE, OWNER } from '@curbloop/domain/roles';
import {
  enrollmentChoices,
  funnelQuery,
  invitationInput,
  phoneOrderInput,
} from '@curbloop/domain/schemas/enrollment';

import { route } from '#platform';

import { checkDetails, enroll } from '../enroll.js';
import { readSavedForm } from '../leads.js';
import { limiterFor } from '../limits.js';
import { ownerChoices } from '../models.js';
import { presentEnrollment } from '../presenters.js';
import { readFunnel } from '../signups.js';
import { inviteWaitlist, waitlistByPostcode } from '../waitlist.js';

export const signedInRoutes = [
  route('GET /companies/:companyId/enrollment', {
    summary: "Read the company's own terms and sign-up cutoff",
    roles: OFFICE,
    handle: (ctx) => ownerChoices.read(ctx),
  }),

  route('PATCH /companies/:companyId/enrollment', {
    summary: "Change the company's own terms or sign-up cutoff",
    roles: OWNER,
    body: enrollmentChoices,

    async handle(ctx, { body }) {
      await ctx.changed(['enrollment']);

      return ownerChoices.change(ctx, body);
    },
  }),

  route('GET /companies/:companyId/enrollment/funnel', {
    summary: 'Count who reached each step of signing up, by source',
    roles: OFFICE,
    query: funnelQuery,
    handle: (ctx, { query }) => readFunnel(ctx, query),
  }),

  route('GET /companies/:companyId/enrollment/saved-form', {
    summary: "Fill in the sign-up form from the caller's own record",
    roles: CUSTOMER,
    handle: readSavedForm,
  }),

  route('POST /companies/:companyId/phone-orders/detail-checks', {
    summary: "Check a caller's contact details",
    roles: OFFICE,
    body: phoneOrderInput,
    transaction: false,
    handle: (ctx, { body, req }) =>
      checkDetails(ctx, body, limiterFor(ctx, req)),
  }),

  route('POST /companies/:companyId/phone-orders', {
    summary: 'Sign a caller up, and send them a link for their card',
    roles: OFFICE,
    body: phoneOrderInput,
    status: 201,
    transaction: false,

    handle: async (ctx, { body, req }) =>
      presentEnrollment(ctx, await enroll(ctx, body, limiterFor(ctx, req))),
  }),

  route('GET /companies/:companyId/customers/waitlist', {
    summary: 'Count the waitlist by ZIP code',
    roles: OFFICE,

    async handle(ctx) {
      return { items: await waitlistByPostcode(ctx), nextCursor: null };
    },
  }),

  route('POST /companies/:companyId/customers/waitlist/invitations', {
    summary: 'Invite those waiting in ZIP codes that are now served',
    roles: OFFICE,
    body: invitationInput,
    handle: (ctx, { body }) => inviteWaitlist(ctx, body),
  }),
];
