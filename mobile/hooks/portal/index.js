export {
  useChangeBins,
  useChangeConsent,
  useChangeDetails,
  useDeleteAccount,
  useHome,
  useMove,
  useMoveCheck,
} from './usePortal';
