export { HowItWorks } from './HowItWorks';
export { ReferralRow } from './ReferralRow';
export { ReferrerRow } from './ReferrerRow';
export { RewardsSheet } from './RewardsSheet';
