import { OFFICE } from '@curbloop/domain/roles';

export const announce = (ctx, { referrerId, refereeId }) =>
  ctx.changed(['referrals', 'referrers', 'dashboard', 'portal'], {
    roles: OFFICE,
    customerIds: [referrerId, refereeId],
  });
