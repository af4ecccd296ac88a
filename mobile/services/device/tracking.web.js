import * as Location from 'expo-location';

const REPORT_EVERY_MS = 5000;

let timer;

/**
 * Follows the device while the page is open. It asks again and again, because a
 * browser's watch is silent for as long as the truck is parked.
 */
export const tracking = {
  async start({ onLocation, onError }) {
    const look = () =>
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        maximumAge: 0,
        timeout: REPORT_EVERY_MS * 2,
      }).then(
        ({ coords }) => onLocation({ coords, timestamp: Date.now() }),
        onError,
      );

    clearInterval(timer);
    timer = setInterval(look, REPORT_EVERY_MS);
    look();
  },

  stop: async () => clearInterval(timer),
};
