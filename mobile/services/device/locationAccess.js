import * as Location from 'expo-location';

async function check(getPermission) {
  const { granted } = await getPermission();

  return granted && Location.hasServicesEnabledAsync();
}

/** Whether the device gives its location. This puts no question to anyone. */
export const hasLocationAccess = () =>
  check(Location.getForegroundPermissionsAsync).catch(() => false);

export const askForLocationAccess = () =>
  check(Location.requestForegroundPermissionsAsync).catch(() => false);
