import * as Location from 'expo-location';

export const TRACKING_TASK = 'shift-positions';

const REPORT_EVERY_MS = 5000;

/**
 * Follows the phone, also behind the maps app. Its locations go to the task of
 * this name, and not to `onLocation`. Started from the foreground, with a
 * notice that stays in view, it needs only the "while using" permission.
 */
export const tracking = {
  start: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TRACKING_TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: REPORT_EVERY_MS,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
      },
    }),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK)) {
      await Location.stopLocationUpdatesAsync(TRACKING_TASK);
    }
  },
};
