import { CUSTOMER } from '@curbloop/domain/roles';
import {
  binChange,
  consentChanges,
  deletionInput,
  moveInput,
  moveQuery,
} from '@curbloop/domain/schemas/portal';

import { route } from '#platform';

import { loadCustomer, lockCustomer } from '../customers/index.js';
import { changeConsent } from './consent.js';
import { deleteAccount } from './delete-account.js';
import { describeHome } from './home.js';
import { describeMove, moveHouse } from './move.js';
import { changeBins } from './plan.js';

const loadSelf = (ctx) => loadCustomer(ctx, ctx.actor.customerId);

const lockSelf = (ctx) => lockCustomer(ctx, ctx.actor.customerId);

/** Makes a change to the caller's account, and answers with their home. */
const changing =
  (change) =>
  async (ctx, { body }) => {
    const customer = await lockSelf(ctx);

    await change(ctx, customer, body);

    return describeHome(ctx, customer);
  };

export const portalRoutes = [
  route('GET /companies/:companyId/portal', {
    summary: 'Read your next visit, last clean, plan and balances',
    roles: CUSTOMER,

    handle: async (ctx) => describeHome(ctx, await loadSelf(ctx)),
  }),

  route('PUT /companies/:companyId/portal/bins', {
    summary: 'Change your bins, at the price that you were shown',
    roles: CUSTOMER,
    body: binChange,

    handle: changing(changeBins),
  }),

  route('PATCH /companies/:companyId/portal/consent', {
    summary: 'Turn your texts or marketing email on or off',
    roles: CUSTOMER,
    body: consentChanges,

    handle: changing(changeConsent),
  }),

  route('GET /companies/:companyId/portal/move', {
    summary: 'Find the service days at an address that you may move to',
    roles: CUSTOMER,
    query: moveQuery,

    handle: async (ctx, { query }) =>
      describeMove(ctx, await loadSelf(ctx), query),
  }),

  route('POST /companies/:companyId/portal/move', {
    summary: 'Move house. Outside every zone, your plan ends for the waitlist',
    roles: CUSTOMER,
    body: moveInput,

    handle: changing(moveHouse),
  }),

  route('POST /companies/:companyId/portal/delete-account', {
    summary: 'Cancel your plan and erase all that the books do not need',
    roles: CUSTOMER,
    body: deletionInput,

    handle: async (ctx) => deleteAccount(ctx, await lockSelf(ctx)),
  }),
];
