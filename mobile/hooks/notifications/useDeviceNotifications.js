import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { deviceNotifications } from '../../services/device/notifications';
import {
  announce,
  openNotification,
  UNREAD_QUERY,
} from '../../stores/notifications';
import { useSession } from '../../stores/session';

// Long enough for an open conversation to mark its own message read.
const GRACE_MS = 1000;

/** Alerts this device to what is unread, and opens an alert that is tapped. */
export function useDeviceNotifications() {
  const { data, dataUpdatedAt } = useQuery(UNREAD_QUERY);

  useEffect(() => {
    if (!data) return undefined;

    const wait = data.items[0]?.topic ? GRACE_MS : 0;
    const timer = setTimeout(announce, wait, data.items);

    return () => clearTimeout(timer);
  }, [data, dataUpdatedAt]);

  useEffect(() => deviceNotifications.onOpen(openNotification), []);

  useEffect(
    () => () => {
      if (!useSession.getState().me) deviceNotifications.clear();
    },
    [],
  );
}

export function useNotificationPermission() {
  const [answer, setAnswer] = useState(null);
  const { data, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: deviceNotifications.permission,
    staleTime: 0,
  });

  async function ask() {
    setAnswer(await deviceNotifications.askPermission());

    await refetch();
  }

  return {
    state: data === 'askable' && answer === 'blocked' ? answer : data,
    ask,
    openSettings: deviceNotifications.openSettings,
  };
}
