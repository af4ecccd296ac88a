import * as Location from 'expo-location';

async function locate() {
  const { granted } = await Location.requestForegroundPermissionsAsync();

  if (!granted) return null;

  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Highest,
  });

  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy: coords.accuracy,
  };
}

/** One fresh fix, `{lat, lng, accuracy}`, or null where the device gives none. */
export const currentPosition = () => locate().catch(() => null);
