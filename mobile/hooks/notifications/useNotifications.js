import { useQuery } from '@tanstack/react-query';

import { notificationsApi } from '../../services/api/notifications';
import { UNREAD_QUERY } from '../../stores/notifications';
import { useAction, usePagedQuery } from '../data';

export const useNotifications = () =>
  usePagedQuery(['notifications', 'all'], notificationsApi.list);

export const useUnreadCount = () =>
  useQuery(UNREAD_QUERY).data?.unreadCount ?? 0;

/** Takes ids, or nothing for all of them. */
export const useMarkRead = () =>
  useAction(notificationsApi.markRead, { refetch: ['notifications'] });
