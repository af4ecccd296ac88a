export {
  useAddClosure,
  useCalendar,
  useClosurePreview,
  useClosures,
  useDayMovePreview,
  useMoveDay,
  useRemoveClosure,
} from './useCalendar';
export { useCutoffDate } from './useCutoffDate';
export { useDateParam } from './useDateParam';
export {
  useAddVisit,
  useCancelJob,
  useCompleteJob,
  useJob,
  useJobs,
  useReopenJob,
  useRescheduleJob,
  useRescheduleOptions,
  useSkipJob,
} from './useJobs';
export { useOverdueActions } from './useOverdue';
export {
  useAnnouncePriceChange,
  usePriceChangePreview,
  usePriceChanges,
  useWithdrawPriceChange,
} from './usePriceChanges';
export { useSkipOwnVisit } from './useSkipOwnVisit';
export { useSaveSkipReasons, useSkipReasons } from './useSkipReasons';
export {
  useCancelPlan,
  useChoosePlan,
  usePausePlan,
  usePlanOptions,
  useResumeAction,
  useSubscription,
} from './useSubscription';
