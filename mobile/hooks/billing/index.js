export { useBillingParams } from './useBillingParams';
export {
  useExportBooks,
  useInvoicePage,
  useSalesTax,
  useSaveSalesTax,
} from './useBooks';
export {
  useBillingSummary,
  useChargeCard,
  useInvoice,
  useInvoices,
  useInvoiceTotals,
  useIssueDraft,
  useMoneyAction,
  useOneOffCharge,
  useRecordPayment,
  useRefund,
  useRetryFailed,
  useReversePayment,
  useVoidInvoice,
} from './useInvoices';
export {
  useBalanceChanges,
  useCardUpdate,
  useGrantCredit,
  usePayAll,
  useRemoveCard,
  useWallet,
} from './useWallet';
