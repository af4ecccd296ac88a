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
  useReversePayment,
  useVoidInvoice,
} from './useInvoices';
export { useRetryAll } from './useRetryAll';
export {
  useBalanceChanges,
  useCardUpdate,
  useGrantCredit,
  usePayAll,
  useRemoveCard,
  useWallet,
} from './useWallet';
