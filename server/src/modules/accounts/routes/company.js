import { OWNER, SIGNED_IN } from '@curbloop/domain/roles';
import { companyChanges } from '@curbloop/domain/schemas/accounts';

import { route } from '#platform';

import { changeCompany } from '../companies.js';
import { presentCompany } from '../presenters.js';

export const companyRoutes = [
  route('GET /companies/:companyId', {
    summary: 'Read the company',
    roles: SIGNED_IN,

    handle: (ctx) => presentCompany(ctx),
  }),

  route('PATCH /companies/:companyId', {
    summary: "Change the company's details, logo or depot",
    roles: OWNER,
    body: companyChanges,

    async handle(ctx, { body }) {
      await changeCompany(ctx, body);

      return presentCompany(ctx);
    },
  }),
];
