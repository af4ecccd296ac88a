export {
  useBatch,
  useBatches,
  useCardSheets,
  useIssueBatch,
  useVoidBatch,
} from './useBatches';
export {
  useActivateGiftCard,
  useGiftCard,
  useGiftCards,
  useGiftCardSummary,
  useIssueGiftCard,
  useRedeemGiftCard,
  useResendGiftCard,
  useVoidGiftCard,
} from './useGiftCards';
