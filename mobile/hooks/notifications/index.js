export {
  useAutomaticMessages,
  useMessageSwitch,
  useRestoreMessage,
  useRewordMessage,
} from './useAutomaticMessages';
export {
  useDismissDeliveries,
  useFailedDeliveries,
  useRetryDelivery,
} from './useDeliveries';
export {
  useDeviceNotifications,
  useNotificationPermission,
} from './useDeviceNotifications';
export {
  useMarkRead,
  useNotifications,
  useUnreadCount,
} from './useNotifications';
