import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { i18n } from '../localization';
import { notificationsApi } from '../services/api/notifications';
import { deviceNotifications } from '../services/device/notifications';
import { queryClient, refetchResources } from '../services/queryClient';
import { openPath } from './destination';
import { toast } from './feedback';
import { restoreSession, useSession } from './session';

const LIST = '/notifications';
const MOST_AT_ONCE = 5;
const MOST_TOASTS = 2;

export const UNREAD_QUERY = {
  queryKey: ['notifications', 'unread'],
  queryFn: () => notificationsApi.list({ unread: true, limit: MOST_AT_ONCE }),
  refetchOnWindowFocus: 'always',
};

/** Goes where a notification leads. Offline, it just stays unread. */
export async function openNotification({ id, path }) {
  openPath(path || LIST);

  await restoreSession();

  if (!useSession.getState().me) return;

  await notificationsApi.markRead([id]).then(
    () => refetchResources(['notifications']),
    () => {},
  );
}

const showOnDevice = ({ id, topic, title, body, path }) =>
  deviceNotifications.show({
    tag: topic ?? id,
    title,
    body,
    data: { id, path: path ?? LIST },
    channelName: i18n.t('Updates'),
  });

const offer = (text, onPress) =>
  toast.info(text, { action: { label: i18n.t('Open'), onPress } });

function showInApp(fresh) {
  if (fresh.length > MOST_TOASTS) {
    return offer(i18n.t('You have new notifications'), () => openPath(LIST));
  }

  for (const notice of [...fresh].reverse()) {
    offer(notice.title, () => openNotification(notice));
  }
}

async function announceOnce(unread) {
  const { me } = useSession.getState();

  if (!me) return;

  const key = `curbloop.announced.${me.userId}`;
  const announcedUntil = await AsyncStorage.getItem(key);

  // On a device's first look, the bell's count is news enough.
  if (announcedUntil === null) {
    return AsyncStorage.setItem(key, unread[0]?.createdAt ?? '0');
  }

  const fresh = unread.filter(({ createdAt }) => createdAt > announcedUntil);

  if (fresh.length === 0) return;

  if ((await deviceNotifications.permission()) === 'granted') {
    for (const notice of [...fresh].reverse()) await showOnDevice(notice);
  } else if (AppState.currentState === 'background') {
    return;
  } else {
    showInApp(fresh);
  }

  await AsyncStorage.setItem(key, fresh[0].createdAt);
}

let announcing = Promise.resolve();

/**
 * Shows each unread notification once on this device: as the system's own
 * where that is allowed, and otherwise in the app when it is next open.
 */
export function announce(unread) {
  // One that the device fails to show is still under the bell.
  announcing = announcing.then(() => announceOnce(unread)).catch(() => {});

  return announcing;
}

/** For a background task, which has no socket to hear of them. */
export async function checkForNotifications() {
  const { items } = await queryClient.fetchQuery({
    ...UNREAD_QUERY,
    staleTime: 0,
  });

  await announce(items);
}
