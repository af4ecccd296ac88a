import { forgetReferrals } from './record.js';
import { qualifyReferral } from './reward.js';
import { referralRoutes } from './routes.js';

export { referralRewards } from './models.js';
export { lookUpReferral, recordReferral, referralLinkOf } from './record.js';

export const referralsModule = {
  name: 'referrals',
  routes: referralRoutes,
  listeners: {
    'invoice.paid': qualifyReferral,
    'customer.erased': forgetReferrals,
  },
};
