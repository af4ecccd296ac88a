import { OWNER } from '@curbloop/domain/roles';
import { earlyVisitChanges } from '@curbloop/domain/schemas/imports';

import { route } from '#platform';

import {
  billEarlyVisits,
  discardEarlyVisits,
  earlyVisitChoices,
  summarizeEarlyVisits,
} from '../invoicing/early-visits.js';

const PATH = '/companies/:companyId/early-visits';

const changing = (act) => async (ctx, input) => {
  await act(ctx, input);

  return summarizeEarlyVisits(ctx);
};

export const earlyVisitRoutes = [
  route(`GET ${PATH}`, {
    summary: 'Add up the held invoices of visits made before go-live',
    roles: OWNER,
    handle: summarizeEarlyVisits,
  }),

  route(`PATCH ${PATH}`, {
    summary: 'Choose whether invoices of visits before go-live are held',
    roles: OWNER,
    body: earlyVisitChanges,
    handle: changing((ctx, { body }) => earlyVisitChoices.change(ctx, body)),
  }),

  route(`POST ${PATH}/bill`, {
    summary: 'Bill every held visit from before go-live',
    roles: OWNER,
    handle: changing(billEarlyVisits),
  }),

  route(`POST ${PATH}/discard`, {
    summary: 'Discard the held invoices, which the old system has billed',
    roles: OWNER,
    handle: changing(discardEarlyVisits),
  }),
];
