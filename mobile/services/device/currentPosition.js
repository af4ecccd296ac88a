import * as Location from 'expo-location';

const LONGEST_WAIT_MS = 20_000;

async function locate() {
  const { granted } = await Location.requestForegroundPermissionsAsync();

  if (!granted) return null;

  // The last two are a browser's: it would give a stale fix, or wait for ever.
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Highest,
    maximumAge: 0,
    timeout: LONGEST_WAIT_MS,
  });

  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy: coords.accuracy,
  };
}

/** One fresh fix, `{lat, lng, accuracy}`, or null where the device gives none. */
export const currentPosition = () => locate().catch(() => null);
