export {
  useChecklist,
  useRebook,
  useSaveNote,
  useSendWelcome,
  useSnooze,
  useUnwaive,
  useWaive,
} from './useChecklist';
export { useChangeGuide, useGuide } from './useGuide';
export { usePlacementForm } from './usePlacementForm';
export {
  useImported,
  useImportedCounts,
  useQueue,
  useQueueSummary,
  useRemind,
  useTellImported,
  useUrgentCount,
} from './useQueue';
export {
  useOwnChecklist,
  usePinFromHere,
  useRate,
  useSaveDetails,
} from './useSetup';
