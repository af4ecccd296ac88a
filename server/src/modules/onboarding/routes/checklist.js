import { CUSTOMER, OFFICE, OFFICE_OR_CUSTOMER } from '@curbloop/domain/roles';
import {
  followUpChanges,
  itemParams,
  ratingInput,
  waiverInput,
  welcomeInput,
} from '@curbloop/domain/schemas/onboarding';

import { notFound, route } from '#platform';

import { loadCustomer, lockCustomer } from '../../customers/index.js';
import { rateFirstClean } from '../first-clean.js';
import { changeFollowUp, setWaiver } from '../follow-up.js';
import { presentOnboarding } from '../presenters.js';
import { welcomeAgain } from '../welcome.js';

const CHECKLIST = '/companies/:companyId/customers/:id/onboarding';

const RATINGS = { name: 'ratings', points: 30, seconds: 3600 };

/** A handler that acts on the customer, and answers with their checklist. */
const changing = (act) => async (ctx, input) => {
  const customer = await lockCustomer(ctx, input.params.id);

  if (customer.erasedAt) throw notFound();

  await act(ctx, customer, input);

  return presentOnboarding(ctx, customer);
};

export const checklistRoutes = [
  route(`GET ${CHECKLIST}`, {
    summary: "Read a customer's onboarding checklist",
    roles: OFFICE_OR_CUSTOMER,

    async handle(ctx, { params }) {
      return presentOnboarding(ctx, await loadCustomer(ctx, params.id));
    },
  }),

  route(`PATCH ${CHECKLIST}`, {
    summary: 'Leave a note on a new customer, or snooze them',
    roles: OFFICE,
    body: followUpChanges,

    handle: changing((ctx, { id }, { body }) => changeFollowUp(ctx, id, body)),
  }),

  route(`PUT ${CHECKLIST}/waivers/:item`, {
    summary: 'Waive an item of the checklist, with a reason',
    roles: OFFICE,
    params: itemParams,
    body: waiverInput,

    handle: changing((ctx, { id }, { params, body }) =>
      setWaiver(ctx, id, params.item, body.reason),
    ),
  }),

  route(`DELETE ${CHECKLIST}/waivers/:item`, {
    summary: 'Take back a waiver',
    roles: OFFICE,
    params: itemParams,

    handle: changing((ctx, { id }, { params }) =>
      setWaiver(ctx, id, params.item, null),
    ),
  }),

  route(`POST ${CHECKLIST}/welcome`, {
    summary: 'Send the welcome again, to a corrected address if one is given',
    roles: OFFICE,
    body: welcomeInput,

    handle: changing((ctx, customer, { body }) =>
      welcomeAgain(ctx, customer, body),
    ),
  }),

  route(`PUT ${CHECKLIST}/rating`, {
    summary: 'Rate your first clean',
    roles: CUSTOMER,
    body: ratingInput,
    limit: RATINGS,

    handle: changing((ctx, customer, { body }) =>
      rateFirstClean(ctx, customer, body),
    ),
  }),
];
