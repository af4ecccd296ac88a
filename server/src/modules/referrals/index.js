import { forgetReferrals } from './record.js';
import { qualifyReferrals } from './reward.js';
import { referralRoutes } from './routes.js';

export { referralRewards } from './models.js';
export { lookUpReferral, recordReferral, referralLinkOf } from './record.js';

export const referralsModule = {
  name: 'referrals',
  routes: referralRoutes,
  listeners: {
    'invoices.paid': qualifyReferrals,
    'customer.erased': forgetReferrals,
  },
};
