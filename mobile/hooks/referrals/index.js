export {
  useRecordReferral,
  useReferrals,
  useReferralSummary,
  useReferrer,
  useReferrers,
  useSaveRewards,
} from './useReferrals';
