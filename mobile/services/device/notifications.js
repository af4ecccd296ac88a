import Constants from 'expo-constants';
import Mustache from 'mustache';
import { Linking, Platform } from 'react-native';

const CHANNEL = 'updates';

// Android shows only an icon's outline, and the launcher's is a blank disc.
// The build makes this one from expo-location's `androidForegroundServiceIcon`.
const SMALL_ICON = 'location_foreground_service_icon';

// Notifee throws at import where its native module is absent, as in Expo Go.
const library =
  Constants.executionEnvironment === 'storeClient'
    ? null
    : require('@notifee/react-native');
const notifee = library?.default;

// Android reads a notification's text as HTML.
const asShown = Platform.OS === 'android' ? Mustache.escape : String;

const isGranted = ({ authorizationStatus }) =>
  authorizationStatus >= library.AuthorizationStatus.AUTHORIZED;

const onPress =
  (open) =>
  async ({ type, detail }) => {
    if (type === library.EventType.PRESS) open(detail.notification.data);
  };

export const deviceNotifications = {
  /** `granted`, `askable`, `blocked` or `unsupported`. */
  async permission() {
    if (!notifee) return 'unsupported';

    // Android reports a question that was never asked as a refusal.
    return isGranted(await notifee.getNotificationSettings())
      ? 'granted'
      : 'askable';
  },

  async askPermission() {
    return isGranted(await notifee.requestPermission()) ? 'granted' : 'blocked';
  },

  openSettings: () => Linking.openSettings(),

  /** One with the same `tag` takes the earlier one's place. */
  async show({ tag, title, body, data, channelName }) {
    const channelId = await notifee.createChannel({
      id: CHANNEL,
      name: channelName,
      importance: library.AndroidImportance.HIGH,
    });

    await notifee.displayNotification({
      id: tag,
      title: asShown(title),
      body: asShown(body),
      data,
      android: {
        channelId,
        smallIcon: SMALL_ICON,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  clear: async () => notifee?.cancelDisplayedNotifications(),

  /** Calls `open` with the data of each one that is pressed. Returns a stop. */
  onOpen: (open) => notifee?.onForegroundEvent(onPress(open)),

  /** The same for a press that brings the app forward or starts it. */
  async onOpenInBackground(open) {
    notifee?.onBackgroundEvent(onPress(open));

    // The press that starts the app can be reported before anything listens.
    const first = await notifee?.getInitialNotification();

    if (first) open(first.notification.data);
  },
};
