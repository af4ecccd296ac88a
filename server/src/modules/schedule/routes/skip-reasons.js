import { OWNER, TEAM } from '@curbloop/domain/roles';
import { skipReasonsInput } from '@curbloop/domain/schemas/schedule';

import { route } from '#platform';

import { saveSkipReasons, skipReasons } from '../visits/skip-reasons.js';

const withoutFee = ({ label, photoRequired }) => ({ label, photoRequired });

export const skipReasonRoutes = [
  route('GET /companies/:companyId/skip-reasons', {
    summary: 'List the reasons for skipping a visit. Drivers see no fees',
    roles: TEAM,

    async handle(ctx) {
      const reasons = await skipReasons(ctx);

      return {
        items: ctx.actor.role === 'driver' ? reasons.map(withoutFee) : reasons,
        nextCursor: null,
      };
    },
  }),

  route('PUT /companies/:companyId/skip-reasons', {
    summary: 'Replace the reasons for skipping a visit',
    roles: OWNER,
    body: skipReasonsInput,

    async handle(ctx, { body }) {
      await ctx.changed(['skip-reasons'], { roles: TEAM });

      return saveSkipReasons(ctx, body.items);
    },
  }),
];
