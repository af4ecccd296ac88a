export {
  useBatch,
  useBatches,
  useCardSheets,
  useIssueBatch,
  useVoidBatch,
} from './useBatches';
export { useGiftCardParams } from './useGiftCardParams';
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
