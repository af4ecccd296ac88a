export { useOpenAnnouncements, useRemind } from './useAnnouncements';
export { useComposer, useThreadDraft } from './useComposer';
export { useCopyMessage } from './useCopyMessage';
export {
  useMessageCustomers,
  useRemoveReply,
  useSavedReplies,
  useSaveReply,
  useWaitingCount,
} from './useCustomerMessages';
export { useLiveMessages } from './useLiveMessages';
export { useMessageChanges, useRetryMessage } from './useMessageChanges';
export { useReadMark } from './useReadMark';
export {
  useFileReport,
  useReportAction,
  useReports,
  useReportsOn,
} from './useReports';
export { useTeam, useTeamQuery } from './useTeam';
export {
  useCustomerThread,
  useFindThread,
  useLeaveGroup,
  useMessagesBadge,
  useMessageSearch,
  useMute,
  useSaveGroup,
  useSetNeedsReply,
  useThread,
  useThreads,
  useUnread,
} from './useThreads';
export { usePins, useTranscript } from './useTranscript';
export { useTypists } from './useTyping';
