import * as Location from 'expo-location';
import { Platform } from 'react-native';

// A browser may go on calling a permission undecided after a yes for this visit.
let isAllowedForVisit = false;

async function check(getPermission) {
  const { granted, status } = await getPermission();

  if (granted && Platform.OS === 'web') isAllowedForVisit = true;

  const isAllowed = granted || (isAllowedForVisit && status !== 'denied');

  return isAllowed && Location.hasServicesEnabledAsync();
}

/** Whether the device gives its location. This puts no question to anyone. */
export const hasLocationAccess = () =>
  check(Location.getForegroundPermissionsAsync).catch(() => false);

export const askForLocationAccess = () =>
  check(Location.requestForegroundPermissionsAsync).catch(() => false);
