import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const { Success, Error: Failure } = Haptics.NotificationFeedbackType;

// A browser's only haptic is a coarse buzz, and a phone may have no motor.
const feel = (play) => () => {
  if (Platform.OS !== 'web') play().catch(() => {});
};

export const haptics = {
  done: feel(() => Haptics.notificationAsync(Success)),
  refused: feel(() => Haptics.notificationAsync(Failure)),
  tick: feel(() => Haptics.selectionAsync()),
};
